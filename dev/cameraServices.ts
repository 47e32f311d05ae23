import { Platform } from 'react-native';

import { createExpoCamera } from '@/services/expoCamera';
import { createNativeFaceTracker } from '@/services/nativeFaceTracker';
import type { Services } from '@/services/services';
import { faceTrackerModule } from '@modules/face-tracker';

import { createFakeCamera } from './camera.fake';
import { createFakeFaceTracker } from './faceTracker.fake';
import type { LaunchOptions } from './launchOptions';

/** Returns the real camera and tracker where supported, unless either launch option is set. */
export function createCameraServices({
  trackerMode,
  cameraPermission,
}: LaunchOptions): Pick<Services, 'camera' | 'faceTracker'> {
  const nativeFaceTracker = createNativeFaceTracker(faceTrackerModule, Platform.OS);
  if (!trackerMode && !cameraPermission && nativeFaceTracker.supported()) {
    return { camera: createExpoCamera(), faceTracker: nativeFaceTracker };
  }
  const faceTracker = createFakeFaceTracker({ mode: trackerMode });
  return { camera: createFakeCamera({ permission: cameraPermission, faceTracker }), faceTracker };
}
