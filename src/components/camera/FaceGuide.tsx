import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/common/Text';
import { colors, radii, spacing } from '@/config/theme';
import { MAX_CAMERA_FONT_SCALE } from '@/config/typography';
import { useTranslation } from '@/context/LocaleProvider';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

const OVAL_VIEW_BOX = '0 0 252 356';
const OVAL_PATH =
  'M126 3C212 3 249 72 249 164C249 270 196 353 126 353C56 353 3 270 3 164C3 72 40 3 126 3Z';
const DEFAULT_BOTTOM_INSET = 200;

interface FaceGuideProps {
  title?: string;
  hint?: string;
  /** The height of the screen's bottom panel, which the guide stays above. */
  bottomInset?: number;
}

/** Shows where to hold the face, with the face-lost prompt by default. Ignores touches. */
export function FaceGuide({
  title,
  hint,
  bottomInset = DEFAULT_BOTTOM_INSET,
}: FaceGuideProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  // In the compact layout, a wrapped prompt would leave the oval smaller than a face.
  const maxFontScale = isCompact ? 1 : MAX_CAMERA_FONT_SCALE;

  return (
    <View style={[StyleSheet.absoluteFill, styles.guide]}>
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <View style={styles.topSpace} />
      <View style={styles.content}>
        <View aria-hidden style={styles.oval}>
          <Svg width="100%" height="100%" viewBox={OVAL_VIEW_BOX} style={StyleSheet.absoluteFill}>
            <Path
              d={OVAL_PATH}
              fill={colors.neutralFill}
              stroke={colors.amber}
              strokeWidth={3.5}
              strokeLinecap="round"
              strokeDasharray="2 10"
            />
          </Svg>
        </View>
        <View accessible role="alert" style={styles.prompt}>
          <Text
            variant={isCompact ? 'button' : 'heading'}
            align="center"
            maxFontSizeMultiplier={maxFontScale}
          >
            {title ?? t('camera.faceLost.title')}
          </Text>
          <Text
            variant="bodyLarge"
            color="amber"
            align="center"
            maxFontSizeMultiplier={maxFontScale}
          >
            {hint ?? t('camera.faceLost.hint')}
          </Text>
        </View>
      </View>
      <View style={[styles.bottomSpace, { minHeight: bottomInset }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { pointerEvents: 'none' },
  // The user's face stays visible through the scrim; the prompt's own backdrop gives its contrast.
  scrim: { backgroundColor: colors.backgroundEnd, opacity: 0.5 },
  topSpace: { height: '19%' },
  bottomSpace: { height: '29%' },
  content: { flex: 1, alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
  oval: { flex: 1, alignSelf: 'stretch' },
  prompt: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.backdrop,
  },
});
