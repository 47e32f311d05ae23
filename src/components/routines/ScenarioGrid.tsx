import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/config/theme';
import type { ScenarioId } from '@/content/scenarioIds';
import { SCENARIOS } from '@/content/scenarios';

import { ScenarioCard } from './ScenarioCard';

/** Fits the longest word of a title at a font scale of 1. */
const MIN_COLUMN_WIDTH = 105;

export function ScenarioGrid({
  onSelect,
}: {
  onSelect: (scenarioId: ScenarioId) => void;
}): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * spacing.screen;
  const halfWidth = Math.floor((gridWidth - spacing.md) / 2);
  const hasTwoColumns = halfWidth >= MIN_COLUMN_WIDTH * fontScale;

  return (
    <View style={styles.grid}>
      {SCENARIOS.map((scenario, index) => (
        <ScenarioCard
          key={scenario.id}
          scenario={scenario}
          coverWidth={hasTwoColumns ? halfWidth : gridWidth}
          isHorizontal={hasTwoColumns && index % 2 === 0 && index === SCENARIOS.length - 1}
          onPress={() => onSelect(scenario.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
});
