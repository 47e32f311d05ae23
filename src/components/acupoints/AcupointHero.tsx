import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { Text } from '@/components/common/Text';
import { spacing } from '@/config/theme';
import type { Acupoint } from '@/content/acupoints';
import { useTranslation } from '@/context/LocaleProvider';
import { getPathCrop } from '@/face/diagram';

import { AcupointDiagram } from './AcupointDiagram';
import { AcupointName } from './AcupointName';

const WINDOW_HEIGHT_FRACTION = 0.32;
const CROP_HEIGHT_FRACTION = 0.56;

/** The diagram, names, meridian and duration at the top of Acupoint Detail. */
export function AcupointHero({ acupoint }: { acupoint: Acupoint }): ReactNode {
  const { t, locale } = useTranslation();
  const { width, height } = useWindowDimensions();
  const meridian = t(`acupoints.meridians.${acupoint.meridian}`);

  return (
    <View style={styles.hero}>
      <AcupointDiagram
        acupoint={acupoint}
        width={width - 2 * spacing.screen}
        height={Math.round(height * WINDOW_HEIGHT_FRACTION)}
        crop={getPathCrop(acupoint.path, CROP_HEIGHT_FRACTION)}
      />
      <View>
        <AcupointName role="heading" acupoint={acupoint} variant="title" />
        <Text variant="caption">
          {locale === 'en' ? `${acupoint.names.english} · ${meridian}` : meridian}
        </Text>
      </View>
      <View style={styles.chips}>
        <Chip label={acupoint.id} />
        <Chip
          icon="time-outline"
          label={t(`acupoints.detail.durations.${acupoint.routineUse}`, { ...acupoint.duration })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
