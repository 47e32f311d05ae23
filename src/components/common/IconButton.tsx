import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, colors, radii, sizes } from '@/config/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const PRESETS = {
  outlined: {
    container: { backgroundColor: colors.input, borderColor: colors.controlBorder, borderWidth: 1 },
    color: 'textPrimary',
  },
  primary: { container: { backgroundColor: colors.accent }, color: 'textOnAccent' },
  plain: { container: {}, color: 'textSecondary' },
} as const satisfies Record<string, { container: ViewStyle; color: ColorName }>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  preset?: keyof typeof PRESETS;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  preset = 'outlined',
  color,
  size = sizes.touchTarget,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, PRESETS[preset].container, { width: size, height: size }, style]}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={color ?? PRESETS[preset].color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
