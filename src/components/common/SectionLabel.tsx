import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/config/theme';
import { useTranslation } from '@/context/LocaleProvider';

import { Text } from './Text';

interface SectionLabelProps {
  children: string;
  color?: ColorName;
}

export function SectionLabel({ children, color }: SectionLabelProps): ReactNode {
  const { locale } = useTranslation();

  return (
    <Text
      role="heading"
      variant="sectionLabel"
      color={color}
      style={locale === 'en' && styles.uppercase}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  uppercase: { textTransform: 'uppercase', letterSpacing: 0.8 },
});
