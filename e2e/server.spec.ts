import { expect, type Page } from '@playwright/test';

import type { components } from '@/api/schema';
import { createTranslator } from '@/i18n/translator';

import { type AppDriver, test, VERIFY_PATH } from './fixtures';
import { requestSession } from './sessionDriver';

async function waitForProofResult(page: Page) {
  const response = await page.waitForResponse(`**${VERIFY_PATH}`, { timeout: 0 });
  const { results } = (await response.json()) as components['schemas']['VerifyResponse'];
  return results[0];
}

async function subscribeFromProfile(app: AppDriver) {
  await app.openTab('Profile');
  await app.pressButton(app.t('subscription.status.prompts.free.action'));
  await app.pressButton(app.t('subscription.plans.yearly.subscribe', { price: '$29.99' }));
  await app.pressButton(app.t('common.done'));
}

test("shows the server's expiry in Profile after a purchase", async ({ page, app }) => {
  await app.launchApp();

  const [result] = await Promise.all([waitForProofResult(page), subscribeFromProfile(app)]);

  expect(result).toMatchObject({ status: 'active', source: 'yearly' });
  const date = createTranslator('en').formatDate(result?.expiresAt, 'date');
  await expect(page.getByText(app.t('subscription.status.activeUntil', { date }))).toBeVisible();
});

test("receives the server's retained grant on Restore", async ({ page, app }) => {
  await app.launchApp({ userType: 'retained' });
  await app.openTab('Profile');

  const [result] = await Promise.all([
    waitForProofResult(page),
    app.pressButton(app.t('subscription.restore')),
  ]);

  expect(result?.grants).toEqual([{ guided: true, unlimitedFavorites: true, expiresAt: null }]);
  await expect(page.getByText(app.t('subscription.outcomes.restored.title'))).toBeVisible();
  await expect(page.getByText(app.t('subscription.status.sources.retained'))).toHaveCount(1);
});

test('buys, restores and runs a guided session with the server stopped', async ({ page, app }) => {
  let refusedRequestCount = 0;
  await page.route(`**${VERIFY_PATH}`, (route) => {
    refusedRequestCount += 1;
    return route.abort('connectionrefused');
  });
  await app.launchApp({ cameraPermission: 'granted' });

  await subscribeFromProfile(app);
  await expect(page.getByText(app.t('subscription.status.active'), { exact: true })).toBeVisible();

  await app.pressButton(app.t('subscription.restore'));
  await expect(page.getByText(app.t('subscription.outcomes.restored.title'))).toBeVisible();

  await page.reload();
  await requestSession(app, 'cheeks');
  await expect(page.getByText(/^Rep 1 \//)).toBeVisible({ timeout: 60_000 });
  expect(refusedRequestCount).toBeGreaterThan(0);
});
