import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, colors, radii, sizes, spacing, tones } from '@/config/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const PRESETS = {
  primary: { container: { backgroundColor: colors.accent }, color: 'textOnAccent' },
  secondary: { container: { ...tones.accent, borderWidth: 1 }, color: 'accent' },
  destructive: { container: { backgroundColor: colors.destructive }, color: 'textPrimary' },
  plain: { container: { minHeight: sizes.touchTarget }, color: 'textBody' },
} as const satisfies Record<string, { container: ViewStyle; color: ColorName }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  preset?: keyof typeof PRESETS;
  icon?: IconName;
  /** Replaces the icon with a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  preset = 'primary',
  icon,
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { container, color } = PRESETS[preset];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...touchableProps}
      disabled={isLoading || disabled}
      style={[styles.button, container, disabled && styles.disabled, style]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text
        variant={preset === 'plain' ? 'rowTitle' : 'button'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
});
