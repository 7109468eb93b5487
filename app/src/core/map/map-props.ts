import type { Point } from '@offline-transit/timetable/geo';
import type { Mode, Station, Stroke } from '@offline-transit/timetable/queries';
import type { StyleProp, ViewStyle } from 'react-native';

export type MapPin = Point & {
  /** A station's id where it stands for one, whose own dot then stays away. */
  key: string;
  /** A character or two inside the pin, such as "1". */
  text?: string;
  label?: string;
  fill?: string;
  /** Of a pin without `text`. */
  radius?: number;
  /** It shows, and then is named, only where earlier pins leave it room. */
  minor?: boolean;
  /** It is larger than the rest, and is named first. */
  chosen?: boolean;
  onPress?(): void;
};

export interface MapProps {
  mode: Mode;
  /** What to fit until the rider moves the map; by default the network's busy part. */
  frame?: readonly Point[];
  pins?: readonly MapPin[];
  /** Drawn bold, over a dimmed network. */
  paths?: readonly Stroke[];
  /** Walks between stops, in straight lines. */
  footpaths?: readonly (readonly Point[])[];
  interactive?: boolean;
  onStationPress?(station: Station): void;
  style?: StyleProp<ViewStyle>;
}

export interface MapWalk {
  path: readonly Point[];
  /** No way along the streets is known. */
  straight: boolean;
}

export interface DrawnMapProps extends MapProps {
  walk?: MapWalk;
  /** A new value drops the rider's pan and zoom, as Recentre does. */
  framing?: string;
}
