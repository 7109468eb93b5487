import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Where `npm start` listens unless told otherwise. */
const DEVELOPMENT_PORT = 8080;

function backendAddress(): string {
  const configured = process.env.EXPO_PUBLIC_BACKEND_URL;
  if (configured) return configured.replace(/\/+$/, '');
  if (Platform.OS === 'web') return '';
  // Only development builds get here: a release cannot be configured without
  // an address. The backend runs beside the bundler.
  const bundler = Constants.expoConfig?.hostUri ?? 'localhost';
  return `http://${bundler.replace(/:\d+$/, '')}:${DEVELOPMENT_PORT}`;
}

/** The address of a path such as `/db/meta` on the backend. */
export function backendUrl(path: string): string {
  return backendAddress() + path;
}
