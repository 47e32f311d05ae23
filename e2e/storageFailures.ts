import type { Page } from '@playwright/test';

export function failStorageWrites(page: Page) {
  return page.evaluate(() => {
    Storage.prototype.setItem = Storage.prototype.removeItem = () => {
      throw new Error('Storage is full');
    };
  });
}
