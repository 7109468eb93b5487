import { useEffect, useState, type ReactNode, type RefObject } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type MapViewProps, type Region } from 'react-native-maps';
import type { Edges } from './covered';

/**
 * Android runs a command before the props of the same frame, and a new padding
 * stops the move that is under way.
 */
const AFTER_PADDING_MS = 100;

export interface PaddedMapProps extends MapViewProps {
  ref: RefObject<MapView | null>;
  /** The map keeps its legal credit, and every region, inside these edges. */
  padding: Edges;
  /** The part of `padding` that lies under the system's bars. */
  unsafe: Edges;
  /** It moves to each new one. */
  target?: Region;
}

/** The native map, which is padded and moved only once it is ready. */
export function PaddedMap({
  ref,
  padding,
  unsafe,
  target,
  ...props
}: PaddedMapProps): ReactNode {
  // Google's crashes on a padding that comes sooner.
  const [ready, setReady] = useState(false);
  // Apple's adds the safe area by itself.
  const edge = (side: keyof Edges): number =>
    padding[side] - (Platform.OS === 'ios' ? unsafe[side] : 0);
  const mapPadding = {
    top: edge('top'),
    bottom: edge('bottom'),
    left: 0,
    right: 0,
  };

  // As text, an equal region does not move the map again.
  const wanted = ready && target ? JSON.stringify(target) : null;
  useEffect(() => {
    if (!wanted) return undefined;
    const move = (): void =>
      ref.current?.animateToRegion(JSON.parse(wanted) as Region);
    const timer = setTimeout(move, AFTER_PADDING_MS);
    return () => clearTimeout(timer);
  }, [ref, wanted]);

  return (
    <MapView
      {...props}
      ref={ref}
      style={StyleSheet.absoluteFill}
      mapPadding={ready ? mapPadding : undefined}
      onMapReady={() => setReady(true)}
    />
  );
}
