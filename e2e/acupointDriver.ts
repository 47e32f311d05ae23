import type { Locator, Page } from '@playwright/test';

import type { AcupointId } from '@/content/acupointIds';

import type { AppDriver } from './fixtures';

const SWIPE_DISTANCE = 130;

/** Searches Explore for each point and presses its heart. */
export async function addFavorites(page: Page, app: AppDriver, acupointIds: AcupointId[]) {
  for (const acupointId of acupointIds) {
    const name = app.t(`acupointTexts.${acupointId}.name`);
    await page.getByRole('searchbox').fill(acupointId);
    await app.pressButton(app.t('acupoints.favorites.add', { name }));
  }
}

export async function openAcupoint(page: Page, acupointId: AcupointId) {
  await page.getByRole('searchbox').fill(acupointId);
  await getAcupointRow(page, acupointId).click();
}

export function getAcupointRow(page: Page, acupointId: AcupointId) {
  return page.getByRole('button', { name: `, ${acupointId}, ` });
}

export async function getBoundingBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error('Expected the locator to match a visible element');
  return box;
}

export async function swipeLeft(page: Page, row: Locator) {
  const { x, y, width, height } = await getBoundingBox(row);
  await page.mouse.move(x + width * 0.9, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.9 - SWIPE_DISTANCE, y + height / 2, { steps: 10 });
  await page.mouse.up();
}
