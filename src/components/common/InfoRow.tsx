import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/config/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface InfoRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  body: string;
  bodyVariant?: 'body' | 'caption';
}

export function InfoRow({
  icon,
  tone,
  title,
  body,
  bodyVariant = 'body',
}: InfoRowProps): ReactNode {
  const isLargeText = useIsLargeText();

  return (
    <View accessible style={styles.row}>
      {!isLargeText && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant={bodyVariant} color="textBody">
          {body}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
});
