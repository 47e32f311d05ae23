import { test as baseTest, expect, type Page } from '@playwright/test';

import { resolveLocale } from '@/domain/locale';
import { createTranslator, type Translate } from '@/i18n/translator';
import type { LaunchOptions } from '@dev/launchOptions';

import { DEVICES } from './devices';

export const VERIFY_PATH = '/v1/entitlements/verify';

const TRANSITION_DURATION_MS = 500;
/** Hides Expo's Fast Refresh badge and error overlay. */
const SCREENSHOT_STYLE =
  '.__expo_fast_refresh, #error-overlay, #error-toast { display: none !important; }';

export interface AppDriver {
  /** Translates into the language of the running project. */
  t: Translate;
  /** Launches a fresh install and accepts the disclaimer. */
  launchApp: (options?: LaunchOptions) => Promise<void>;
  /** Presses the topmost control whose accessible name contains `name`. */
  pressButton: (name: string | RegExp) => Promise<void>;
  openTab: (tab: 'Routines' | 'Acupoints' | 'Favorites' | 'Profile') => Promise<void>;
  /** Centers the last element that contains `text` in its scroll view. */
  scrollToText: (text: string) => Promise<void>;
  /** Writes screenshots/<language>-<width>/<name>.png. */
  captureScreen: (name: string) => Promise<void>;
  /** Removes and returns the errors logged so far, for a test that causes them. */
  takeErrorMessages: () => string[];
}

async function emulateSafeArea(page: Page) {
  const device = Object.values(DEVICES).find(
    ({ viewport }) => viewport.width === page.viewportSize()?.width,
  );
  const client = await page.context().newCDPSession(page);
  await client.send('Emulation.setSafeAreaInsetsOverride', {
    insets: device?.safeAreaInsets ?? {},
  });
}

/** A test that uses `app` fails on any console error or uncaught exception. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, locale, viewport }, runTest) => {
    const language = resolveLocale(locale ?? 'en');
    const { t } = createTranslator(language);
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      // Chromium itself logs each failed request, and the app must work without the server.
      if (message.location().url.endsWith(VERIFY_PATH)) return;
      if (message.type() === 'error') errorMessages.push(message.text());
    });
    await emulateSafeArea(page);

    const pressButton = (name: string | RegExp) =>
      page.getByRole('button', { name }).last().click();

    await runTest({
      t,
      pressButton,
      launchApp: async (options = {}) => {
        const parameters = Object.entries(options).map(([name, value]) => [name, String(value)]);
        await page.goto(`/?${new URLSearchParams(parameters).toString()}`);
        await pressButton(t('common.welcome.accept'));
      },
      openTab: (tab) => page.getByRole('tab', { name: t(`common.tabs.${tab}`) }).click(),
      scrollToText: (text) =>
        page
          .getByText(text)
          .last()
          .evaluate((element) => element.scrollIntoView({ block: 'center' })),
      takeErrorMessages: () => errorMessages.splice(0),
      captureScreen: async (name) => {
        await page.waitForTimeout(TRANSITION_DURATION_MS);
        await page.screenshot({
          path: `screenshots/${language}-${String(viewport?.width)}/${name}.png`,
          style: SCREENSHOT_STYLE,
        });
      },
    });

    expect(errorMessages).toEqual([]);
  },
});
