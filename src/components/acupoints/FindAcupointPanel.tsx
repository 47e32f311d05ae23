import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/common/Text';
import { colors, radii, spacing } from '@/config/theme';
import { MAX_CAMERA_FONT_SCALE } from '@/config/typography';
import type { Acupoint } from '@/content/acupoints';
import { useTranslation } from '@/context/LocaleProvider';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

/** Keeps the panel below the chin and the face guide; longer text scrolls. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.28;
const MAX_COMPACT_HEIGHT = 190;

/** The location and cautions of a point, at the bottom of the camera view. */
export function FindAcupointPanel({ acupoint }: { acupoint: Acupoint }): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const maxHeight = useIsCompactLayout() ? MAX_COMPACT_HEIGHT : height * MAX_WINDOW_HEIGHT_FRACTION;

  return (
    <ScrollView
      indicatorStyle="white"
      persistentScrollbar
      style={[styles.panel, { maxHeight }]}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: Math.max(insets.bottom, spacing.lg) },
      ]}
    >
      {acupoint.routineUse === 'referenceOnly' && (
        <Text variant="button" maxFontSizeMultiplier={MAX_CAMERA_FONT_SCALE} color="amber">
          {t('acupoints.detail.durations.referenceOnly')}
        </Text>
      )}
      <Text variant="bodyLarge" color="textPrimary" maxFontSizeMultiplier={MAX_CAMERA_FONT_SCALE}>
        {t(acupoint.locationKey)}
      </Text>
      <Text color="amber" maxFontSizeMultiplier={MAX_CAMERA_FONT_SCALE}>
        {t(acupoint.cautionKey)}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.lg },
});
