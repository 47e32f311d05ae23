import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { View } from 'react-native';
import { makeMutable } from 'react-native-reanimated';

import { getFacePath } from '@/content/facePaths';
import { LocaleProvider } from '@/context/LocaleProvider';
import { ServicesContext } from '@/context/ServicesContext';
import { FACE_LOST_TIMEOUT_MS } from '@/services/faceTracker';
import { createFakeServices } from '@test/renderApp';
import { installFakeAppState, returnFromBackground, setAppState } from '@test/support/appState';
import { advanceTime, pressButton } from '@test/support/interactions';
import { installFakeWakeLock, isWakeLockHeld } from '@test/support/wakeLock';

import { TrackedCamera } from './TrackedCamera';

jest.mock('expo-keep-awake');

type ParamList = { Camera: undefined; Other: undefined };

const Stack = createNativeStackNavigator<ParamList>();
const navigationRef = createNavigationContainerRef<ParamList>();
const onStatusChange = jest.fn();
const onRender = jest.fn();

let services: ReturnType<typeof createFakeServices>;

async function renderCamera() {
  const repProgress = makeMutable(0);
  await renderAsync(
    <ServicesContext value={services}>
      <LocaleProvider selectedLocale="en">
        <NavigationContainer ref={navigationRef}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Camera">
              {() => (
                <Profiler id="TrackedCamera" onRender={onRender}>
                  <TrackedCamera
                    path={getFacePath('cheekbone')}
                    repProgress={repProgress}
                    onStatusChange={onStatusChange}
                  />
                </Profiler>
              )}
            </Stack.Screen>
            <Stack.Screen name="Other" component={View} />
          </Stack.Navigator>
        </NavigationContainer>
      </LocaleProvider>
    </ServicesContext>,
  );
  await advanceTime(1000);
}

function getActiveResources() {
  return [
    services.camera.isPreviewMounted() && 'preview',
    services.faceTracker.isRunning() && 'tracker',
    isWakeLockHeld() && 'wakeLock',
  ].filter(Boolean);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  installFakeWakeLock();
  installFakeAppState();
  services = createFakeServices();
});

it('causes no React render for tracker frames', async () => {
  const onFrame = jest.fn();
  await renderCamera();
  services.faceTracker.onFrame(onFrame);
  onRender.mockClear();
  onStatusChange.mockClear();

  await advanceTime(10_000);

  expect(onFrame).toHaveBeenCalledTimes(20);
  expect(onRender).not.toHaveBeenCalled();
  expect(onStatusChange).not.toHaveBeenCalled();
});

it('tracks in the size of its layout', async () => {
  const start = jest.spyOn(services.faceTracker, 'start');
  await renderCamera();

  const viewSize = { width: 320, height: 500 };
  fireEvent(screen.getByTestId('tracked-camera'), 'layout', { nativeEvent: { layout: viewSize } });

  expect(start).toHaveBeenLastCalledWith({ viewTag: 1, viewSize });
});

describe('status', () => {
  it('follows a face that leaves and returns', async () => {
    await renderCamera();

    services.faceTracker.setFaceVisible(false);
    await advanceTime(FACE_LOST_TIMEOUT_MS);
    services.faceTracker.setFaceVisible(true);
    await advanceTime(1000);

    expect(onStatusChange.mock.calls.flat()).toEqual(['searching', 'tracking', 'lost', 'tracking']);
  });

  it('stays searching until the first face', async () => {
    services.faceTracker.setFaceVisible(false);
    await renderCamera();

    await advanceTime(FACE_LOST_TIMEOUT_MS * 2);

    expect(onStatusChange.mock.calls.flat()).toEqual(['searching']);
  });
});

describe('resources', () => {
  it.each([
    ['unmount', () => screen.unmountAsync()],
    ['blur', () => act(() => Promise.resolve().then(() => navigationRef.navigate('Other')))],
    ['background', () => setAppState('background')],
  ])('are released on %s', async (_eventName, triggerEvent) => {
    await renderCamera();
    expect(getActiveResources()).toEqual(['preview', 'tracker', 'wakeLock']);

    await triggerEvent();

    expect(getActiveResources()).toEqual([]);
  });

  it('are acquired again with a new view tag on foreground', async () => {
    const start = jest.spyOn(services.faceTracker, 'start');
    await renderCamera();

    await returnFromBackground();
    await advanceTime(1000);

    expect(getActiveResources()).toEqual(['preview', 'tracker', 'wakeLock']);
    expect(start.mock.calls.map(([{ viewTag }]) => viewTag)).toEqual([1, 2]);
    expect(onStatusChange.mock.calls.flat().slice(2)).toEqual(['searching', 'tracking']);
  });
});

it('resets the face shape on unmount but not on background', async () => {
  const reset = jest.spyOn(services.faceTracker, 'reset');
  await renderCamera();

  await setAppState('background');
  expect(reset).not.toHaveBeenCalled();
  await screen.unmountAsync();
  expect(reset).toHaveBeenCalledTimes(1);
});

describe.each([
  ['a mount error', () => services.camera.setMountFailure(true)],
  [
    'a rejected tracker start',
    () => jest.spyOn(services.faceTracker, 'start').mockRejectedValueOnce(new Error('No view')),
  ],
])('after %s', (_description, injectFailure) => {
  beforeEach(async () => {
    injectFailure();
    await renderCamera();
  });

  it('shows the error and releases the resources', () => {
    expect(screen.getByText('The camera didn’t start')).toBeVisible();
    expect(onStatusChange).toHaveBeenLastCalledWith('failed');
    expect(getActiveResources()).toEqual([]);
  });

  it('tracks after Retry', async () => {
    services.camera.setMountFailure(false);

    await pressButton('Retry');
    await advanceTime(1000);

    expect(screen.queryByText('The camera didn’t start')).toBeNull();
    expect(onStatusChange).toHaveBeenLastCalledWith('tracking');
  });
});
