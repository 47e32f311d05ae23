import type { ReactNode } from 'react';

import { ChipButton } from '@/components/common/Chip';
import type { Method } from '@/content/methods';
import type { ScenarioId } from '@/content/scenarioIds';
import { useTranslation } from '@/context/LocaleProvider';
import { useSessionStart } from '@/hooks/useSessionStart';

interface RepeatButtonProps {
  scenarioId: ScenarioId;
  method: Method;
}

export function RepeatButton({ scenarioId, method }: RepeatButtonProps): ReactNode {
  const { t } = useTranslation();
  const { icon, accessibilityHint, isStarting, startSession } = useSessionStart(scenarioId, method);

  return (
    <ChipButton
      label={t('routines.lastSession.repeat')}
      icon={isStarting ? 'hourglass-outline' : icon}
      accessibilityHint={accessibilityHint}
      aria-busy={isStarting}
      onPress={startSession}
    />
  );
}
