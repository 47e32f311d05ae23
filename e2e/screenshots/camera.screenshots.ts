import { expect } from '@playwright/test';

import type { LaunchOptions } from '@dev/launchOptions';

import { type AppDriver, test } from '../fixtures';

async function requestSession(app: AppDriver, options: LaunchOptions) {
  await app.launchApp({ userType: 'subscriber', ...options });
  await app.pressButton(app.t('routines.scenarios.cheeks.title'));
  await app.pressButton(app.t('routines.start'));
}

for (const cameraPermission of ['undetermined', 'denied'] as const) {
  test(`permission ${cameraPermission}`, async ({ page, app }) => {
    await requestSession(app, { cameraPermission });
    await expect(page.getByText(app.t('camera.permission.onDevice.title'))).toBeVisible();
    await app.captureScreen(`permission-${cameraPermission}`);
  });
}

test('tracking unsupported', async ({ page, app }) => {
  await requestSession(app, { trackerMode: 'unsupported' });
  await expect(page.getByText(app.t('camera.unsupported.Session.title'))).toBeVisible();
  await app.captureScreen('camera-unsupported');
});

test('camera error', async ({ page, app }) => {
  await requestSession(app, { trackerMode: 'failing', cameraPermission: 'granted' });
  await expect(page.getByText(app.t('camera.error.title'))).toBeVisible();
  await app.captureScreen('camera-error');
});

for (const [name, trackerMode, messageKey] of [
  ['permission-acupoint', 'replay', 'camera.permission.FindAcupoint.message'],
  ['camera-unsupported-acupoint', 'unsupported', 'camera.unsupported.FindAcupoint.message'],
] as const) {
  test(name, async ({ page, app }) => {
    await app.launchApp({ trackerMode });
    await app.openTab('Acupoints');
    await page.getByRole('searchbox').fill('LI20');
    await page.getByRole('button', { name: ', LI20, ' }).click();
    await app.pressButton(app.t('acupoints.detail.find'));
    await expect(page.getByText(app.t(messageKey))).toBeVisible();
    await app.captureScreen(name);
  });
}
