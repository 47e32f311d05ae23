import { isOtherSide } from '@/content/routineStep';
import type { TranslationKey } from '@/i18n/translations';

import {
  getCountdownNumber,
  getCurrentStep,
  getPressAction,
  getPrompt,
  getRepNumber,
  isSessionOver,
  type SessionState,
} from './sessionState';

function getStepCueKeys(state: SessionState): TranslationKey[] {
  const step = getCurrentStep(state);
  if (getCountdownNumber(state) !== null) {
    return isOtherSide(step, state.departedStep)
      ? ['session.cues.otherSide']
      : [step.spokenTitleKey, step.instructionKey];
  }

  const pressAction = getPressAction(state);
  if (pressAction) return [`session.cues.${pressAction}`];
  return getRepNumber(state) === 1 ? ['session.cues.begin'] : [];
}

/** Returns the sentences to speak on entering `state`; an empty array means silence. */
export function getCueKeys(state: SessionState): TranslationKey[] {
  if (state.stage === 'finished' && state.completedStepIndexes.size > 0) {
    return ['session.cues.finished'];
  }
  if (isSessionOver(state) || state.isPausedByUser || state.isConfirmingEnd) return [];

  switch (getPrompt(state)) {
    case 'cameraFailed':
      return ['session.cues.cameraFailed'];
    case 'toolSwitch':
      return [`session.toolSwitch.${getCurrentStep(state).toolRequired}.cue`];
    case 'positioning':
      return ['session.positioning.title'];
    case 'faceLost':
      return ['camera.faceLost.title'];
    default:
      return getStepCueKeys(state);
  }
}
