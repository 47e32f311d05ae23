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
  await app.launchApp();
  await expect(page.getByText(app.t('routines.lastSession.emptyTitle'))).toBeVisible();
  // Scenario Detail measures its paths while it renders.
  await page.evaluate(() => {
    Math.hypot = () => {
      throw new Error('Math.hypot is unavailable');
    };
  });
  await app.pressButton(app.t('routines.scenarios.cheeks.title'));
  await expect(page.getByText(app.t('common.failures.render.title'))).toBeVisible();
  await app.captureScreen('render-failure');
  expect(app.takeErrorMessages().join()).toContain('Math.hypot is unavailable');
});
