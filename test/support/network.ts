import { useNetInfo } from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { useSyncExternalStore } from 'react';

import { advanceTime } from './interactions';

const listeners = new Set<() => void>();
let networkState = { isConnected: true };

function subscribeToNetwork(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function useFakeNetInfo() {
  return useSyncExternalStore(subscribeToNetwork, () => networkState);
}

/** Starts connected. Call it before renderApp. */
export function installFakeNetwork() {
  networkState = { isConnected: true };
  (useNetInfo as jest.Mock).mockImplementation(useFakeNetInfo);
}

export async function setNetworkConnected(isConnected: boolean) {
  networkState = { isConnected };
  act(() => listeners.forEach((listener) => listener()));
  await advanceTime(0);
}
