import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { useTranslation } from '@/context/LocaleProvider';
import { FAVORITE_LIMIT } from '@/domain/favorites';
import { useEntitlements, useRefreshEntitlements } from '@/hooks/useEntitlements';
import { useFavorites } from '@/hooks/useFavorites';
import { useRootNavigation } from '@/hooks/useRootNavigation';

interface FavoriteLimitSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function FavoriteLimitSheet({ isVisible, onClose }: FavoriteLimitSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { unlimitedFavorites, needsFavoritesConfirmation } = useEntitlements();
  const refreshEntitlements = useRefreshEntitlements();
  const requiredRemovalCount = useFavorites().length - FAVORITE_LIMIT + 1;

  function openFavorites(): void {
    onClose();
    navigation.popTo('Tabs', { screen: 'Favorites' });
  }

  function retryConfirmation(): void {
    onClose();
    void refreshEntitlements();
  }

  if (needsFavoritesConfirmation) {
    return (
      <Sheet
        isVisible={isVisible}
        icon="cloud-offline-outline"
        tone="amber"
        title={t('subscription.confirmation.title')}
        message={t('subscription.confirmation.message')}
        onClose={onClose}
      >
        <Button icon="refresh" label={t('common.retry')} onPress={retryConfirmation} />
        <Button preset="plain" label={t('common.notNow')} onPress={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet
      // A purchase can be confirmed while the sheet is open.
      isVisible={isVisible && !unlimitedFavorites}
      icon="heart"
      tone="rose"
      title={t('acupoints.favorites.limitTitle', { limit: FAVORITE_LIMIT })}
      message={t('acupoints.favorites.limitBody', { count: requiredRemovalCount })}
      onClose={onClose}
    >
      <Button label={t('acupoints.favorites.manage')} onPress={openFavorites} />
      <Button preset="plain" label={t('common.notNow')} onPress={onClose} />
    </Sheet>
  );
}
