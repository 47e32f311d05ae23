import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipButton } from '@/components/common/Chip';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { spacing } from '@/config/theme';

interface StatusRowProps {
  icon: IconName;
  title: string;
  details: readonly string[];
  action?: { label: string; onPress: () => void };
}

/** One row of SubscriptionStatusCard. The action wraps below the text when both do not fit. */
export function StatusRow({ icon, title, details, action }: StatusRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone="amber" />
      <View style={styles.content}>
        <View accessible style={styles.text}>
          <Text variant="rowTitle">{title}</Text>
          {details.map((detail) => (
            <Text key={detail} variant="caption">
              {detail}
            </Text>
          ))}
        </View>
        {action && <ChipButton {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
