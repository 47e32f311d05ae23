import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/config/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
}

export function Chip({ label, icon, isSelected = false }: ChipProps): ReactNode {
  return (
    <View style={[styles.chip, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={14} color={isSelected ? 'textOnAccent' : 'accent'} />}
      <Text
        variant="label"
        color={isSelected ? 'textOnAccent' : 'textPrimary'}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

/** A Chip inside a full-size touch target. */
export function ChipButton({
  label,
  icon,
  isSelected,
  style,
  ...touchableProps
}: ChipProps & TouchableProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      {...touchableProps}
      style={[styles.touchTarget, style]}
    >
      <Chip label={label} icon={icon} isSelected={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 32,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.accentFill,
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
  touchTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
});
