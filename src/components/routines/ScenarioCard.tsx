import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TouchableCard } from '@/components/common/Card';
import { Gradient, type GradientStop } from '@/components/common/Gradient';
import { Text } from '@/components/common/Text';
import { FaceDiagram } from '@/components/face/FaceDiagram';
import { colors, spacing } from '@/config/theme';
import { getFacePath } from '@/content/facePaths';
import type { Scenario } from '@/content/scenarios';
import { useTranslation } from '@/context/LocaleProvider';

import { getScenarioCrop } from './scenarioCrop';

const COVER_ASPECT_RATIO = 1.45;
const HORIZONTAL_COVER_ASPECT_RATIO = 1.1;
/** At COVER_ASPECT_RATIO, a crop of this height spans the face from ear to ear. */
const AREA_CROP_HEIGHT_FRACTION = 0.33;

const FADE_STOPS: readonly GradientStop[] = [
  { offset: 0.78, color: 'backgroundStart', opacity: 0 },
  { offset: 1, color: 'backgroundStart' },
];

/** Breaks a Japanese title after its particle, where default wrapping would split a word. */
function insertLineBreak(title: string): string {
  return title.replace(/[のを]/, '$&\n');
}

interface ScenarioCardProps {
  scenario: Scenario;
  coverWidth: number;
  /** Spans the grid, with the text and a description beside the cover. */
  isHorizontal: boolean;
  onPress: () => void;
}

export function ScenarioCard({
  scenario,
  coverWidth,
  isHorizontal,
  onPress,
}: ScenarioCardProps): ReactNode {
  const { t } = useTranslation();
  const paths = scenario.coverPathIds.map(getFacePath);
  const crop = getScenarioCrop(scenario, AREA_CROP_HEIGHT_FRACTION);
  const aspectRatio = isHorizontal ? HORIZONTAL_COVER_ASPECT_RATIO : COVER_ASPECT_RATIO;
  const duration = t('routines.minuteCount', { count: scenario.estMinutes });
  const title = t(scenario.titleKey);
  const subtitle = `${t(`routines.areas.${scenario.area}`)} · ${duration}`;

  return (
    <TouchableCard
      aria-label={`${title}, ${subtitle}`}
      onPress={onPress}
      style={[styles.card, isHorizontal ? styles.horizontalCard : { width: coverWidth }]}
    >
      <View>
        <FaceDiagram
          width={coverWidth}
          height={Math.round(coverWidth / aspectRatio)}
          crop={crop}
          stillPaths={paths}
          hasFadedEdges={isHorizontal}
        />
        {!isHorizontal && <Gradient direction="vertical" stops={FADE_STOPS} />}
      </View>
      <View style={[styles.text, isHorizontal && styles.horizontalText]}>
        <Text variant="rowTitle">{insertLineBreak(title)}</Text>
        <Text variant="caption">{subtitle}</Text>
        {isHorizontal && (
          <Text variant="caption" color="textBody" style={styles.description}>
            {t(scenario.descriptionKey)}
          </Text>
        )}
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  // Opaque, so that the cover fades into it without an edge.
  card: { gap: 0, padding: 0, backgroundColor: colors.backgroundStart },
  horizontalCard: { width: '100%', flexDirection: 'row', alignItems: 'center' },
  text: { padding: spacing.md, paddingTop: spacing.sm },
  horizontalText: { flex: 1, paddingTop: spacing.md, paddingLeft: 0 },
  description: { marginTop: spacing.sm },
});
