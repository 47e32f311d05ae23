import type { ReactNode } from 'react';

import { AcupointRow } from '@/components/acupoints/AcupointRow';
import { EmptyFavorites } from '@/components/acupoints/EmptyFavorites';
import { SwipeToRemove } from '@/components/acupoints/SwipeToRemove';
import { Chip } from '@/components/common/Chip';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { ScreenTitle } from '@/components/common/ScreenTitle';
import { getAcupoint } from '@/content/acupoints';
import { useTranslation } from '@/context/LocaleProvider';
import { FAVORITE_LIMIT, sortFavoritesNewestFirst } from '@/domain/favorites';
import { useEntitlements } from '@/hooks/useEntitlements';
import { useFavoriteActions } from '@/hooks/useFavoriteActions';
import { useFavorites } from '@/hooks/useFavorites';
import type { TabScreenProps } from '@/navigation/routes';

export function FavoritesScreen({ navigation }: TabScreenProps<'Favorites'>): ReactNode {
  const { t } = useTranslation();
  const { unlimitedFavorites } = useEntitlements();
  const { changeFavorite } = useFavoriteActions();
  const favorites = sortFavoritesNewestFirst(useFavorites());
  const count = favorites.length;
  const countLabel = unlimitedFavorites
    ? t('acupoints.favorites.savedCount', { count })
    : t('acupoints.favorites.limitedCount', { count, limit: FAVORITE_LIMIT });

  return (
    <Screen>
      <ScreenTitle
        title={t('common.tabs.Favorites')}
        trailing={count > 0 && <Chip label={countLabel} />}
      />
      {count === 0 && (
        <EmptyFavorites onExplore={() => navigation.navigate('Acupoints', { view: 'explore' })} />
      )}
      {count > FAVORITE_LIMIT && !unlimitedFavorites && (
        <Notice
          tone="amber"
          message={t('acupoints.favorites.aboveLimit', { count: FAVORITE_LIMIT - 1 })}
        />
      )}
      {favorites.map(({ acupointId }) => (
        <SwipeToRemove
          key={acupointId}
          onRemove={() => changeFavorite({ acupointId, isFavorite: false })}
        >
          <AcupointRow acupoint={getAcupoint(acupointId)} onFavoriteChange={changeFavorite} />
        </SwipeToRemove>
      ))}
    </Screen>
  );
}
