import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import type { TextVariant } from '@/config/typography';
import type { RoutineStep } from '@/content/routineStep';
import { useTranslation } from '@/context/LocaleProvider';

import { MAX_CAMERA_FONT_SCALE } from './sessionLayout';

interface StepTextProps {
  steps: readonly RoutineStep[];
  stepIndex: number;
  field: 'titleKey' | 'instructionKey';
  variant: TextVariant;
}

/**
 * Shows `field` of the current step. The other steps are laid out invisibly at the same position,
 * so the height is that of the tallest, in any language and at any font scale.
 */
export function StepText({ steps, stepIndex, field, variant }: StepTextProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.stack}>
      {steps.map((step, index) => (
        <View
          key={step.id}
          aria-hidden={index !== stepIndex}
          style={[styles.layer, index !== stepIndex && styles.invisible]}
        >
          <Text
            role={field === 'titleKey' ? 'heading' : undefined}
            variant={variant}
            color="textPrimary"
            maxFontSizeMultiplier={MAX_CAMERA_FONT_SCALE}
          >
            {t(step[field])}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row' },
  layer: { width: '100%', marginRight: '-100%' },
  invisible: { opacity: 0 },
});
