import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/config/theme';

import { Glow } from './Gradient';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

const TILE_SIZE = 84;
const GLOW_SIZE = 180;

interface StatusMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

/** An empty, error or success state, centered in the free space. */
export function StatusMessage({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: StatusMessageProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.glow}>
        <Glow color={tone} opacity={0.2} />
        <IconTile icon={icon} tone={tone} size={TILE_SIZE} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text variant="bodyLarge" align="center" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  glow: {
    width: GLOW_SIZE,
    height: GLOW_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -spacing.xl,
  },
  message: { marginBottom: spacing.md },
});
