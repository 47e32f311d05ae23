import type { ReactNode } from 'react';
import { StyleSheet, type TextProps, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { type TextVariant, typography } from '@/config/typography';
import type { AcupointNames } from '@/content/acupointNames';
import type { Acupoint } from '@/content/acupoints';
import { useTranslation } from '@/context/LocaleProvider';
import type { Locale } from '@/domain/locale';

const SECONDARY_NAME_TYPES: Record<Locale, keyof AcupointNames> = {
  en: 'simplified',
  zh: 'pinyin',
  ja: 'kana',
};

interface AcupointNameProps extends Pick<TextProps, 'role' | 'maxFontSizeMultiplier'> {
  acupoint: Acupoint;
  variant: TextVariant;
}

/** The localized name, followed by its Chinese characters or its reading. */
export function AcupointName({ acupoint, role, ...textProps }: AcupointNameProps): ReactNode {
  const { t, locale } = useTranslation();

  return (
    <View style={styles.names}>
      <Text {...textProps} role={role} style={styles.name}>
        {t(acupoint.nameKey)}
      </Text>
      <Text {...textProps} color="textSecondary" style={styles.secondaryName}>
        {acupoint.names[SECONDARY_NAME_TYPES[locale]]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  name: { flexShrink: 1 },
  secondaryName: { fontFamily: typography.body.fontFamily, fontWeight: typography.body.fontWeight },
});
