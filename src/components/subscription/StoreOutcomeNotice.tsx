import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import type { Tone } from '@/config/theme';
import { useTranslation } from '@/context/LocaleProvider';
import type { StoreOutcome } from '@/hooks/useStoreRequest';

const OUTCOME_TONES: Record<StoreOutcome, Tone> = {
  purchased: 'jade',
  restored: 'jade',
  nothingToRestore: 'accent',
  pending: 'accent',
  declined: 'rose',
  unavailable: 'amber',
};

export function StoreOutcomeNotice({ outcome }: { outcome: StoreOutcome }): ReactNode {
  const { t } = useTranslation();

  return (
    <Notice
      tone={OUTCOME_TONES[outcome]}
      title={t(`subscription.outcomes.${outcome}.title`)}
      message={t(`subscription.outcomes.${outcome}.message`)}
    />
  );
}
