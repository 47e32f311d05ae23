import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

import { DEVICES } from './e2e/devices';

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8081';
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const BROWSER_LOCALES = { en: 'en-US', zh: 'zh-CN', ja: 'ja-JP' };

const screenshotProjects = Object.entries(BROWSER_LOCALES).flatMap(([language, locale]) =>
  Object.values(DEVICES).map(({ viewport }) => ({
    name: `screenshots-${language}-${viewport.width}`,
    testMatch: '*.screenshots.ts',
    use: { locale, viewport },
  })),
);

export default defineConfig({
  testDir: 'e2e',
  reporter: 'list',
  // The first page load waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    locale: BROWSER_LOCALES.en,
    viewport: DEVICES.standard.viewport,
    actionTimeout: 30_000,
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
      args: ['--disable-background-networking', '--disable-component-update'],
    },
  },
  projects: [{ name: 'e2e', testMatch: '*.spec.ts' }, ...screenshotProjects],
  webServer: [
    {
      command: 'npm run dev:server',
      url: 'http://localhost:3000/health',
      reuseExistingServer: true,
      timeout: 180_000,
    },
    {
      command: `npm run dev:app -- --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
      reuseExistingServer: true,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    },
  ],
});
