import { expect } from '@playwright/test';

import type { LaunchOptions } from '@dev/launchOptions';

import { openAcupoint } from '../acupointDriver';
import { type AppDriver, test } from '../fixtures';
import { requestSession } from '../sessionDriver';

async function launchSubscriberSession(app: AppDriver, options: LaunchOptions) {
  await app.launchApp({ userType: 'subscriber', ...options });
  await requestSession(app, 'cheeks');
}

for (const cameraPermission of ['undetermined', 'denied'] as const) {
  test(`permission ${cameraPermission}`, async ({ page, app }) => {
    await launchSubscriberSession(app, { cameraPermission });
    await expect(page.getByText(app.t('camera.permission.onDevice.title'))).toBeVisible();
    await app.captureScreen(`permission-${cameraPermission}`);
  });
}

test('tracking unsupported', async ({ page, app }) => {
  await launchSubscriberSession(app, { trackerMode: 'unsupported' });
  await expect(page.getByText(app.t('camera.unsupported.Session.title'))).toBeVisible();
  await app.captureScreen('camera-unsupported');
});

test('camera error', async ({ page, app }) => {
  await launchSubscriberSession(app, { trackerMode: 'failing', cameraPermission: 'granted' });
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
    await openAcupoint(page, 'LI20');
    await app.pressButton(app.t('acupoints.detail.find'));
    await expect(page.getByText(app.t(messageKey))).toBeVisible();
    await app.captureScreen(name);
  });
}
