import type { PlatformOSType } from 'react-native';

import { ML_KIT_LAYOUT, VISION_LAYOUT } from '@/face/detectorLayouts';
import { selectKeypoints } from '@/face/keypointSelection';
import type { FaceTrackerModule } from '@modules/face-tracker';

import type { FaceTracker } from './faceTracker';
import { createKeypointFaceTracker } from './keypointFaceTracker';

/** Tracks with Apple Vision on iOS and ML Kit on Android. Unsupported without `nativeModule`. */
export function createNativeFaceTracker(
  nativeModule: FaceTrackerModule | null,
  platform: PlatformOSType,
): FaceTracker {
  const layout = platform === 'ios' ? VISION_LAYOUT : ML_KIT_LAYOUT;

  return createKeypointFaceTracker({
    isSupported: () => nativeModule?.isTrackingSupported() ?? false,
    start: async ({ viewTag }) => {
      if (!nativeModule) throw new Error('Native module FaceTracker is not linked');
      await nativeModule.startTracking(viewTag);
    },
    stop: async () => {
      await nativeModule?.stopTracking();
    },
    onDetection: (listener) => {
      const subscription = nativeModule?.addListener('onFaceTrackerFrame', (frame) => {
        const keypoints = selectKeypoints(frame.regions, layout);
        if (!keypoints) return;
        const imageSize = { width: frame.imageWidth, height: frame.imageHeight };
        listener({ timestampMs: frame.timestampMs, keypoints, imageSize });
      });
      return () => subscription?.remove();
    },
  });
}
