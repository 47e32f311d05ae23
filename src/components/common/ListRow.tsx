import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/config/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  /** The user's own text, truncated to two lines. */
  excerpt?: string;
  /** The current value of a setting. */
  value?: string;
  icon?: IconName;
  /** Precedes the text, for a row that needs more than `icon`. */
  leading?: ReactNode;
  /** Replaces the chevron; null removes it. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  excerpt,
  value,
  icon,
  leading,
  trailing,
  style,
  ...touchableProps
}: ListRowProps): ReactNode {
  return (
    <Touchable {...touchableProps} style={[styles.row, style]}>
      {icon && <Icon name={icon} color="accent" />}
      {leading}
      <View style={styles.content}>
        <View style={styles.titles}>
          <Text variant="rowTitle">{title}</Text>
          {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
          {excerpt !== undefined && (
            <Text variant="caption" color="textBody" numberOfLines={2}>
              {excerpt}
            </Text>
          )}
        </View>
        {value !== undefined && <Text>{value}</Text>}
      </View>
      {trailing === undefined ? (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      ) : (
        trailing
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  titles: { flexShrink: 1 },
});
