import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createApiClient } from '@/api/apiClient';
import { createExpoBackupFiles } from '@/services/expoBackupFiles';
import { createExpoReminders } from '@/services/expoReminders';
import { createExpoSpeech } from '@/services/expoSpeech';
import type { Services } from '@/services/services';
import { createVerifiedBilling } from '@/services/verifiedBilling';

import { createBrowserBackupFiles } from './browserBackupFiles';
import { createFakeReminders } from './reminders.fake';
import appConfig from '../app.json';
import { createFakeBilling } from './billing.fake';
import { createCameraServices } from './cameraServices';
import type { LaunchOptions } from './launchOptions';
import { getServerUrl } from './serverUrl';

export function createDevServices(options: LaunchOptions): Services {
  const isBrowser = Platform.OS === 'web';
  const storeBilling = createFakeBilling({
    userType: options.userType,
    mode: options.billingMode,
    storage: AsyncStorage,
    omitsExpiry: true,
  });

  return {
    billing: createVerifiedBilling(storeBilling, createApiClient(getServerUrl())),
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
