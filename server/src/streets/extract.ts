import type { Point } from '@offline-transit/timetable/geo';
import type { AreaKind } from '@offline-transit/timetable/streets';
import type { WayUse } from './features';
import type { Run } from './runs';

export interface Way {
  use: WayUse;
  nodes: Run;
}

export interface Outline {
  kind: AreaKind;
  outer: Run[];
  inner: Run[];
}

export interface District extends Point {
  name: string;
  rank: number;
}

/** What touches the bounds. A way is split where it lacks a node. */
export interface Extract {
  lats: Float64Array;
  lons: Float64Array;
  /** The nodes that a pedestrian cannot pass. */
  barriers: Set<number>;
  ways: Way[];
  outlines: Outline[];
  coasts: Run[];
  districts: District[];
  /** Its first node, wherever that lies. */
  somewhere: Point | undefined;
}

/** The same, while its runs still hold ids. */
export type Shapes = Pick<Extract, 'ways' | 'outlines' | 'coasts'>;
