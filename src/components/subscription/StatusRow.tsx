import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipButton } from '@/components/common/Chip';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { spacing } from '@/config/theme';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

interface StatusRowProps {
  icon: IconName;
  title: string;
  details: readonly string[];
  action?: { label: string; onPress: () => void };
}

/** One row of SubscriptionStatusCard. The action wraps below the text when both do not fit. */
export function StatusRow({ icon, title, details, action }: StatusRowProps): ReactNode {
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={styles.row}>
      {!isNarrow && <IconTile icon={icon} tone="amber" />}
      <View style={styles.content}>
        <View accessible style={styles.text}>
          <View style={styles.title}>
            {isNarrow && <Icon name={icon} size={16} color="amber" />}
            <Text variant="rowTitle" style={styles.text}>
              {title}
            </Text>
          </View>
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
    gap: spacing.xs,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
