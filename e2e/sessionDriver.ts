import { expect, type Page } from '@playwright/test';

import type { ScenarioId } from '@/content/scenarioIds';
import type { LaunchOptions } from '@dev/launchOptions';

import type { AppDriver } from './fixtures';

/** Longer than any phase. */
const PHASE_FAST_FORWARD_MS = 600_000;

/** Opens a scenario from Routines and presses Start. */
export async function requestSession(app: AppDriver, scenarioId: ScenarioId) {
  await app.pressButton(app.t(`routines.scenarios.${scenarioId}.title`));
  await app.pressButton(app.t('routines.start'));
}

/** Launches as a subscriber and opens a tool routine at its positioning prompt. */
export async function openToolSession(
  page: Page,
  app: AppDriver,
  scenarioId: ScenarioId,
  options: LaunchOptions = {},
) {
  await page.clock.install();
  await app.launchApp({ userType: 'subscriber', cameraPermission: 'granted', ...options });
  await app.pressButton(app.t(`routines.scenarios.${scenarioId}.title`));
  await page.getByRole('radio', { name: app.t('routines.methods.tool') }).click();
  await app.pressButton(app.t('routines.start'));
  await expect(page.getByTestId('step-panel')).toBeVisible();
}

/** The camera area accepts presses only while no face or tool prompt is shown. */
export async function waitForTimerStart(page: Page) {
  await expect(page.getByTestId('camera-area')).toBeVisible();
}

/** Advances the clock until the timer stops at the next tool card or at the finish. */
export function fastForwardPhase(page: Page) {
  return page.clock.fastForward(PHASE_FAST_FORWARD_MS);
}
