import {
  textWidth,
  type Pixel,
  type Viewport,
} from '@offline-transit/timetable/drawing';
import type { StreetTile, WayKind } from '@offline-transit/timetable/streets';
import { beside, courseOf, partFor, type Course } from './courses';
import { pixelsOf, placementOf, type Placement } from './placement';
import type { Room } from './room';

export const NAME_SIZE = 11;
export const DISTRICT_SPACING = 1;
/** Kept free either side of a name, so that names never crowd. */
const CLEARANCES = { district: 36, river: 9, street: 9 };
/** A name goes on its street or, where a line runs along that, beside it. */
const SHIFTS = [0, -12, 12, -18, 18];
const MOST_NAMES = 20;

/** In the order that they get room, with the metres a pixel up to which they do. */
const NAMED: [WayKind, number][] = [
  ['river', 25],
  ['major', 12],
  ['secondary', 8],
  ['street', 5],
  ['motorway', 12],
  ['service', 1.5],
  ['path', 1.5],
  ['steps', 1],
];

/** The metres a pixel between which a district is named, by its rank. */
const DISTRICT_SCALES = [
  [20, Infinity],
  [8, 150],
  [2.5, 40],
  [1.5, 8],
] as const;

export interface StreetName {
  text: string;
  kind: 'district' | 'river' | 'street';
  /** Through the middle of its letters. */
  course: Course;
}

interface Wanted extends Pick<StreetName, 'text' | 'kind'> {
  line: Pixel[];
  length: number;
}

type PlacedTile = StreetTile & { at: Placement };

function districtsOf(tiles: PlacedTile[], scale: number): Wanted[] {
  return DISTRICT_SCALES.flatMap(([least, most], rank) =>
    tiles.flatMap(({ districts, at }) =>
      districts
        .filter((each) => each.rank === rank && scale >= least && scale <= most)
        .map((district): Wanted => {
          const text = district.name.toUpperCase();
          const length =
            textWidth(text, NAME_SIZE) + DISTRICT_SPACING * text.length;
          const { x, y } = pixelsOf([district.x, district.y], at)[0]!;
          // It may slide until it only just covers its place.
          const line = [-length, length].map((by) => ({ x: x + by, y }));
          return { text, kind: 'district', line, length };
        }),
    ),
  );
}

/** Whether the way has a part in the view, and is long enough for its name. */
function mayHold(
  points: readonly number[],
  { x, y, scale }: Placement,
  view: Viewport,
  length: number,
): boolean {
  let [left, top, right, foot] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let at = 0; at < points.length; at += 2) {
    const across = x + points[at]! * scale.x;
    const down = y + points[at + 1]! * scale.y;
    if (across < left) left = across;
    if (across > right) right = across;
    if (down < top) top = down;
    if (down > foot) foot = down;
  }
  const width = Math.min(right, view.width) - Math.max(left, 0);
  const height = Math.min(foot, view.height) - Math.max(top, 0);
  return width >= 0 && height >= 0 && width + height >= length;
}

function* wanted(
  tiles: readonly StreetTile[],
  view: Viewport,
  isNamed: (text: string) => boolean,
): Generator<Wanted> {
  const placed = tiles.map((tile) => ({
    ...tile,
    at: placementOf(tile, view),
  }));
  yield* districtsOf(placed, view.metresPerPixel);
  for (const [named, most] of NAMED) {
    if (view.metresPerPixel > most) continue;
    const kind = named === 'river' ? 'river' : 'street';
    for (const { ways, at } of placed) {
      for (const way of ways) {
        const text = way.name;
        if (way.kind !== named || !text || way.tunnel || isNamed(text))
          continue;
        const length = textWidth(text, NAME_SIZE);
        if (mayHold(way.points, at, view, length)) {
          yield { text, kind, line: pixelsOf(way.points, at), length };
        }
      }
    }
  }
}

/** The names of districts, rivers and streets that have room, each once. */
export function streetNames(
  tiles: readonly StreetTile[],
  view: Viewport,
  room: Room,
): StreetName[] {
  const names = new Map<string, StreetName>();
  const isFree = (at: Pixel): boolean => room.isFree(at);
  const all = wanted(tiles, view, (text) => names.has(text));
  for (const { text, kind, line, length } of all) {
    if (names.size === MOST_NAMES) break;
    const along = courseOf(line);
    for (const shift of SHIFTS) {
      const course = partFor(
        shift ? beside(along, shift) : along,
        length,
        isFree,
      );
      if (!course) continue;
      room.takeLine(course, CLEARANCES[kind]);
      names.set(text, { text, kind, course });
      break;
    }
  }
  return [...names.values()];
}
