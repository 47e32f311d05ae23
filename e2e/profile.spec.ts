import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { chooseBackupFile } from './backupDriver';
import { test } from './fixtures';

const NOTE = '😌 很放松\nすっきり <b>%{name}</b>';

test('an edited history moves to a fresh install through a backup file', async ({ page, app }) => {
  await app.launchApp({ logCount: 30 });
  await app.openTab('Profile');
  await app.pressButton('Jaw Unwind');
  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
  await app.pressButton('Save');
  await app.pressButton('Backup');
  const downloadPromise = page.waitForEvent('download');
  await app.pressButton('Export backup');
  const backupText = await readFile(await (await downloadPromise).path(), 'utf8');

  await page.evaluate(() => localStorage.clear());
  await app.launchApp();
  await app.openTab('Profile');
  await app.pressButton('Backup');
  await chooseBackupFile(page, app, `\uFEFF${backupText.replaceAll('\n', '\r\n')}`);
  await app.pressButton(/^Import$/);
  await expect(page.getByText('Added 30 sessions.')).toBeVisible();

  await app.pressButton('Done');
  await app.pressButton('Jaw Unwind');
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue(NOTE);
});

test('a log is cleared and deleted, and the home banner follows', async ({ page, app }) => {
  await app.launchApp({ logCount: 1 });
  await app.openTab('Profile');
  await app.pressButton('See all');
  await app.pressButton('Jaw Unwind');
  await app.pressButton('Clear');
  await expect(page.getByRole('textbox', { name: 'Note' })).toBeEmpty();

  await app.pressButton('Delete session');
  await app.pressButton(/^Delete$/);
  await app.pressButton('Browse routines');

  await expect(page.getByText('No sessions yet')).toBeVisible();
});

test('the reminder and the language survive a restart', async ({ page, app }) => {
  await app.launchApp({ notificationPermission: 'granted' });
  await app.openTab('Profile');
  await app.pressButton('Daily reminder');
  await page.getByRole('switch', { name: 'Remind me every day' }).click();
  await page.getByRole('radio', { name: 'Evening' }).click();
  await app.pressButton(/^Back$/);
  await app.pressButton('Language');
  await page.getByRole('radio', { name: '日本語' }).click();

  await page.reload();
  await page.getByRole('tab', { name: 'マイページ' }).click();

  await expect(page.getByRole('button', { name: 'リマインダー' })).toContainText('18:30');
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  for (const { midnight, hourCount, dateLabel } of [
    { midnight: '2027-03-14T00:00:00-05:00', hourCount: 23, dateLabel: 'Sunday, March 14' },
    { midnight: '2027-11-07T00:00:00-04:00', hourCount: 25, dateLabel: 'Sunday, November 7' },
  ]) {
    test(`today changes at the end of a ${hourCount}-hour day`, async ({ page, app }) => {
      await page.clock.install({ time: midnight });
      await app.launchApp({ logCount: 1 });
      await app.openTab('Profile');

      await page.clock.fastForward(`${hourCount - 1}:50:00`);
      await expect(page.getByLabel(dateLabel)).toBeHidden();
      await page.clock.fastForward('10:00');

      await expect(page.getByLabel(dateLabel)).toBeVisible();
      await expect(page.getByLabel('Week streak: 1')).toBeVisible();
    });
  }
});
