import type { TranslationKey } from '@/i18n/translations';
import { runSession, type SessionInput, SHORT_ROUTINE } from '@test/support/sessionStates';

import { getCueKeys } from './sessionCue';
import { createSessionState } from './sessionReducer';

const SKIP_TO_ACUPOINT: SessionInput[] = ['skip', 'skip', 'skip'];

it('returns the positioning prompt before the start', () => {
  expect(getCueKeys(createSessionState(SHORT_ROUTINE))).toEqual(['session.positioning.title']);
});

it.each<[string, SessionInput[], TranslationKey[]]>([
  ['a countdown', [], ['steps.oil.title', 'steps.oil.instructions.brows']],
  ['the first rep', [6000], ['session.cues.begin']],
  ['a switch to the tool', ['skip'], ['session.toolSwitch.tool.cue']],
  ['a switch to hands', ['skip', 'confirmTool', 'previous'], ['session.toolSwitch.hands.cue']],
  ['a side change', ['skip', 'confirmTool', 'skip'], ['session.cues.otherSide']],
  ['an acupoint', SKIP_TO_ACUPOINT, ['steps.press.BL2.spokenTitle', 'steps.press.BL2.instruction']],
  ['a press', [...SKIP_TO_ACUPOINT, 6000], ['session.cues.press']],
  ['a release', [...SKIP_TO_ACUPOINT, 10_000], ['session.cues.release']],
  ['a lost face', ['faceLost'], ['camera.faceLost.title']],
  ['a camera failure', ['cameraFailed'], ['session.cues.cameraFailed']],
  ['the finish', [...SKIP_TO_ACUPOINT, 24_000], ['session.cues.finished']],
])('returns the cue for %s', (_description, inputs, expectedKeys) => {
  expect(getCueKeys(runSession(inputs))).toEqual(expectedKeys);
});

it.each<[string, SessionInput[]]>([
  ['from the second rep of a stroke', [9000]],
  ['while paused', ['pause']],
  ['for a lost face while paused', ['pause', 'faceLost']],
  ['for a tool switch while paused', ['pause', 'skip']],
  ['during the end confirmation', ['requestEnd']],
  ['after an early end', ['confirmEnd']],
  ['after every step was skipped', [...SKIP_TO_ACUPOINT, 'skip']],
])('returns no cue %s', (_description, inputs) => {
  expect(getCueKeys(runSession(inputs))).toEqual([]);
});
