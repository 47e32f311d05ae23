import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

let wakeLockCount = 0;

function useFakeKeepAwake() {
  useEffect(() => {
    wakeLockCount++;
    return () => {
      wakeLockCount--;
    };
  }, []);
}

/** The test file must call `jest.mock('expo-keep-awake')`. */
export function installFakeWakeLock() {
  jest.mocked(useKeepAwake).mockImplementation(useFakeKeepAwake);
}

export function isWakeLockHeld() {
  return wakeLockCount > 0;
}
