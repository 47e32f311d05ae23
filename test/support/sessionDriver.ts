import { renderApp, type RenderAppOptions } from '@test/renderApp';

import { advanceTime, pressButton } from './interactions';

/** Durations in Forehead Unwind, the routine that these drivers run. */
export const COUNTDOWN_MS = 6000;
export const FIRST_STEP_MS = COUNTDOWN_MS + 5 * 3000;

/** The first fake tracker frame arrives after 500 ms, and the face must then stay for 2 s. */
const POSITIONING_MS = 2500;
/** At 60 frames per second, the overlay would take most of each test's run time. */
const ANIMATION_FRAME_INTERVAL_MS = 500;

export function renderSubscriberApp(options?: RenderAppOptions) {
  return renderApp({ userType: 'subscriber', cameraPermission: 'granted', ...options });
}

/** Effects run only after `advanceTime` returns, so a second call delivers the overdue tick. */
export async function advanceSession(durationMs: number) {
  const animationFrameSpy = jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation((callback) =>
      Number(setTimeout(() => callback(performance.now()), ANIMATION_FRAME_INTERVAL_MS)),
    );
  await advanceTime(durationMs);
  await advanceTime(0);
  animationFrameSpy.mockRestore();
}

/** Goes from Routines to the positioning prompt, with the method in the settings. */
export async function openSession() {
  await pressButton(/^Forehead Unwind/);
  await pressButton('Start guided session');
}

/** Goes from Routines to the start of the first countdown. */
async function startSession() {
  await openSession();
  await advanceTime(POSITIONING_MS);
}

/** Renders the app for a subscriber, starts a session and returns the fakes. */
export async function renderSession(options?: RenderAppOptions) {
  const fakes = await renderSubscriberApp(options);
  await startSession();
  return fakes;
}

export async function skipSteps(stepCount: number) {
  for (let index = 0; index < stepCount; index++) await pressButton('Skip step');
}

/** Completes the first step of a hands session and skips the other six, to reach Post-Session. */
export async function finishSession() {
  await advanceSession(FIRST_STEP_MS);
  await skipSteps(6);
}

export async function endSession() {
  await pressButton('End session');
  await pressButton('End now');
}
