import Constants from 'expo-constants';
import { useNetworkState } from 'expo-network';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { DrawnMap } from './drawn-map';
import type { MapProps } from './map-props';
import { StreetMap } from './street-map';

/** Whether streets can be shown. Google's map crashes without its key. */
export function useStreets(): 'shown' | 'offline' | 'unsupported' {
  const { isConnected, isInternetReachable } = useNetworkState();
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasMapsKey) {
    return 'unsupported';
  }
  return isConnected && isInternetReachable !== false ? 'shown' : 'offline';
}

/** The network over streets where they can be loaded, else on plain ground. */
export function TransitMap(props: MapProps): ReactNode {
  return useStreets() === 'shown' ? (
    <StreetMap {...props} />
  ) : (
    <DrawnMap {...props} />
  );
}
