import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { createExpoCamera } from '@/services/expoCamera';
import { createExpoSpeech } from '@/services/expoSpeech';
import { createNativeFaceTracker } from '@/services/nativeFaceTracker';
import type { Services } from '@/services/services';
import { createStoreBilling } from '@/services/storeBilling';
import { faceTrackerModule } from '@modules/face-tracker';
import { storeBillingModule } from '@modules/store-billing';

const services: Services = {
  billing: createStoreBilling(storeBillingModule),
  camera: createExpoCamera(),
  faceTracker: createNativeFaceTracker(faceTrackerModule, Platform.OS),
  speech: createExpoSpeech(),
};

registerRootComponent(() => createElement(App, { services }));
