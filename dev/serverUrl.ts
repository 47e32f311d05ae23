import Constants from 'expo-constants';
import { Platform } from 'react-native';

const SERVER_PORT = 3000;

function getMetroHostname(): string {
  if (Platform.OS === 'web') return location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
}

/** Returns EXPO_PUBLIC_API_URL of dev/.env or, by default, the server on Metro's host. */
export function getServerUrl(): string {
  return process.env.EXPO_PUBLIC_API_URL || `http://${getMetroHostname()}:${SERVER_PORT}`;
}
