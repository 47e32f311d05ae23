import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, colors } from '@/config/theme';
import { MAX_FONT_SCALE, type TextVariant, typography } from '@/config/typography';

/** Titles stop growing at this size, at which a long word still fits a 320 pt screen. */
const MAX_FONT_SIZE = 40;

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: 'textBody',
  bodyLarge: 'textBody',
  caption: 'textSecondary',
  sectionLabel: 'textSecondary',
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color,
  align,
  style,
  ...textProps
}: TextProps): ReactNode {
  const variantStyle = typography[variant];
  const colorName = color ?? DEFAULT_COLORS[variant] ?? 'textPrimary';

  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / variantStyle.fontSize)}
      {...textProps}
      style={[variantStyle, { color: colors[colorName], textAlign: align }, style]}
    />
  );
}
