import * as Haptics from 'expo-haptics';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/common/IconButton';
import type { Acupoint } from '@/content/acupoints';
import { useTranslation } from '@/context/LocaleProvider';
import type { ChangeFavorite } from '@/hooks/useFavoriteActions';
import { useIsFavorite } from '@/hooks/useFavorites';

interface FavoriteButtonProps {
  acupoint: Acupoint;
  preset: 'outlined' | 'plain';
  onChange: ChangeFavorite;
}

export function FavoriteButton({ acupoint, preset, onChange }: FavoriteButtonProps): ReactNode {
  const { t } = useTranslation();
  const isFavorite = useIsFavorite(acupoint.id);
  const labelKey = isFavorite ? 'acupoints.favorites.remove' : 'acupoints.favorites.add';

  function toggleFavorite(): void {
    void Haptics.selectionAsync();
    onChange({ acupointId: acupoint.id, isFavorite: !isFavorite });
  }

  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      label={t(labelKey, { name: t(acupoint.nameKey) })}
      preset={preset}
      color={isFavorite ? 'rose' : undefined}
      onPress={toggleFavorite}
    />
  );
}
