import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** In development the API runs on the machine that serves the app's code, on a port of its own. */
function defaultAddress(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT || '4000';
  if (Platform.OS === 'web') {
    return __DEV__ ? `http://${window.location.hostname}:${port}` : window.location.origin;
  }
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:${port}`;
}

/** With no slash at its end. */
export const API_URL = (process.env.EXPO_PUBLIC_API_URL || defaultAddress()).replace(/\/+$/, '');
