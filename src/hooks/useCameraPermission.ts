import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { CameraPermission } from '@/services/camera';

import { useAppState } from './useAppState';

interface CameraPermissionState {
  /** Undefined until the first read completes. */
  permission: CameraPermission | undefined;
  hasRequestFailed: boolean;
  /** Shows the system prompt, or opens the system settings after a denial. */
  requestAccess: () => void;
}

export function useCameraPermission(): CameraPermissionState {
  const { camera } = useServices();
  const appState = useAppState();
  const { data: permission, refetch } = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: () => camera.getPermission(),
    gcTime: 0,
  });
  const { mutate, isError } = useMutation({
    mutationFn: async () => {
      // Android reports "Ask every time" as denied, so a request always precedes the settings.
      const result = await camera.requestPermission();
      if (permission === 'denied' && result !== 'granted') await camera.openSettings();
      else await refetch();
    },
  });

  // The system sends no event when the permission changes in its settings.
  useEffect(() => {
    if (appState === 'active') void refetch();
  }, [appState, refetch]);

  return { permission, hasRequestFailed: isError, requestAccess: () => mutate() };
}
