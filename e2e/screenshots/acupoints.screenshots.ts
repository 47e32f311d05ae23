import { expect, type Page } from '@playwright/test';

import { addFavorites, getAcupointRow, openAcupoint, swipeLeft } from '../acupointDriver';
import { test } from '../fixtures';

async function scrollToEnd(page: Page) {
  await page.mouse.move(160, 350);
  await page.mouse.wheel(0, 10_000);
}

test('explore', async ({ page, app }) => {
  await app.launchApp();
  await app.openTab('Acupoints');
  await app.captureScreen('explore');
  await page.getByRole('searchbox').fill('temple');
  await app.captureScreen('explore-results');
  await page.getByRole('button', { name: app.t('routines.areas.mouth'), exact: true }).click();
  await app.captureScreen('explore-no-results-in-area');
  await page.getByRole('searchbox').fill('LI4');
  await app.captureScreen('explore-no-results');
  await app.pressButton(app.t('acupoints.noResults.query.reset'));
  await expect(page.getByText(app.t('acupoints.noResults.title'))).toBeHidden();
  await scrollToEnd(page);
  await app.captureScreen('explore-scrolled');
});

for (const userType of ['free', 'lifetime'] as const) {
  test(`map for a ${userType} user`, async ({ page, app }) => {
    await app.launchApp({ userType });
    await app.openTab('Acupoints');
    await page.getByRole('radio', { name: app.t('acupoints.views.map') }).click();
    await page.getByTestId('map-cards').hover();
    await page.mouse.wheel(userType === 'free' ? 308 : 2772, 0);
    await app.captureScreen(`map-${userType}`);
  });
}

test('acupoint detail', async ({ page, app }) => {
  await app.launchApp();
  await app.openTab('Acupoints');
  await openAcupoint(page, 'LI20');
  await app.captureScreen('acupoint');
  await scrollToEnd(page);
  await app.captureScreen('acupoint-end');
  await app.pressButton(app.t('common.back'));
  await openAcupoint(page, 'TE17');
  await app.captureScreen('acupoint-reference-only');
});

test('find it on my face', async ({ page, app }) => {
  const prompt = page.getByText(app.t('camera.faceLost.title'));
  await app.launchApp({ cameraPermission: 'granted', trackerMode: 'dropout' });
  await app.openTab('Acupoints');
  await openAcupoint(page, 'LI20');
  await app.pressButton(app.t('acupoints.detail.find'));
  await expect(page.getByTestId('tracked-camera')).toBeVisible();
  await expect(prompt).toBeHidden();
  await app.captureScreen('find-acupoint');
  await expect(prompt).toBeVisible();
  await app.captureScreen('find-acupoint-face-lost');
});

test('favorites', async ({ page, app }) => {
  await app.launchApp();
  await app.openTab('Favorites');
  await app.captureScreen('favorites-empty');
  await app.pressButton(app.t('acupoints.favorites.explore'));
  await addFavorites(page, app, ['ST6', 'BL2', 'EX-HN8', 'GB1']);
  await app.captureScreen('favorites-limit');
  await app.pressButton(app.t('acupoints.favorites.manage'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.captureScreen('favorites');
  await swipeLeft(page, getAcupointRow(page, 'BL2'));
  await app.captureScreen('favorites-swiped');
  await page.getByText(app.t('acupoints.favorites.swipeAction'), { exact: true }).nth(1).click();
  await app.captureScreen('favorites-undo');
});

test('favorites above the limit', async ({ page, app }) => {
  await app.launchApp({ userType: 'lifetime' });
  await app.openTab('Acupoints');
  await addFavorites(page, app, ['ST6', 'BL2', 'LI20', 'GV24']);
  await app.openTab('Favorites');
  await app.captureScreen('favorites-unlimited');
  await page.goto('/?userType=free');
  await app.openTab('Favorites');
  await expect(page.getByRole('alert')).toBeVisible();
  await app.captureScreen('favorites-above-limit');
});
