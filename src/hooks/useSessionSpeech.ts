import { useEffect } from 'react';

import { useTranslation } from '@/context/LocaleProvider';
import { useServices } from '@/context/ServicesContext';
import { getCueKeys } from '@/domain/sessionCue';
import type { SessionState } from '@/domain/sessionState';

import { useSettings } from './useSettings';

/** Speaks each new cue, and stops it as soon as it no longer applies. */
export function useSessionSpeech(state: SessionState): void {
  const { speech } = useServices();
  const { t, locale } = useTranslation();
  const { voiceCuesEnabled } = useSettings();
  const cueKeys = voiceCuesEnabled ? getCueKeys(state) : [];
  const cueText = cueKeys.map((key) => t(key)).join(t('session.cues.separator'));
  const isFinished = state.stage === 'finished';

  useEffect(() => {
    if (cueText === '') return undefined;
    speech.speak(cueText, locale);
    // The screen unmounts as the session finishes, which must not interrupt the finish cue.
    return isFinished ? undefined : speech.stop;
  }, [cueText, isFinished, locale, speech]);
}
