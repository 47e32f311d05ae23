import { type ReactNode, useEffect, useEffectEvent } from 'react';

import type { Camera, CameraPermission, CameraPreviewProps } from '@/services/camera';
import type { FaceTracker } from '@/services/faceTracker';

import { ReplayFace } from './ReplayFace';

interface FakeCameraOptions {
  permission?: CameraPermission;
  /** The preview shows no face while this tracker reports it lost. */
  faceTracker?: FaceTracker;
}

interface FakeCamera extends Camera {
  /** Changes the permission as the system settings do, without notifying the app. */
  setPermission: (permission: CameraPermission) => void;
  /** Sets the user's answer to the system prompt. The default is `granted`. */
  setPromptResult: (result: CameraPermission) => void;
  /** Makes each later preview report an error instead of its view tag. */
  setMountFailure: (shouldFail: boolean) => void;
  isPreviewMounted: () => boolean;
}

/** `openSettings` simulates a user who grants access there. */
export function createFakeCamera(options: FakeCameraOptions = {}): FakeCamera {
  let permission = options.permission ?? 'undetermined';
  let promptResult: CameraPermission = 'granted';
  let shouldMountFail = false;
  let lastViewTag = 0;
  let mountedPreviewCount = 0;

  function mountPreview({ onReady, onError }: CameraPreviewProps): () => void {
    mountedPreviewCount++;
    if (shouldMountFail) onError();
    else onReady(++lastViewTag);
    return () => {
      mountedPreviewCount--;
    };
  }

  function FakePreview(props: CameraPreviewProps): ReactNode {
    const handleMount = useEffectEvent(() => mountPreview(props));
    useEffect(() => handleMount(), []);

    return <ReplayFace faceTracker={options.faceTracker} />;
  }

  return {
    getPermission: () => Promise.resolve(permission),
    requestPermission: () => {
      if (permission === 'undetermined') permission = promptResult;
      return Promise.resolve(permission);
    },
    openSettings: () => {
      permission = 'granted';
      return Promise.resolve();
    },
    Preview: FakePreview,
    setPermission: (nextPermission) => {
      permission = nextPermission;
    },
    setPromptResult: (result) => {
      promptResult = result;
    },
    setMountFailure: (shouldFail) => {
      shouldMountFail = shouldFail;
    },
    isPreviewMounted: () => mountedPreviewCount > 0,
  };
}
