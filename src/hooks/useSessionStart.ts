import type { Method } from '@/content/methods';
import type { ScenarioId } from '@/content/scenarioIds';
import { useTranslation } from '@/context/LocaleProvider';

import { useIsLocked } from './useEntitlements';
import { useOpenDestination } from './useOpenDestination';

interface SessionStart {
  icon: 'lock-closed' | 'play';
  accessibilityHint: string | undefined;
  isStarting: boolean;
  startSession: () => void;
}

/** Returns the state and action of a control that starts a guided session. */
export function useSessionStart(scenarioId: ScenarioId, method: Method): SessionStart {
  const { t } = useTranslation();
  const destination = { name: 'Session', params: { scenarioId, method } } as const;
  const isLocked = useIsLocked(destination);
  const { openDestination, isOpening } = useOpenDestination();

  return {
    icon: isLocked ? 'lock-closed' : 'play',
    accessibilityHint: isLocked ? t('routines.lockedHint') : undefined,
    isStarting: isOpening,
    startSession: () => openDestination(destination),
  };
}
