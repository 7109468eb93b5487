import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Backend } from '@/core/domain';

/** Where `npm start` listens unless told otherwise. */
const DEVELOPMENT_PORT = 8080;

// Expo's fetch drops the `cache` option, and phones keep replies in an HTTP
// cache. A browser adds this header itself, without a CORS preflight.
const UNCACHED = Platform.select({
  native: { 'Cache-Control': 'no-cache, no-store' },
});

function address(): string {
  const configured = process.env.EXPO_PUBLIC_BACKEND_URL;
  if (configured) return configured.replace(/\/+$/, '');
  if (Platform.OS === 'web') return '';
  // Only development builds get here: a release cannot be configured without
  // an address. The backend runs beside the bundler.
  const bundler = Constants.expoConfig?.hostUri ?? 'localhost';
  return `http://${bundler.replace(/:\d+$/, '')}:${DEVELOPMENT_PORT}`;
}

export const deviceBackend: Backend = {
  request: (path, signal, headers) =>
    fetch(address() + path, {
      signal,
      cache: 'no-store',
      headers: { ...UNCACHED, ...headers },
    }),
};
