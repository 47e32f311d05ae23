import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TouchableCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { colors, spacing } from '@/config/theme';
import type { Acupoint } from '@/content/acupoints';
import { useTranslation } from '@/context/LocaleProvider';

interface MapCardProps {
  acupoint: Acupoint;
  width: number;
  isSelected: boolean;
  isLocked: boolean;
  onPress: (acupoint: Acupoint) => void;
}

export function MapCard({
  acupoint,
  width,
  isSelected,
  isLocked,
  onPress,
}: MapCardProps): ReactNode {
  const { t } = useTranslation();
  const name = t(acupoint.nameKey);
  const labelKey = isLocked ? 'acupoints.map.lockedCardLabel' : 'acupoints.map.cardLabel';

  return (
    <TouchableCard
      aria-label={t(labelKey, { order: acupoint.mapOrder, name, code: acupoint.id })}
      aria-selected={isSelected}
      onPress={() => onPress(acupoint)}
      style={[styles.card, { width }, isSelected && styles.selected]}
    >
      <View style={styles.header}>
        <Text variant="label" color={isSelected ? 'jade' : 'textSecondary'}>
          {acupoint.mapOrder}
        </Text>
        {isLocked && <Icon name="lock-closed" size={15} color="amber" />}
      </View>
      <Text variant="rowTitle">{name}</Text>
      <Text variant="caption">{acupoint.id}</Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.md },
  selected: { borderColor: colors.jade },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
});
