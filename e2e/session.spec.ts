import { expect } from '@playwright/test';

import { getRoutineSteps } from '@/content/routines';

import { test } from './fixtures';
import { fastForwardPhase, openToolSession, waitForTimerStart } from './sessionDriver';

test('a subscriber runs a tool routine from the home screen to the saved log', async ({
  page,
  app,
}) => {
  await openToolSession(page, app, 'cheeks');

  for (const cardTitle of ['Pick up your gua sha tool', 'Put down your tool']) {
    await waitForTimerStart(page);
    await fastForwardPhase(page);
    await page.getByRole('heading', { name: cardTitle }).click();
  }
  await waitForTimerStart(page);
  await fastForwardPhase(page);

  await expect(page.getByText('Session complete')).toBeVisible();
  await expect(page.getByText('9 / 9')).toBeVisible();
  await page.getByRole('radio', { name: 'Relaxed', exact: true }).click();
  await app.pressButton('Save');
  await expect(page.getByText('Last session:')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Last session:')).toBeVisible();
});

test('the overlay follows the moving face', async ({ page, app }) => {
  await openToolSession(page, app, 'cheeks');
  await waitForTimerStart(page);
  // The band's position depends on the landmarks alone, not on the rep's progress.
  const band = page.getByTestId('tracked-camera').getByTestId('overlay-band');
  const getBandX = () => band.evaluate((element) => element.getBoundingClientRect().x);
  const initialX = await getBandX();

  await expect.poll(async () => Math.abs((await getBandX()) - initialX)).toBeGreaterThan(5);
});

test('Reduce Motion stops the pulse and keeps the pacing arc moving', async ({ page, app }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openToolSession(page, app, 'cheeks');
  await waitForTimerStart(page);
  await page.clock.fastForward(6500);
  await expect(page.getByText(/^Rep \d/)).toBeVisible();
  const arc = page.getByTestId('step-panel').locator('circle').last();
  const initialOffset = await arc.getAttribute('stroke-dashoffset');

  await expect(arc).not.toHaveAttribute('stroke-dashoffset', String(initialOffset));
  await expect(page.getByTestId('pacing-pulse')).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
});

test('the step panel has the same height in every step', async ({ page, app }) => {
  await openToolSession(page, app, 'cheeks');
  const panel = page.getByTestId('step-panel');
  const heights = new Set<number>();
  let currentTool = 'hands';

  for (const step of getRoutineSteps('cheeks', 'tool')) {
    if (step.toolRequired !== currentTool) await app.pressButton('Continue');
    currentTool = step.toolRequired;
    await expect(panel.getByRole('heading')).toHaveText(app.t(step.titleKey));
    heights.add(await panel.evaluate((element) => element.clientHeight));
    await app.pressButton('Skip step');
  }

  expect(heights.size).toBe(1);
});
