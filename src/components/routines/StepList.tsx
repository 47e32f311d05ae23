import { type ReactNode, useDeferredValue } from 'react';

import { ListCard } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { PHASES, type RoutineStep } from '@/content/routineStep';
import { useTranslation } from '@/context/LocaleProvider';

import { StepRow } from './StepRow';

export function StepList({ steps }: { steps: readonly RoutineStep[] }): ReactNode {
  const { t } = useTranslation();
  // Most rows are below the viewport, so the screen's first frame does not wait for them.
  const areRowsMounted = useDeferredValue(true, false);
  if (!areRowsMounted) return null;

  return PHASES.map((phase, phaseIndex) => (
    <Section key={phase} title={`${phaseIndex + 1} · ${t(`routines.phases.${phase}`)}`}>
      <ListCard>
        {steps
          .filter((step) => step.phase === phase)
          .map((step) => (
            <StepRow key={step.id} step={step} />
          ))}
      </ListCard>
    </Section>
  ));
}
