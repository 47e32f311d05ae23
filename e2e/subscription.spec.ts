import { expect } from '@playwright/test';

import { test } from './fixtures';

test('a purchase continues to the session that was being started', async ({ page, app }) => {
  await app.launchApp({ cameraPermission: 'granted' });
  await app.pressButton('Jaw Unwind');
  await app.pressButton('Start guided session');
  await app.pressButton('Subscribe for $29.99 a year');
  await app.pressButton('Continue');

  await expect(page.getByRole('button', { name: 'End session' })).toBeVisible();
});

test('a purchase is still active after a reload', async ({ page, app }) => {
  await app.launchApp();
  await app.openTab('Profile');
  await app.pressButton('Subscribe');
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await app.pressButton('Subscribe for $4.99 a month');
  await app.pressButton('Done');
  await page.reload();
  await app.openTab('Profile');

  await expect(page.getByText('Guided · Monthly')).toBeVisible();
});

test('a slow purchase that completes after Cancel grants access', async ({ page, app }) => {
  await app.launchApp({ billingMode: 'slow' });
  await app.openTab('Profile');
  await app.pressButton('Subscribe');
  await app.pressButton('Subscribe for $29.99 a year');
  await app.pressButton('Cancel');

  await expect(page.getByRole('heading', { name: 'You’re all set' })).toBeVisible();
});
