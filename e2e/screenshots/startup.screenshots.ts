import { expect } from '@playwright/test';

import { test } from '../fixtures';

test('welcome', async ({ page, app }) => {
  await page.goto('/');
  await expect(page.getByText(app.t('common.welcome.tagline'))).toBeVisible();
  await app.captureScreen('welcome');
});

test('storage failure', async ({ page, app }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = (key) => {
      if (key === 'settings') throw new Error('Storage is unavailable');
      return null;
    };
  });
  await page.goto('/');
  await expect(page.getByText(app.t('common.failures.storage.title'))).toBeVisible();
  await app.captureScreen('storage-failure');
});
