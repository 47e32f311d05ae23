import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';

import { SectionLabel } from './SectionLabel';
import { TextLink } from './TextLink';

interface SectionProps {
  title: string;
  link?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function Section({ title, link, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={[styles.header, link && styles.headerWithLink]}>
        <SectionLabel>{title}</SectionLabel>
        {link && <TextLink {...link} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  // The link's touch target extends into the surrounding gaps.
  headerWithLink: { marginVertical: -spacing.sm },
});
