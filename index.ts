import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createApiClient } from '@/api/apiClient';
import { App } from '@/App';
import { createExpoBackupFiles } from '@/services/expoBackupFiles';
import { createExpoCamera } from '@/services/expoCamera';
import { createExpoReminders } from '@/services/expoReminders';
import { createExpoSpeech } from '@/services/expoSpeech';
import { createNativeFaceTracker } from '@/services/nativeFaceTracker';
import type { Services } from '@/services/services';
import { createStoreBilling } from '@/services/storeBilling';
import { createVerifiedBilling } from '@/services/verifiedBilling';
import { faceTrackerModule } from '@modules/face-tracker';
import { storeBillingModule } from '@modules/store-billing';

import appConfig from './app.json';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const storeBilling = createStoreBilling(storeBillingModule);

const services: Services = {
  billing: apiUrl ? createVerifiedBilling(storeBilling, createApiClient(apiUrl)) : storeBilling,
  camera: createExpoCamera(),
  faceTracker: createNativeFaceTracker(faceTrackerModule, Platform.OS),
  speech: createExpoSpeech(),
  reminders: createExpoReminders(),
  backupFiles: createExpoBackupFiles(),
  appVersion: appConfig.expo.version,
};

registerRootComponent(() => createElement(App, { services }));
