import { expect } from '@playwright/test';

import { getAcupoint } from '@/content/acupoints';
import { MAP_CROP } from '@/domain/acupointMarkers';
import { getDiagramFrame } from '@/face/diagram';

import {
  addFavorites,
  getAcupointRow,
  getBoundingBox,
  openAcupoint,
  swipeLeft,
} from './acupointDriver';
import { test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchApp();
  await app.openTab('Acupoints');
});

test('searches during and after IME composition', async ({ page, app }) => {
  const client = await page.context().newCDPSession(page);
  const searchField = page.getByRole('searchbox');
  await searchField.click();

  for (const text of ['げ', 'げい', 'げいｋ']) {
    await client.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await expect(getAcupointRow(page, 'LI20')).toBeInViewport();

  await client.send('Input.insertText', { text: '迎香' });
  await expect(searchField).toHaveValue('迎香');
  await expect(page.getByText('2 results')).toBeVisible();

  await app.pressButton('Clear search');
  await expect(searchField).toHaveValue('');
  await expect(getAcupointRow(page, 'CV24')).toBeInViewport();
});

test('keeps the map diagram and its cards in sync', async ({ page }) => {
  await page.getByRole('radio', { name: 'Map' }).click();
  const diagram = page.getByRole('img', { name: 'Face diagram' });
  await page.getByTestId('map-cards').hover();
  await page.mouse.wheel(10_000, 0);
  await expect(diagram).toHaveAccessibleName(/Duiduan/);

  const frame = getDiagramFrame(MAP_CROP, await getBoundingBox(diagram));
  const { diagramX, diagramY } = getAcupoint('GB14');
  await diagram.click({
    position: { x: frame.x + diagramX * frame.width, y: frame.y + diagramY * frame.height - 15 },
  });

  await expect(diagram).toHaveAccessibleName(/Yangbai/);
  await expect(page.getByRole('button', { name: '7. Yangbai' })).toBeInViewport({ ratio: 1 });
});

test('moves the marker of a free point with the face', async ({ page, app }) => {
  await openAcupoint(page, 'EX-HN3');
  await app.pressButton('Find it on my face');
  await app.pressButton('Allow camera');

  const marker = page.getByTestId('tracked-camera').getByTestId('overlay-startDot');
  await expect(marker).toHaveAttribute('d', /^M[1-9]/);
  await expect(marker).not.toHaveAttribute('d', String(await marker.getAttribute('d')));
});

test('removes a favorite by swipe, and keeps it across a reload after Undo', async ({
  page,
  app,
}) => {
  const row = getAcupointRow(page, 'LI20');
  await addFavorites(page, app, ['LI20']);
  await app.openTab('Favorites');
  await swipeLeft(page, row);
  await page.getByText('Remove', { exact: true }).click();
  await expect(row).toBeHidden();

  await app.pressButton('Undo');
  await expect(row).toBeVisible();
  await page.reload();
  await app.openTab('Favorites');

  await expect(row).toBeVisible();
});
