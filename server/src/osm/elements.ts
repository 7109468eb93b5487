import type { Point } from '@offline-transit/timetable/geo';

export type Tags = Record<string, string | undefined>;

export interface OsmNode extends Point {
  type: 'node';
  id: number;
  tags?: Tags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  /** Its nodes' ids, in order. An extract may lack some of them. */
  refs: number[];
  tags?: Tags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: OsmElement['type']; ref: number; role: string }[];
  tags?: Tags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;
