import { expect } from '@playwright/test';
import dayjs from 'dayjs';

import { LEGAL_SECTION_KEYS } from '@/content/legalSections';
import { FAVORITE_LIMIT } from '@/domain/favorites';
import { createPurchaseRecord } from '@dev/billing.fake';
import type { LaunchOptions } from '@dev/launchOptions';

import { type AppDriver, test, VERIFY_PATH } from '../fixtures';
import { requestSession } from '../sessionDriver';

async function openPaywall(app: AppDriver, options?: LaunchOptions) {
  await app.launchApp(options);
  await requestSession(app, 'jaw');
}

function pressSubscribe(app: AppDriver) {
  return app.pressButton(app.t('subscription.plans.yearly.subscribe', { price: '$29.99' }));
}

test('paywall from offer to success', async ({ page, app }) => {
  await openPaywall(app);
  await app.captureScreen('paywall');
  await app.scrollToText(app.t('subscription.renewalTerms', { favoriteLimit: FAVORITE_LIMIT }));
  await app.captureScreen('paywall-end');
  await app.pressButton(app.t('subscription.restore'));
  await expect(page.getByRole('alert')).toBeVisible();
  await app.captureScreen('paywall-nothing-to-restore');
  await pressSubscribe(app);
  await app.captureScreen('paywall-success');
});

for (const billingMode of ['declined', 'cancelled', 'pending'] as const) {
  test(`paywall with billingMode ${billingMode}`, async ({ app }) => {
    await openPaywall(app, { billingMode });
    await pressSubscribe(app);
    await app.captureScreen(`paywall-${billingMode}`);
  });
}

test('paywall with billingMode slow', async ({ page, app }) => {
  await openPaywall(app, { billingMode: 'slow' });
  await expect(page.getByText(app.t('subscription.loadingPrices'))).toBeVisible();
  await app.captureScreen('paywall-loading');
  await pressSubscribe(app);
  await expect(page.getByText(app.t('subscription.slowStore'))).toBeVisible();
  await app.captureScreen('paywall-slow');
});

const OFFER_VARIANTS: Record<string, LaunchOptions> = {
  unavailable: { billingMode: 'unavailable' },
  unsupported: { trackerMode: 'unsupported' },
};

for (const [variantName, options] of Object.entries(OFFER_VARIANTS)) {
  test(`paywall variant ${variantName}`, async ({ page, app }) => {
    await openPaywall(app, options);
    await expect(page.getByText(app.t('subscription.productName'))).toBeVisible();
    await app.captureScreen(`paywall-${variantName}`);
  });
}

test('paywall after restoring a retained grant', async ({ page, app }) => {
  await openPaywall(app, { userType: 'lifetime' });
  await expect(page.getByText(app.t('subscription.lifetimeNote.title'))).toBeVisible();
  await app.captureScreen('paywall-lifetime');
  const grants = [{ guided: true, unlimitedFavorites: false, expiresAt: null }];
  const result = { status: 'active', source: 'lifetime', expiresAt: null, grants };
  await page.route(`**${VERIFY_PATH}`, (route) => route.fulfill({ json: { results: [result] } }));
  await app.pressButton(app.t('subscription.restore'));
  await expect(page.getByRole('button', { name: app.t('common.continue') })).toBeVisible();
  await app.captureScreen('paywall-restored');
});

test('paywall for a locked acupoint', async ({ page, app }) => {
  await app.launchApp();
  await app.openTab('Acupoints');
  await page.getByRole('radio', { name: app.t('acupoints.views.map') }).click();
  await app.pressButton(/BL2/);
  await app.captureScreen('paywall-map');
});

test('stale cache', async ({ page, app }) => {
  const cache = {
    records: [createPurchaseRecord('yearly')],
    checkedAt: dayjs().subtract(8, 'day'),
  };
  await page.addInitScript(
    (json) => localStorage.setItem('entitlements', json),
    JSON.stringify({ version: 1, data: cache }),
  );
  await app.launchApp({ billingMode: 'unavailable' });
  await app.openTab('Profile');
  await app.captureScreen('profile-status-stale');
  await app.pressButton(app.t('subscription.status.prompts.confirm.action'));
  await app.captureScreen('paywall-confirmation');
  await app.pressButton(app.t('common.retry'));
  await expect(page.getByRole('alert')).toBeVisible();
  await app.captureScreen('paywall-confirmation-failed');
});

for (const userType of ['free', 'subscriber', 'lifetime', 'retained'] as const) {
  test(`status and restore for userType ${userType}`, async ({ page, app }) => {
    await app.launchApp({ userType });
    await app.openTab('Profile');
    await app.captureScreen(`profile-status-${userType}`);
    await app.pressButton(app.t('subscription.restore'));
    await page.getByRole('alert').scrollIntoViewIfNeeded();
    await app.captureScreen(`profile-restore-${userType}`);
  });
}

test('status with lifetime and a monthly subscription', async ({ page, app }) => {
  await app.launchApp({ userType: 'lifetime' });
  await app.openTab('Profile');
  await app.pressButton(app.t('subscription.status.prompts.upgrade.action'));
  await page.getByRole('radio', { name: app.t('subscription.plans.monthly.title') }).click();
  await app.pressButton(app.t('subscription.plans.monthly.subscribe', { price: '$4.99' }));
  await app.pressButton(app.t('common.done'));
  await app.captureScreen('profile-status-combined');
});

test('restore with billingMode slow', async ({ page, app }) => {
  await app.launchApp({ billingMode: 'slow' });
  await app.openTab('Profile');
  await app.pressButton(app.t('subscription.restore'));
  await app.scrollToText(app.t('subscription.slowStore'));
  await app.captureScreen('profile-restore-slow');
});

for (const documentId of ['disclaimer', 'privacy', 'terms'] as const) {
  test(`legal document ${documentId}`, async ({ page, app }) => {
    await app.launchApp();
    await app.openTab('Profile');
    await app.pressButton(app.t(`legal.${documentId}.title`));
    await app.captureScreen(`legal-${documentId}`);
    for (const sectionKey of LEGAL_SECTION_KEYS[documentId]) {
      await app.scrollToText(app.t(`${sectionKey}.body`));
    }
    await app.captureScreen(`legal-${documentId}-end`);
  });
}
