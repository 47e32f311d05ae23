import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { type ReactNode, useRef } from 'react';
import { findNodeHandle, Linking, StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from './camera';

function FrontCameraPreview({ onReady, onError }: CameraPreviewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);

  function reportViewTag(): void {
    const viewTag = findNodeHandle(cameraRef.current);
    if (viewTag === null) onError();
    else onReady(viewTag);
  }

  // The camera props are constant: a change rebinds the camera and resets the tracker's output.
  return (
    <CameraView
      ref={cameraRef}
      facing="front"
      style={StyleSheet.absoluteFill}
      onCameraReady={reportViewTag}
      onMountError={onError}
    />
  );
}

export function createExpoCamera(): Camera {
  return {
    getPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).status,
    requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
    openSettings: () => Linking.openSettings(),
    Preview: FrontCameraPreview,
  };
}
