import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing, type Tone, tones } from '@/config/theme';

import { Touchable, type TouchableProps } from './Touchable';

interface ToneProps {
  tone?: Tone;
}

export function Card({ tone, style, ...viewProps }: ViewProps & ToneProps): ReactNode {
  return <View {...viewProps} style={[styles.card, tone && tones[tone], style]} />;
}

export function TouchableCard({
  tone,
  style,
  ...touchableProps
}: TouchableProps & ToneProps): ReactNode {
  return <Touchable {...touchableProps} style={[styles.card, tone && tones[tone], style]} />;
}

/** A card of ListRows, which have their own padding. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return <Card style={styles.list}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  list: { gap: 0, paddingHorizontal: 0, paddingVertical: spacing.sm },
});
