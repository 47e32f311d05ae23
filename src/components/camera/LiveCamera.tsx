import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useState } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import { PathOverlay } from '@/components/face/PathOverlay';
import { useServices } from '@/context/ServicesContext';
import type { FacePath } from '@/face/facePath';
import type { Size } from '@/face/point';
import { type TrackingStatus, useFaceTracking } from '@/hooks/useFaceTracking';
import { useTrackedAnchors } from '@/hooks/useTrackedAnchors';

interface LiveCameraProps {
  path: FacePath | null;
  repProgress: DerivedValue<number>;
  viewSize: Size;
  onStatusChange: (status: TrackingStatus) => void;
  onError: () => void;
}

/** Holds the camera, the tracker and the wake lock for as long as it is mounted. */
export function LiveCamera({
  path,
  repProgress,
  viewSize,
  onStatusChange,
  onError,
}: LiveCameraProps): ReactNode {
  const { camera } = useServices();
  const [viewTag, setViewTag] = useState<number | null>(null);
  const anchors = useTrackedAnchors(path);
  useFaceTracking({ viewTag, viewSize, onStatusChange, onError });
  // Deactivation rejects on Android when the activity is already destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // The overlay stays mounted: Android may not draw a view added later above the preview surface.
  return (
    <>
      <camera.Preview onReady={setViewTag} onError={onError} />
      <PathOverlay
        motionType={path?.motionType ?? 'stroke'}
        anchors={anchors}
        repProgress={repProgress}
      />
    </>
  );
}
