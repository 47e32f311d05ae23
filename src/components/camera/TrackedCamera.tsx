import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import { colors } from '@/config/theme';
import { useServices } from '@/context/ServicesContext';
import type { FacePath } from '@/face/facePath';
import { useAppState } from '@/hooks/useAppState';
import type { TrackingStatus } from '@/hooks/useFaceTracking';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { CameraError } from './CameraError';
import { LiveCamera } from './LiveCamera';

interface TrackedCameraProps {
  /** Null hides the overlay. */
  path: FacePath | null;
  /** Runs from 0 to 1 over one rep. */
  repProgress: DerivedValue<number>;
  onStatusChange: (status: TrackingStatus) => void;
}

/**
 * Fills its parent with the front camera and draws `path` on the user's face. The camera runs only
 * while the screen is focused and the app is in the foreground.
 */
export function TrackedCamera({
  path,
  repProgress,
  onStatusChange,
}: TrackedCameraProps): ReactNode {
  const { faceTracker } = useServices();
  const windowSize = useWindowDimensions();
  const { size, onLayout } = useLayoutSize();
  const [hasFailed, setHasFailed] = useState(false);
  const isFocused = useIsFocused();
  const isActive = useAppState() !== 'background' && isFocused;
  const lastStatusRef = useRef<TrackingStatus>(null);

  function updateStatus(status: TrackingStatus): void {
    if (status === lastStatusRef.current) return;
    lastStatusRef.current = status;
    onStatusChange(status);
  }
  const reportStatus = useEffectEvent(updateStatus);

  // Runs whenever LiveCamera mounts or unmounts.
  useEffect(() => {
    reportStatus(hasFailed ? 'failed' : 'searching');
  }, [hasFailed, isActive]);
  // The learned face shape persists across camera restarts, and is reset on unmount.
  useEffect(() => () => faceTracker.reset(), [faceTracker]);

  return (
    <View
      testID="tracked-camera"
      onLayout={onLayout}
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      {hasFailed && <CameraError onRetry={() => setHasFailed(false)} />}
      {!hasFailed && isActive && (
        <LiveCamera
          path={path}
          repProgress={repProgress}
          viewSize={size ?? windowSize}
          onStatusChange={updateStatus}
          onError={() => setHasFailed(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: colors.backgroundEnd, overflow: 'hidden' },
});
