import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone } from '@/config/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  accent: 'information-circle-outline',
  jade: 'checkmark-circle-outline',
  amber: 'alert-circle-outline',
  rose: 'alert-circle-outline',
};

interface NoticeProps {
  tone: Tone;
  title?: string;
  message: string;
}

/** An inline result or error, which screen readers announce when it appears. */
export function Notice({ tone, title, message }: NoticeProps): ReactNode {
  useAnnouncement(title === undefined ? message : `${title}\n${message}`);

  return (
    <Card accessible role="alert" tone={tone} style={styles.notice}>
      <Icon name={ICONS[tone]} color={tone} />
      <View style={styles.text}>
        {title === undefined ? (
          <Text color="textPrimary">{message}</Text>
        ) : (
          <>
            <Text variant="rowTitle">{title}</Text>
            <Text variant="caption" color="textBody">
              {message}
            </Text>
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.input },
  text: { flex: 1 },
});
