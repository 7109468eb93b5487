import Constants from 'expo-constants';
import { useNetworkState } from 'expo-network';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { DrawnMap } from './drawn-map';
import { Land } from './land';
import type { MapProps } from './map-props';
import { OnlineMap } from './online-map';

/** Whether the phone's own map can show. Google's crashes without its key. */
export function useOnlineMap():
  'shown' | 'offline' | 'unknown' | 'unsupported' {
  const { isConnected, isInternetReachable } = useNetworkState();
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasMapsKey) {
    return 'unsupported';
  }
  // The system answers a moment after the first render.
  if (isConnected === undefined) return 'unknown';
  return isConnected && isInternetReachable !== false ? 'shown' : 'offline';
}

/** The network on the phone's own map where that can load, else drawn. */
export function TransitMap(props: MapProps): ReactNode {
  const online = useOnlineMap();
  if (online === 'unknown') return <Land style={props.style} />;
  return online === 'shown' ? (
    <OnlineMap {...props} />
  ) : (
    <DrawnMap {...props} />
  );
}
