import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

const TILE_SIZE = 64;

interface ScreenIntroductionProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The centered icon, title and message at the top of a settings screen. */
export function ScreenIntroduction({ icon, title, message }: ScreenIntroductionProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={TILE_SIZE} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text align="center">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm },
  title: { marginTop: spacing.sm },
});
