import { expect, type Page } from '@playwright/test';

import { type AppDriver, test } from '../fixtures';
import { fastForwardPhase, openToolSession, waitForTimerStart } from '../sessionDriver';
import { failStorageWrites } from '../storageFailures';

async function runFirstTwoPhases(page: Page, app: AppDriver) {
  await openToolSession(page, app, 'cheeks');
  for (let phaseIndex = 0; phaseIndex < 2; phaseIndex++) {
    await waitForTimerStart(page);
    await fastForwardPhase(page);
    await app.pressButton(app.t('common.continue'));
  }
  await waitForTimerStart(page);
}

test('post-session after a completed session', async ({ page, app }) => {
  await runFirstTwoPhases(page, app);
  await fastForwardPhase(page);
  await page.getByRole('radio', { name: app.t('feedback.feelings.4'), exact: true }).click();
  await app.captureScreen('post-session');

  await page.getByRole('radio', { name: app.t('feedback.feelings.2') }).click();
  await app.scrollToText('0 / 500');
  await app.captureScreen('post-session-uncomfortable');
});

test('post-session after a session that ended early', async ({ page, app }) => {
  await runFirstTwoPhases(page, app);
  await app.pressButton(app.t('session.controls.end'));
  await app.pressButton(app.t('session.endConfirmation.confirm'));
  await expect(page.getByText(app.t('feedback.endedEarlyTitle'))).toBeVisible();
  await app.captureScreen('post-session-ended-early');

  const noteInput = page.getByRole('textbox');
  const note = app.t('routines.scenarios.cheeks.description');
  await noteInput.fill(''.padEnd(512, note));
  await app.scrollToText('512 / 500');
  await app.captureScreen('post-session-note-too-long');

  await noteInput.fill(note);
  await failStorageWrites(page);
  await app.pressButton(app.t('common.save'));
  await app.captureScreen('post-session-save-failed');

  await app.pressButton(app.t('feedback.leaveWithoutSaving'));
  await app.captureScreen('post-session-discard');
});
