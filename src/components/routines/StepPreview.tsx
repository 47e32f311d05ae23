import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import { FaceDiagram } from '@/components/face/FaceDiagram';
import { colors, radii, spacing } from '@/config/theme';
import { getFacePath } from '@/content/facePaths';
import type { RoutineStep } from '@/content/routineStep';
import { useTranslation } from '@/context/LocaleProvider';
import { getPathCrop } from '@/face/diagram';
import { PRESS_FRACTION } from '@/face/repTiming';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { Translate } from '@/i18n/translator';

const DIAGRAM_SIZE = { width: 320, height: 200 };
const CROP_HEIGHT_FRACTION = 0.44;

function formatTempo({ phase, tempoSec }: RoutineStep, t: Translate): string {
  if (phase !== 'acupressure') return t('routines.tempo', { seconds: tempoSec });

  const pressSeconds = Math.round(tempoSec * PRESS_FRACTION);
  return t('routines.pressTempo', { pressSeconds, releaseSeconds: tempoSec - pressSeconds });
}

export function StepPreview({ step }: { step: RoutineStep }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { acupointId, tempoSec } = step;
  const path = getFacePath(step.pathId);

  return (
    <View style={styles.preview}>
      <View accessible>
        <Text color="textPrimary">{t(step.instructionKey)}</Text>
        <Text variant="caption">{formatTempo(step, t)}</Text>
      </View>
      <View style={styles.diagramFrame}>
        <FaceDiagram
          {...DIAGRAM_SIZE}
          crop={getPathCrop(path, CROP_HEIGHT_FRACTION)}
          animation={{ path, tempoSec }}
        />
      </View>
      {acupointId !== null && (
        <TextLink
          label={t('routines.aboutAcupoint')}
          onPress={() => navigation.navigate('AcupointDetail', { acupointId }, { pop: true })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  diagramFrame: {
    alignItems: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.input,
    overflow: 'hidden',
  },
});
