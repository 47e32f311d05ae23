import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { advanceTime } from './interactions';

const listeners = new Set<(status: AppStateStatus) => void>();

export function installFakeAppState() {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export async function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  act(() => [...listeners].forEach((listener) => listener(status)));
  await advanceTime(0);
}

export async function returnFromBackground() {
  await setAppState('background');
  await setAppState('active');
}
