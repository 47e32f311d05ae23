import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { chooseBackupFile } from '../backupDriver';
import { test } from '../fixtures';
import { failStorageWrites } from '../storageFailures';

const BACKUP_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');

test('profile without logs', async ({ app }) => {
  await app.launchApp();
  await app.openTab('Profile');
  await app.captureScreen('profile-empty');
  await app.pressButton(app.t('profile.history.seeAll'));
  await app.captureScreen('history-empty');
  await app.pressButton(app.t('backup.import.title'));
  await app.captureScreen('backup-empty');
});

test('profile and language', async ({ page, app }) => {
  await app.launchApp({ userType: 'subscriber', logCount: 30 });
  await app.openTab('Profile');
  await app.captureScreen('profile');
  await app.scrollToText(app.t('profile.about.version', { version: '' }));
  await app.captureScreen('profile-end');
  await app.pressButton(app.t('profile.settings.language'));
  await app.captureScreen('profile-language');
});

test('history and session log', async ({ page, app }) => {
  await app.launchApp({ logCount: 30 });
  await app.openTab('Profile');
  await app.pressButton(app.t('profile.history.seeAll'));
  await app.captureScreen('history');
  await app.pressButton(app.t('profile.history.previousMonth'));
  await app.pressButton(app.t('profile.sessionCount', { count: 1 }));
  await app.captureScreen('history-day');
  await app.pressButton(app.t('profile.history.showAll'));
  await page.mouse.wheel(0, 600);
  await app.captureScreen('history-list');
  await app.pressButton(new RegExp(`^${app.t('common.back')}$`));
  await app.pressButton(app.t('routines.scenarios.jaw.title'));
  await app.captureScreen('session-log');
  await page.getByRole('textbox').fill('🌿');
  await app.captureScreen('session-log-end');
  await app.pressButton(new RegExp(`^${app.t('common.back')}$`));
  await app.captureScreen('session-log-discard');
  await app.pressButton(app.t('feedback.discard.cancel'));
  await app.pressButton(app.t('profile.log.delete'));
  await app.captureScreen('session-log-delete');
  await failStorageWrites(page);
  await app.pressButton(app.t('profile.log.deleteConfirm'));
  await app.captureScreen('session-log-delete-failed');
});

test('reminder', async ({ page, app }) => {
  await app.launchApp();
  await app.openTab('Profile');
  await app.pressButton(app.t('reminder.title'));
  await app.captureScreen('reminder-off');
  await page.getByRole('switch', { name: app.t('reminder.toggle') }).click();
  await app.captureScreen('reminder-on');
  await page.getByRole('radio').last().scrollIntoViewIfNeeded();
  await app.captureScreen('reminder-end');
});

test('reminder without permission', async ({ page, app }) => {
  await app.launchApp({ notificationPermission: 'denied' });
  await app.openTab('Profile');
  await app.pressButton(app.t('reminder.title'));
  await page.getByRole('switch', { name: app.t('reminder.toggle') }).click();
  await app.captureScreen('reminder-denied');
});

test.describe('backup', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp({ logCount: 30 });
    await app.openTab('Profile');
    await app.pressButton(app.t('backup.title'));
  });

  test('import', async ({ page, app }) => {
    await app.captureScreen('backup');
    await app.scrollToText(app.t('backup.purchasesNote'));
    await app.captureScreen('backup-end');
    await chooseBackupFile(page, app, BACKUP_TEXT);
    await expect(page.getByText(app.t('backup.preview.title'))).toBeVisible();
    await app.captureScreen('backup-review');
    await app.pressButton(app.t('backup.import.confirm'));
    await app.captureScreen('backup-imported');
    await app.pressButton(app.t('common.done'));
    await app.pressButton(app.t('backup.title'));
    await chooseBackupFile(page, app, BACKUP_TEXT);
    await app.captureScreen('backup-nothing-new');
  });

  test('failures', async ({ page, app }) => {
    await chooseBackupFile(page, app, BACKUP_TEXT.slice(0, 400));
    await app.captureScreen('backup-rejected');
    await chooseBackupFile(page, app, BACKUP_TEXT);
    await expect(page.getByText(app.t('backup.preview.title'))).toBeVisible();
    await failStorageWrites(page);
    await app.pressButton(app.t('backup.import.confirm'));
    await app.captureScreen('backup-import-failed');
  });
});
