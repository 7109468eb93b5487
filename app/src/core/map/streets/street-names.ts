import {
  textWidth,
  type Pixel,
  type Viewport,
} from '@offline-transit/timetable/drawing';
import type { StreetTile, WayKind } from '@offline-transit/timetable/streets';
import { placementOf, type Placement } from './placement';
import type { Room } from './room';
import { stretchesOf, type Stretch } from './stretches';

export const NAME_SIZE = 11;
export const DISTRICT_SPACING = 1;
const NAME_HEIGHT = 8;
/** Kept free about a name, so that names never crowd. */
const CLAIMED_HEIGHT = 32;
/** On its street, or else beside it, where a line runs along. */
const SHIFTS = [0, -13, 13];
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

/** The metres a pixel between which a district is named, from a city down. */
const DISTRICT_SCALES: [number, number][] = [
  [20, Infinity],
  [8, 150],
  [2, 40],
];

export interface StreetName extends Pixel {
  text: string;
  kind: 'district' | 'river' | 'street';
  /** Clockwise, about its middle. */
  degrees: number;
}

interface Wanted extends Pick<StreetName, 'text' | 'kind'> {
  places(): Iterable<Stretch>;
}

const pixelOf = ({ x, y, scale }: Placement, at: Pixel): Pixel => ({
  x: x + at.x * scale.x,
  y: y + at.y * scale.y,
});

function* placesAlong(
  points: readonly number[],
  placement: Placement,
  text: string,
): Generator<Stretch> {
  const line: Pixel[] = [];
  for (let at = 0; at < points.length; at += 2) {
    line.push(pixelOf(placement, { x: points[at]!, y: points[at + 1]! }));
  }
  const length = textWidth(text, NAME_SIZE);
  const stretches = [...stretchesOf(line, length)];
  for (const shift of SHIFTS) {
    for (const [from, to] of stretches) {
      const dx = ((from.y - to.y) * shift) / length;
      const dy = ((to.x - from.x) * shift) / length;
      yield [
        { x: from.x + dx, y: from.y + dy },
        { x: to.x + dx, y: to.y + dy },
      ];
    }
  }
}

function* wanted(
  tiles: readonly StreetTile[],
  view: Viewport,
): Generator<Wanted> {
  const { metresPerPixel } = view;
  const placed = tiles.map((tile) => ({
    ...tile,
    at: placementOf(tile, view),
  }));
  const districts = placed
    .flatMap(({ districts, at }) =>
      districts.map((district) => ({ ...district, ...pixelOf(at, district) })),
    )
    .sort((a, b) => a.rank - b.rank);
  for (const { name, rank, x, y } of districts) {
    const [least, most] = DISTRICT_SCALES[rank] ?? DISTRICT_SCALES.at(-1)!;
    if (metresPerPixel < least || metresPerPixel > most) continue;
    const text = name.toUpperCase();
    const half =
      (textWidth(text, NAME_SIZE) + DISTRICT_SPACING * text.length) / 2;
    const places = (): Stretch[] =>
      [0, -14, 14, -28, 28].map((shift) => [
        { x: x - half, y: y + shift },
        { x: x + half, y: y + shift },
      ]);
    yield { text, kind: 'district', places };
  }
  for (const [named, most] of NAMED) {
    if (metresPerPixel > most) continue;
    const kind = named === 'river' ? 'river' : 'street';
    for (const { ways, at } of placed) {
      for (const { name: text, tunnel, points, ...way } of ways) {
        if (way.kind !== named || !text || tunnel) continue;
        yield { text, kind, places: () => placesAlong(points, at, text) };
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
  for (const { text, kind, places } of wanted(tiles, view)) {
    if (names.size === MOST_NAMES) break;
    if (names.has(text)) continue;
    for (const [from, to] of places()) {
      if (!room.isFree(from, to, NAME_HEIGHT)) continue;
      room.take(from, to, CLAIMED_HEIGHT);
      names.set(text, {
        text,
        kind,
        x: (from.x + to.x) / 2,
        y: (from.y + to.y) / 2,
        degrees: (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI,
      });
      break;
    }
  }
  return [...names.values()];
}
