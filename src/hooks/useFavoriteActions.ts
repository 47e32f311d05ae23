import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { AcupointId } from '@/content/acupointIds';
import { getAcupoint } from '@/content/acupoints';
import { useTranslation } from '@/context/LocaleProvider';
import { useShowToast } from '@/context/ToastContext';
import {
  addFavorite,
  FAVORITE_LIMIT,
  FavoriteLimitError,
  type FavoriteRemoval,
  removeFavorite,
  restoreFavorite,
} from '@/domain/favorites';

import { useEntitlements } from './useEntitlements';
import { useUpdateFavorites } from './useFavorites';

interface FavoriteChange {
  acupointId: AcupointId;
  isFavorite: boolean;
}

export type ChangeFavorite = (change: FavoriteChange) => void;

interface FavoriteActions {
  /** Has a stable identity, so it can be a prop of a memoized row. */
  changeFavorite: ChangeFavorite;
  isLimitSheetVisible: boolean;
  closeLimitSheet: () => void;
}

function useShowUndoToast(): (removal: FavoriteRemoval) => void {
  const { t } = useTranslation();
  const { unlimitedFavorites } = useEntitlements();
  const showToast = useShowToast();
  const updateFavorites = useUpdateFavorites();

  const { mutate: undoRemoval } = useMutation({
    mutationFn: (removal: FavoriteRemoval) =>
      updateFavorites((favorites) => restoreFavorite(favorites, removal, unlimitedFavorites)),
    // The toast outlives the calling screen and its limit sheet.
    onError: (error) =>
      showToast({
        message:
          error instanceof FavoriteLimitError
            ? t('acupoints.favorites.limitTitle', { limit: FAVORITE_LIMIT })
            : t('common.saveFailed'),
      }),
  });

  return (removal) => {
    const name = t(getAcupoint(removal.favorite.acupointId).nameKey);
    showToast({
      message: t('acupoints.favorites.removed', { name }),
      action: { label: t('acupoints.favorites.undo'), onPress: () => undoRemoval(removal) },
    });
  };
}

/** Adds favorites up to the limit, and removes them with an Undo toast. */
export function useFavoriteActions(): FavoriteActions {
  const { t } = useTranslation();
  const { unlimitedFavorites } = useEntitlements();
  const showToast = useShowToast();
  const showUndoToast = useShowUndoToast();
  const updateFavorites = useUpdateFavorites();
  const [isLimitSheetVisible, setIsLimitSheetVisible] = useState(false);

  async function addAcupoint(acupointId: AcupointId): Promise<void> {
    const favorite = { acupointId, createdAt: new Date().toISOString() };
    await updateFavorites((favorites) => addFavorite(favorites, favorite, unlimitedFavorites));
  }

  async function removeAcupoint(acupointId: AcupointId): Promise<void> {
    let previousFavorites: FavoriteRemoval['previousFavorites'] = [];
    await updateFavorites((favorites) => {
      previousFavorites = favorites;
      return removeFavorite(favorites, acupointId);
    });
    const favorite = previousFavorites.find((candidate) => candidate.acupointId === acupointId);
    if (favorite) showUndoToast({ favorite, previousFavorites });
  }

  const { mutate: changeFavorite } = useMutation({
    mutationFn: ({ acupointId, isFavorite }: FavoriteChange) =>
      isFavorite ? addAcupoint(acupointId) : removeAcupoint(acupointId),
    onError: (error) => {
      if (error instanceof FavoriteLimitError) setIsLimitSheetVisible(true);
      else showToast({ message: t('common.saveFailed') });
    },
    // The keyboard of the search field would cover the sheet and the toasts.
    onMutate: () => Keyboard.dismiss(),
  });

  return {
    changeFavorite,
    isLimitSheetVisible,
    closeLimitSheet: () => setIsLimitSheetVisible(false),
  };
}
