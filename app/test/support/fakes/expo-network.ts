import { useEffect, useState } from 'react';
import { backend } from './backend';

/** Knows nothing at first, as the real one does. */
export function useNetworkState() {
  const [known, setKnown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setKnown(true));
    return () => clearTimeout(timer);
  }, []);
  const { online } = backend;
  return known ? { isConnected: online, isInternetReachable: online } : {};
}
