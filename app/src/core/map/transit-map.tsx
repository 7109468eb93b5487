import Constants from 'expo-constants';
import { useNetworkState } from 'expo-network';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { DrawnMap } from './drawn-map';
import { Land } from './land';
import type { MapProps } from './map-props';
import { StreetMap } from './street-map';

/** Whether streets can be shown. Google's map crashes without its key. */
export function useStreets(): 'shown' | 'offline' | 'unknown' | 'unsupported' {
  const { isConnected, isInternetReachable } = useNetworkState();
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasMapsKey) {
    return 'unsupported';
  }
  // The system answers a moment after the first render.
  if (isConnected === undefined) return 'unknown';
  return isConnected && isInternetReachable !== false ? 'shown' : 'offline';
}

/** The network over streets where they can be loaded, else on plain ground. */
export function TransitMap(props: MapProps): ReactNode {
  const streets = useStreets();
  if (streets === 'unknown') return <Land style={props.style} />;
  return streets === 'shown' ? (
    <StreetMap {...props} />
  ) : (
    <DrawnMap {...props} />
  );
}
