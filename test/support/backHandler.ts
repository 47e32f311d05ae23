import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { advanceTime } from './interactions';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const listeners = new Set<BackListener>();

/** Under the iOS preset, a back press stands for the back gesture. */
export function installFakeBackHandler() {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export async function pressHardwareBack() {
  const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
  act(() => void [...listeners].reverse().some((listener) => listener(event)));
  await advanceTime(0);
}
