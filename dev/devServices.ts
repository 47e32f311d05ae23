import { Platform } from 'react-native';

import { createExpoBackupFiles } from '@/services/expoBackupFiles';
import { createExpoReminders } from '@/services/expoReminders';
import { createExpoSpeech } from '@/services/expoSpeech';
import type { Services } from '@/services/services';

import { createBrowserBackupFiles } from './browserBackupFiles';
import { createFakeReminders } from './reminders.fake';
import appConfig from '../app.json';
import { createCameraServices } from './cameraServices';
import { createDevBilling } from './devBilling';
import type { LaunchOptions } from './launchOptions';

export function createDevServices(options: LaunchOptions): Services {
  const isBrowser = Platform.OS === 'web';

  return {
    billing: createDevBilling(options),
    ...createCameraServices(options),
    speech: createExpoSpeech(),
    reminders:
      isBrowser || options.notificationPermission
        ? createFakeReminders(options.notificationPermission)
        : createExpoReminders(),
    backupFiles: isBrowser ? createBrowserBackupFiles() : createExpoBackupFiles(),
    appVersion: appConfig.expo.version,
  };
}
