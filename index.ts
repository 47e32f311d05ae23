import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { createExpoBackupFiles } from '@/services/expoBackupFiles';
import { createExpoCamera } from '@/services/expoCamera';
import { createExpoReminders } from '@/services/expoReminders';
import { createExpoSpeech } from '@/services/expoSpeech';
import { createNativeFaceTracker } from '@/services/nativeFaceTracker';
import type { Services } from '@/services/services';
import { createStoreBilling } from '@/services/storeBilling';
import { faceTrackerModule } from '@modules/face-tracker';
import { storeBillingModule } from '@modules/store-billing';

import appConfig from './app.json';

const services: Services = {
  billing: createStoreBilling(storeBillingModule),
  camera: createExpoCamera(),
  faceTracker: createNativeFaceTracker(faceTrackerModule, Platform.OS),
  speech: createExpoSpeech(),
  reminders: createExpoReminders(),
  backupFiles: createExpoBackupFiles(),
  appVersion: appConfig.expo.version,
};

registerRootComponent(() => createElement(App, { services }));
