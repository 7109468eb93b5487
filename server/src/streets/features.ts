// What the street map keeps of OpenStreetMap, by tags.
import type { AreaKind, StoredKind } from '@offline-transit/timetable/streets';
import type { Tags } from '../osm/elements';
import { mayWalk } from './foot-access';

/** A kind, and the coarsest level that shows it. */
type Class = readonly [kind: StoredKind, lastLevel: number];

const table = <T>(...rows: [values: string, means: T][]): Map<unknown, T> =>
  new Map(
    rows.flatMap(([values, means]) =>
      values.split(' ').map((value) => [value, means] as const),
    ),
  );

const PATH: Class = ['path', 0];
const SIDEWALK: Class = ['sidewalk', 0];

const HIGHWAYS = table<Class>(
  ['motorway', ['motorway', 4]],
  ['motorway_link', ['motorway', 2]],
  ['trunk', ['major', 4]],
  ['primary', ['major', 3]],
  ['trunk_link primary_link', ['major', 1]],
  ['secondary', ['secondary', 2]],
  ['secondary_link tertiary tertiary_link', ['secondary', 1]],
  [
    'residential unclassified living_street road pedestrian busway',
    ['street', 1],
  ],
  ['service', ['service', 0]],
  ['footway path cycleway bridleway track', PATH],
  ['steps', ['steps', 0]],
  ['corridor elevator platform', SIDEWALK],
);

const WATERWAYS = table<Class>(
  ['river', ['river', 3]],
  ['canal', ['river', 2]],
  ['stream', ['river', 0]],
);

const AREAS: [key: string, Map<unknown, AreaKind>][] = [
  ['natural', table(['water', 'water'], ['wood', 'park'])],
  ['waterway', table(['riverbank dock', 'water'])],
  ['leisure', table(['park garden common golf_course', 'park'])],
  [
    'landuse',
    table(
      ['reservoir', 'water'],
      ['forest recreation_ground village_green cemetery', 'park'],
    ),
  ],
];

const DISTRICT_RANKS = table(
  ['city', 0],
  ['town', 1],
  ['borough suburb village', 2],
  ['quarter neighbourhood hamlet', 3],
);

/** All that the map knows of a way, bar its course. */
export interface WayUse {
  kind: StoredKind;
  lastLevel: number;
  /** Empty where it has none. */
  name: string;
  tunnel: boolean;
  walkable: boolean;
}

const isSet = (value: string | undefined): boolean => !!value && value !== 'no';

/** On one line, whatever was typed. */
export const nameOf = ({ name = '' }: Tags): string =>
  name.replace(/[\s\p{Cc}]+/gu, ' ').trim();

function classOf(tags: Tags): Class | undefined {
  if (tags.railway === 'platform') return SIDEWALK;
  const street = HIGHWAYS.get(tags.highway);
  if (!street) return WATERWAYS.get(tags.waterway);
  const alongStreet =
    tags.footway === 'sidewalk' || tags.footway === 'crossing';
  const square = tags.area === 'yes' || tags.type === 'multipolygon';
  if (alongStreet || isSet(tags.indoor)) return SIDEWALK;
  return square ? PATH : street;
}

/** For a way, or for a square that is a multipolygon. */
export function wayUseOf(tags: Tags): WayUse | undefined {
  const [kind, lastLevel] = classOf(tags) ?? [];
  if (!kind) return undefined;
  const tunnel = isSet(tags.tunnel) && tags.tunnel !== 'building_passage';
  const walkable = kind !== 'river' && mayWalk(tags);
  // A culvert, a private drive and a garden path would only mislead.
  if (kind === 'river' ? tunnel : lastLevel === 0 && !walkable)
    return undefined;
  return {
    kind,
    lastLevel: lastLevel!,
    name: kind === 'sidewalk' ? '' : nameOf(tags),
    tunnel,
    walkable,
  };
}

export function areaKindOf(tags: Tags): AreaKind | undefined {
  if (isSet(tags.building) || isSet(tags.tunnel)) return undefined;
  return AREAS.map(([key, kinds]) => kinds.get(tags[key])).find(Boolean);
}

export const districtRankOf = (tags: Tags): number | undefined =>
  nameOf(tags) ? DISTRICT_RANKS.get(tags.place) : undefined;

/** Whether it is kept only near stops. */
export const isSmall = ({ kind, lastLevel }: WayUse): boolean =>
  lastLevel === 0 || kind === 'street';
