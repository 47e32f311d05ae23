import AsyncStorage from '@react-native-async-storage/async-storage';

import { createExpoSpeech } from '@/services/expoSpeech';
import type { Services } from '@/services/services';

import { createFakeBilling } from './billing.fake';
import { createCameraServices } from './cameraServices';
import type { LaunchOptions } from './launchOptions';

export function createDevServices(options: LaunchOptions): Services {
  return {
    billing: createFakeBilling({
      userType: options.userType,
      mode: options.billingMode,
      storage: AsyncStorage,
    }),
    ...createCameraServices(options),
    speech: createExpoSpeech(),
  };
}
