import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AcupointName } from '@/components/acupoints/AcupointName';
import { FindAcupointPanel } from '@/components/acupoints/FindAcupointPanel';
import { FaceGuide } from '@/components/camera/FaceGuide';
import { TrackedCamera } from '@/components/camera/TrackedCamera';
import { Gradient, type GradientStop } from '@/components/common/Gradient';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { spacing } from '@/config/theme';
import { MAX_CAMERA_FONT_SCALE } from '@/config/typography';
import { getAcupoint } from '@/content/acupoints';
import { useTranslation } from '@/context/LocaleProvider';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { TrackingStatus } from '@/hooks/useFaceTracking';
import type { RootScreenProps } from '@/navigation/routes';

const SCRIM_STOPS: readonly GradientStop[] = [
  { offset: 0, color: 'backgroundEnd', opacity: 0.9 },
  { offset: 0.8, color: 'backgroundEnd', opacity: 0.75 },
  { offset: 1, color: 'backgroundEnd', opacity: 0 },
];

export function FindAcupointScreen({
  navigation,
  route,
}: RootScreenProps<'FindAcupoint'>): ReactNode {
  const acupoint = getAcupoint(route.params.acupointId);
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [status, setStatus] = useState<TrackingStatus>('searching');
  // There is no pacing, so the marker's ring stays at rest.
  const repProgress = useSharedValue(0);
  const isFaceMissing = status === 'searching' || status === 'lost';
  useAnnouncement(status === 'lost' ? t('camera.faceLost.title') : undefined);

  return (
    <View style={styles.screen}>
      <TrackedCamera path={acupoint.path} repProgress={repProgress} onStatusChange={setStatus} />
      {isFaceMissing && <FaceGuide hint={t('acupoints.faceGuideHint')} />}
      <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
        <Gradient direction="vertical" stops={SCRIM_STOPS} />
        <View style={styles.titles}>
          <AcupointName
            role="heading"
            acupoint={acupoint}
            variant="heading"
            maxFontSizeMultiplier={MAX_CAMERA_FONT_SCALE}
          />
          <Text variant="rowTitle" color="jade" maxFontSizeMultiplier={MAX_CAMERA_FONT_SCALE}>
            {t(acupoint.summaryKey)}
          </Text>
        </View>
        <IconButton
          icon="close"
          label={t('common.close')}
          size={56}
          onPress={() => navigation.goBack()}
        />
      </View>
      {status !== 'failed' && <FindAcupointPanel acupoint={acupoint} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between' },
  header: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xl,
  },
  titles: { flex: 1, justifyContent: 'center' },
});
