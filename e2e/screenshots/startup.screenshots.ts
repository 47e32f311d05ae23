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

test('error boundary', async ({ page, app }) => {
  await page.goto('/');
  await expect(page.getByText(app.t('common.welcome.tagline'))).toBeVisible();
  // The covers on Routines measure their paths while they render.
  await page.evaluate(() => {
    Math.hypot = () => {
      throw new Error('Math.hypot is unavailable');
    };
  });
  await app.pressButton(app.t('common.welcome.accept'));
  await expect(page.getByText(app.t('common.failures.render.title'))).toBeVisible();
  await app.captureScreen('render-failure');
  expect(app.takeErrorMessages().join()).toContain('Math.hypot is unavailable');
});
