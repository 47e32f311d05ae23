import type { Page } from '@playwright/test';

import { test } from '../fixtures';

function scrollToText(page: Page, text: string) {
  return page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('routines without a log', async ({ page, app }) => {
  await app.launchApp();
  await app.captureScreen('routines');
  await scrollToText(page, app.t('routines.scenarios.evening.description'));
  await app.captureScreen('routines-end');
});

test('routines with a log', async ({ app }) => {
  await app.launchApp({ userType: 'subscriber', logCount: 3 });
  await app.captureScreen('routines-last-session');
  await app.pressButton(app.t('routines.scenarios.evening.title'));
  await app.captureScreen('scenario-full-face');
});

test('scenario detail', async ({ page, app }) => {
  await app.launchApp();
  await app.pressButton(app.t('routines.scenarios.cheeks.title'));
  await app.captureScreen('scenario-hands');
  await page.getByRole('radio', { name: app.t('routines.methods.tool') }).click();
  await app.captureScreen('scenario-tool');
  await scrollToText(page, app.t('routines.toolGuide.notch.body'));
  await app.captureScreen('scenario-tool-guide');
  await app.pressButton(app.t('steps.tool.lowerCheek.leftTitle'));
  await scrollToText(page, app.t('steps.tool.lowerCheek.instruction'));
  await app.captureScreen('scenario-stroke-step');
  await app.pressButton(app.t('steps.press.SI18.title'));
  await scrollToText(page, app.t('routines.aboutAcupoint'));
  await app.captureScreen('scenario-press-step');
});

test('safety', async ({ page, app }) => {
  await app.launchApp();
  await app.pressButton(app.t('routines.scenarios.brows.title'));
  await app.pressButton(app.t('safety.title'));
  await app.captureScreen('safety');
  await scrollToText(page, app.t('safety.urgent.advice'));
  await app.captureScreen('safety-end');
});
