import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, sizes } from '@/config/theme';
import type { TextVariant } from '@/config/typography';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextLinkProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: TextVariant;
  color?: ColorName;
}

export function TextLink({
  label,
  variant = 'rowTitle',
  color = 'accent',
  style,
  ...touchableProps
}: TextLinkProps): ReactNode {
  return (
    <Touchable {...touchableProps} style={[styles.link, style]}>
      <Text variant={variant} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
