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
/** The largest scale at which Shangyingxiang fits one line on a 320 pt screen. */
const MAX_NAME_FONT_SCALE = 1.45;

/** The diagram, names, meridian and duration at the top of Acupoint Detail. */
export function AcupointHero({ acupoint }: { acupoint: Acupoint }): ReactNode {
  const { t, locale } = useTranslation();
  const { width, height } = useWindowDimensions();

  return (
    <View style={styles.hero}>
      <AcupointDiagram
        acupoint={acupoint}
        width={width - 2 * spacing.screen}
        height={Math.round(height * WINDOW_HEIGHT_FRACTION)}
        crop={getPathCrop(acupoint.path, CROP_HEIGHT_FRACTION)}
      />
      <View>
        <AcupointName
          role="heading"
          acupoint={acupoint}
          variant="title"
          maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
        />
        <View style={styles.details}>
          {locale === 'en' && (
            <Text variant="label" color="jade">
              {acupoint.names.english}
            </Text>
          )}
          <Text variant="caption">{t(`acupoints.meridians.${acupoint.meridian}`)}</Text>
        </View>
      </View>
      <View style={styles.chips}>
        <Chip label={acupoint.id} />
        <Chip
          icon={acupoint.routineUse === 'referenceOnly' ? 'eye-outline' : 'time-outline'}
          label={t(`acupoints.detail.durations.${acupoint.routineUse}`, { ...acupoint.duration })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
