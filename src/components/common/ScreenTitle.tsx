import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';

import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

interface ScreenTitleProps {
  title: string;
  overline?: string;
  trailing?: ReactNode;
}

/** The large title of a tab. */
export function ScreenTitle({ title, overline, trailing }: ScreenTitleProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        {overline !== undefined && <SectionLabel>{overline}</SectionLabel>}
        <Text role="heading" variant="screenTitle">
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  titles: { flexShrink: 1 },
});
