import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Text } from '@/components/common/Text';
import { FaceDiagram } from '@/components/face/FaceDiagram';
import { spacing } from '@/config/theme';
import { getFacePath } from '@/content/facePaths';
import { estimateMinutes, type RoutineStep } from '@/content/routineStep';
import type { Scenario } from '@/content/scenarios';
import { useTranslation } from '@/context/LocaleProvider';

import { getScenarioCrop } from './scenarioCrop';

const HERO_ASPECT_RATIO = 1.55;
const HERO_TEMPO_SECONDS = 3;
const AREA_CROP_HEIGHT_FRACTION = 0.46;

interface ScenarioHeroProps {
  scenario: Scenario;
  /** The steps of the selected method. */
  steps: readonly RoutineStep[];
}

export function ScenarioHero({ scenario, steps }: ScenarioHeroProps): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const width = useWindowDimensions().width - 2 * spacing.screen;
  const paths = scenario.coverPathIds.map(getFacePath);
  const mainPath = getFacePath(scenario.coverPathIds[0]);
  const summary = [
    t(`routines.areas.${scenario.area}`),
    t('routines.minuteCount', { count: estimateMinutes(steps) }),
    t('routines.stepCount', { count: steps.length }),
  ].join(' · ');

  return (
    <View style={styles.hero}>
      <FaceDiagram
        width={width}
        height={width / HERO_ASPECT_RATIO}
        crop={getScenarioCrop(scenario, AREA_CROP_HEIGHT_FRACTION)}
        stillPaths={isMotionReduced ? paths : paths.slice(1)}
        animation={isMotionReduced ? undefined : { path: mainPath, tempoSec: HERO_TEMPO_SECONDS }}
        hasFadedEdges
      />
      <Text role="heading" variant="title">
        {t(scenario.titleKey)}
      </Text>
      <Text color="textSecondary">{summary}</Text>
      <Text>{t(scenario.descriptionKey)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs },
});
