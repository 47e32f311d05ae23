import { test } from '../fixtures';

test('routines without a log', async ({ app }) => {
  await app.launchApp();
  await app.captureScreen('routines');
  await app.scrollToText(app.t('routines.scenarios.evening.description'));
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
  await app.scrollToText(app.t('routines.toolGuide.notch.body'));
  await app.captureScreen('scenario-tool-guide');
  await app.pressButton(app.t('steps.tool.lowerCheek.leftTitle'));
  await app.scrollToText(app.t('steps.tool.lowerCheek.instruction'));
  await app.captureScreen('scenario-stroke-step');
  await app.pressButton(app.t('steps.press.SI18.title'));
  await app.scrollToText(app.t('routines.aboutAcupoint'));
  await app.captureScreen('scenario-press-step');
});

test('safety', async ({ app }) => {
  await app.launchApp();
  await app.pressButton(app.t('routines.scenarios.brows.title'));
  await app.pressButton(app.t('safety.title'));
  await app.captureScreen('safety');
  await app.scrollToText(app.t('safety.urgent.advice'));
  await app.captureScreen('safety-end');
});
