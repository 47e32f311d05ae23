import { renderAsync } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import { App } from '@/App';
import type { SessionLog } from '@/domain/sessionLog';
import { writeSessionLogs } from '@/storage/sessionLogs';
import { type Settings, storedSettings } from '@/storage/settings';
import { createFakeBackupFiles } from '@dev/backupFiles.fake';
import { createFakeBilling } from '@dev/billing.fake';
import { createFakeCamera } from '@dev/camera.fake';
import { createFakeFaceTracker } from '@dev/faceTracker.fake';
import type { LaunchOptions } from '@dev/launchOptions';
import { createFakeReminders } from '@dev/reminders.fake';
import { createFakeSpeech } from '@dev/speech.fake';
import { installFakeAppState } from '@test/support/appState';
import { installFakeBackHandler } from '@test/support/backHandler';
import { advanceTime } from '@test/support/interactions';

import appConfig from '../app.json';

// A low frame rate shortens the tests that advance minutes of session time.
const TRACKER_FRAME_INTERVAL_MS = 500;

export interface RenderAppOptions extends Omit<LaunchOptions, 'logCount'> {
  deviceLanguage?: string;
  /** Merged into storage. The disclaimer is accepted unless this says otherwise. */
  settings?: Partial<Settings>;
  logs?: SessionLog[];
}

export function createFakeServices(options: LaunchOptions = {}) {
  return {
    billing: createFakeBilling({ userType: options.userType, mode: options.billingMode }),
    camera: createFakeCamera({ permission: options.cameraPermission }),
    faceTracker: createFakeFaceTracker({
      mode: options.trackerMode,
      frameIntervalMs: TRACKER_FRAME_INTERVAL_MS,
    }),
    speech: createFakeSpeech(),
    reminders: createFakeReminders(options.notificationPermission),
    backupFiles: createFakeBackupFiles(),
    appVersion: appConfig.expo.version,
  };
}

/** Renders the whole app on fake timers and returns its fakes. Storage is kept. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { deviceLanguage = 'en-US', settings, logs = [] } = options;
  jest.useFakeTimers({ now: Date.now() });
  installFakeAppState();
  installFakeBackHandler();
  (useLocales as jest.Mock).mockReturnValue([{ languageTag: deviceLanguage }]);
  await storedSettings.update((stored) => ({ ...stored, disclaimerAccepted: true, ...settings }));
  await writeSessionLogs(logs);

  const fakes = createFakeServices(options);
  await renderAsync(<App services={fakes} />);
  // The first flush completes the storage reads, and the second the first screen's effects.
  await advanceTime(0);
  await advanceTime(0);
  return fakes;
}
