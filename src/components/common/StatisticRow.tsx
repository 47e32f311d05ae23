import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Text } from './Text';

interface StatisticRowProps {
  statistics: readonly { label: string; value: string | number }[];
}

/** Labelled values side by side. They wrap onto more lines at large font scales. */
export function StatisticRow({ statistics }: StatisticRowProps): ReactNode {
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.row, isLargeText && styles.largeTextRow]}>
      {statistics.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.column}>
          <Text variant="title">{value}</Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  column: { flexGrow: 1, minWidth: '28%', alignItems: 'center' },
  largeTextRow: { gap: spacing.lg },
});
