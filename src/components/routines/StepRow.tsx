import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { FaceThumbnail } from '@/components/face/FaceThumbnail';
import { colors, radii, spacing } from '@/config/theme';
import { getFacePath } from '@/content/facePaths';
import type { RoutineStep } from '@/content/routineStep';
import { useTranslation } from '@/context/LocaleProvider';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { METHOD_ICONS } from './methodIcons';
import { StepPreview } from './StepPreview';

function StepThumbnail({ step }: { step: RoutineStep }): ReactNode {
  return (
    <View>
      <FaceThumbnail path={getFacePath(step.pathId)} />
      <View style={styles.methodBadge}>
        <Icon
          name={METHOD_ICONS[step.toolRequired]}
          size={14}
          color={step.toolRequired === 'tool' ? 'jade' : 'textBody'}
        />
      </View>
    </View>
  );
}

/** Rows expand independently: collapsing an earlier row would move the one that was pressed. */
export function StepRow({ step }: { step: RoutineStep }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [isExpanded, setIsExpanded] = useState(false);
  const repCount = t('routines.repCount', { count: step.reps });

  return (
    <>
      <ListRow
        title={t(step.titleKey)}
        subtitle={`${repCount} · ${t(`routines.methods.${step.toolRequired}`)}`}
        leading={!isLargeText && <StepThumbnail step={step} />}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
        }
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <StepPreview step={step} />}
    </>
  );
}

const styles = StyleSheet.create({
  methodBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
