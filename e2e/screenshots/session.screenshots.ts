import { expect } from '@playwright/test';

import { test } from '../fixtures';
import { openToolSession, waitForTimerStart } from '../sessionDriver';

test('session steps', async ({ page, app }) => {
  const skipStep = () => app.pressButton(app.t('session.controls.skip'));
  await openToolSession(page, app, 'brows');
  await app.captureScreen('session-positioning');
  await waitForTimerStart(page);
  await app.captureScreen('session-countdown');

  await skipStep();
  await page.clock.fastForward(9600);
  await app.captureScreen('session-stroke');

  await skipStep();
  await page.clock.fastForward(13_000);
  await app.captureScreen('session-circle');

  await page.clock.fastForward(60_000);
  await app.captureScreen('session-tool-pick-up');
  await app.pressButton(app.t('common.continue'));
  await skipStep();
  await app.captureScreen('session-switch-sides');

  await skipStep();
  await app.captureScreen('session-tool-put-down');
  await app.pressButton(app.t('common.continue'));
  await page.clock.fastForward(7500);
  await app.captureScreen('session-press');

  await skipStep();
  await page.clock.fastForward(10_000);
  await app.captureScreen('session-release');

  await app.pressButton(app.t('session.controls.end'));
  await expect(page.getByText(app.t('session.endConfirmation.title'))).toBeVisible();
  await app.captureScreen('session-end');
});

test('session interruptions', async ({ page, app }) => {
  await openToolSession(page, app, 'evening', { trackerMode: 'dropout' });
  await waitForTimerStart(page);
  await page.getByText(app.t('camera.faceLost.title')).waitFor();
  await app.captureScreen('session-face-lost');

  await waitForTimerStart(page);
  await app.pressButton(app.t('session.controls.pause'));
  await app.pressButton(app.t('session.controls.mute'));
  await app.captureScreen('session-paused');

  await app.pressButton(app.t('session.controls.end'));
  await expect(page.getByText(app.t('session.endConfirmation.noCompletedStep'))).toBeVisible();
  await app.captureScreen('session-end-unsaved');
});
