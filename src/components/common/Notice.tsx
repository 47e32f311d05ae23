import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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
  message: string;
}

/** An inline result or error, which screen readers announce when it appears. */
export function Notice({ tone, message }: NoticeProps): ReactNode {
  useAnnouncement(message);

  return (
    <Card accessible role="alert" tone={tone} style={styles.notice}>
      <Icon name={ICONS[tone]} color={tone} />
      <Text color="textPrimary" style={styles.message}>
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.input },
  message: { flex: 1 },
});
