import { fireEvent, render, screen } from '@testing-library/react-native';
import { PermissionStatus } from 'expo';
import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { Linking } from 'react-native';

import { createExpoCamera } from './expoCamera';

const camera = createExpoCamera();

it.each([
  ['getPermission', 'getCameraPermissionsAsync'],
  ['requestPermission', 'requestCameraPermissionsAsync'],
] as const)('%s returns the status of %s', async (methodName, expoMethodName) => {
  jest.spyOn(ExpoCamera, expoMethodName).mockResolvedValueOnce({
    status: PermissionStatus.DENIED,
    granted: false,
    canAskAgain: false,
    expires: 'never',
  });

  expect(await camera[methodName]()).toBe('denied');
});

it("opens the app's page in the system settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings');

  await camera.openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

describe('Preview', () => {
  it('reports the view tag when the camera is ready', () => {
    const onReady = jest.fn();
    const reactNative = jest.requireActual<{ findNodeHandle: () => number }>('react-native');
    jest.spyOn(reactNative, 'findNodeHandle').mockReturnValue(42);
    render(<camera.Preview onReady={onReady} onError={jest.fn()} />);

    fireEvent(screen.UNSAFE_getByType(CameraView), 'cameraReady');

    expect(onReady).toHaveBeenCalledWith(42);
  });

  it('reports a mount error', () => {
    const onError = jest.fn();
    render(<camera.Preview onReady={jest.fn()} onError={onError} />);

    fireEvent(screen.UNSAFE_getByType(CameraView), 'mountError');

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
