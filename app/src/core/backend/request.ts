import { Platform } from 'react-native';
import { backendUrl } from './address';

// Expo's fetch drops the `cache` option, and phones keep replies in an HTTP
// cache. A browser adds this header itself, without a CORS preflight.
const UNCACHED = Platform.select({
  native: { 'Cache-Control': 'no-cache, no-store' },
});

/** Fetches `path` from the backend, never from the device's HTTP cache. */
export function request(
  path: string,
  signal: AbortSignal,
  headers?: Record<string, string>,
): Promise<Response> {
  return fetch(backendUrl(path), {
    signal,
    cache: 'no-store',
    headers: { ...UNCACHED, ...headers },
  });
}
