import type { ComponentType } from 'react';

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface CameraPreviewProps {
  /** Receives the native tag of the preview. Android repeats it whenever the camera reopens. */
  onReady: (viewTag: number) => void;
  onError: () => void;
}

export interface Camera {
  getPermission: () => Promise<CameraPermission>;
  /** Shows the system prompt, or resolves with `denied` when the system no longer offers it. */
  requestPermission: () => Promise<CameraPermission>;
  /** Opens the app's page in the system settings. */
  openSettings: () => Promise<void>;
  /** The mirrored front camera, aspect-filling its parent. Mount it only with permission. */
  Preview: ComponentType<CameraPreviewProps>;
}
