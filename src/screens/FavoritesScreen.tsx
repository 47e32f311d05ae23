import type { ReactNode } from 'react';

import { FavoriteRow } from '@/components/acupoints/FavoriteRow';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { ScreenTitle } from '@/components/common/ScreenTitle';
import { FaceMessage } from '@/components/face/FaceMessage';
import { useTranslation } from '@/context/LocaleProvider';
import { FAVORITE_LIMIT, sortFavoritesNewestFirst } from '@/domain/favorites';
import { useEntitlements } from '@/hooks/useEntitlements';
import { useFavoriteActions } from '@/hooks/useFavoriteActions';
import { useFavorites } from '@/hooks/useFavorites';
import type { TabScreenProps } from '@/navigation/routes';

export function FavoritesScreen({ navigation }: TabScreenProps<'Favorites'>): ReactNode {
  const { t } = useTranslation();
  const { unlimitedFavorites, needsFavoritesConfirmation } = useEntitlements();
  const { changeFavorite } = useFavoriteActions();
  const favorites = sortFavoritesNewestFirst(useFavorites());
  const count = favorites.length;
  const isAboveLimit = !unlimitedFavorites && count > FAVORITE_LIMIT;
  const countLabel =
    unlimitedFavorites || isAboveLimit
      ? t('acupoints.favorites.savedCount', { count })
      : t('acupoints.favorites.limitedCount', { count, limit: FAVORITE_LIMIT });

  return (
    <Screen>
      <ScreenTitle
        title={t('common.tabs.Favorites')}
        trailing={count > 0 && <Chip label={countLabel} />}
      />
      {count === 0 && (
        <FaceMessage
          pathIds={['EX-HN3', 'LI20']}
          tone="jade"
          icon="heart"
          iconTone="rose"
          message={t('acupoints.favorites.empty')}
        >
          <Button
            preset="secondary"
            label={t('acupoints.favorites.explore')}
            onPress={() => navigation.navigate('Acupoints', { view: 'explore' })}
          />
        </FaceMessage>
      )}
      {isAboveLimit && (
        <Notice
          tone="amber"
          title={needsFavoritesConfirmation ? t('subscription.confirmation.title') : undefined}
          message={
            needsFavoritesConfirmation
              ? t('subscription.confirmation.message')
              : t('acupoints.favorites.aboveLimit', { count: FAVORITE_LIMIT - 1 })
          }
        />
      )}
      {favorites.map(({ acupointId }) => (
        <FavoriteRow key={acupointId} acupointId={acupointId} onFavoriteChange={changeFavorite} />
      ))}
    </Screen>
  );
}
