import NetInfo, { useNetInfo } from '@react-native-community/netinfo';

// Only `isConnected` is used. The default reachability test would poll a Google address on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** False while the connection state is unknown. */
export function useIsOffline(): boolean {
  return useNetInfo().isConnected === false;
}
