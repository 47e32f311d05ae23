import type { Page } from '@playwright/test';

import type { AppDriver } from './fixtures';

/** Presses Choose a file on the Backup screen and picks a file that contains `text`. */
export async function chooseBackupFile(page: Page, app: AppDriver, text: string) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await app.pressButton(app.t('backup.import.action'));
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}
