import {
  boxAround,
  type Box,
  type Pixel,
} from '@offline-transit/timetable/drawing';
import { maxBy } from 'es-toolkit';
import { samplesOf } from '../lanes/legs';
import { dot, headingOf, middleOf, plus } from '../lanes/vectors';
import type { Caption } from './captions';
import type { Marker } from './markers';
import type { Style } from './styles';

/** In ems, between a marker and its name. */
export const GAP = 0.25;
const COSTS = { slant: 3, leader: 4, leaderEm: 1.5 };

/** Which way a name lies, and by how many half sides its middle lies past its edge. */
const SIDES = [
  { way: [1, 0], past: [1, 0], cost: 0 },
  { way: [1, 0.4], past: [1, 0.5], cost: 0.3 },
  { way: [1, 1], past: [1, 1], cost: 0.6 },
  { way: [0, 1], past: [0, 1], cost: 0.5 },
  { way: [0, 1], past: [0.75, 1], cost: 1.2 },
].flatMap(({ way: [x, y], past: [across, down], cost }) =>
  (across ? [1, -1] : [1]).flatMap((east) =>
    (down ? [-1, 1] : [1]).map((south) => ({
      way: headingOf({ x: 0, y: 0 }, { x: x! * east, y: y! * south }),
      past: { x: across! * east, y: down! * south },
      cost,
    })),
  ),
);

const DIAGONALS = SIDES.filter(({ past }) => Math.abs(past.x * past.y) === 1);

/** Somewhere that a station's name could go. */
export interface Place {
  caption: Caption;
  /** Before any slant. */
  box: Box;
  align: 0 | 0.5 | 1;
  /** Degrees clockwise about `pivot`. */
  slant?: { degrees: number; pivot: Pixel };
  /** A thin line from the marker to a name that lies farther off. */
  leader?: [Pixel, Pixel];
  /** What the letters cover. */
  covers: Box[];
}

/** A place that is yet to be worked out, and the least that it can cost. */
export interface Candidate {
  cost: number;
  place(): Place;
}

/** The point so far beyond the marker's edge, that way. */
function beyond({ spots, radius }: Marker, way: Pixel, length: number): Pixel {
  const middle = middleOf(spots);
  // A bar across the way is left by its middle, not by one of its ends.
  const from = maxBy(
    [middle, ...spots],
    (at) => dot(at, way) + (at === middle ? 1 : 0),
  )!;
  return plus(from, way, radius + length);
}

function level(
  marker: Marker,
  caption: Caption,
  { way, past }: (typeof SIDES)[number],
  length: number,
): Place {
  const { width, height } = caption;
  const edge = beyond(marker, way, length);
  const x = edge.x + ((past.x - 1) * width) / 2;
  const y = edge.y + ((past.y - 1) * height) / 2;
  const box = { x, y, width, height };
  const align = past.x > 0 ? 0 : past.x < 0 ? 1 : 0.5;
  return { caption, box, align, covers: [box] };
}

const rises = (way: Pixel): boolean => way.x * way.y < 0;

function slanted(
  marker: Marker,
  caption: Caption,
  way: Pixel,
  size: number,
): Place {
  const { width, height } = caption;
  const pivot = beyond(marker, way, GAP * size);
  const align = way.x > 0 ? 0 : 1;
  const ends = [height * 0.45, width - height * 0.45].map((length) =>
    plus(pivot, way, length),
  );
  return {
    caption,
    box: { x: pivot.x - align * width, y: pivot.y - height / 2, width, height },
    align,
    slant: { degrees: rises(way) ? -45 : 45, pivot },
    covers: samplesOf(ends, height / 2).map((at) =>
      boxAround(at, height * 0.36),
    ),
  };
}

/** Against the marker: level on any side, or aslant where that is a single row. */
export function placesBeside(
  marker: Marker,
  captions: Caption[],
  size: number,
): Candidate[] {
  return captions.flatMap((caption) => [
    ...SIDES.map((side) => ({
      cost: side.cost + caption.cost,
      place: () => level(marker, caption, side, GAP * size),
    })),
    ...(caption.rows.length === 1 && !caption.chips[0] ? DIAGONALS : []).map(
      ({ way }) => ({
        cost: caption.cost + COSTS.slant + (rises(way) ? 0 : 0.5),
        place: () => slanted(marker, caption, way, size),
      }),
    ),
  ]);
}

/** Farther off, at the end of a leader. */
export function placesApart(
  marker: Marker,
  captions: Caption[],
  { size, leaders }: Style,
): Candidate[] {
  return captions.flatMap((caption) =>
    leaders.flatMap((ems) =>
      SIDES.map((side): Candidate => ({
        cost: side.cost + caption.cost + COSTS.leader + ems * COSTS.leaderEm,
        place: () => ({
          leader: [
            beyond(marker, side.way, 0),
            beyond(marker, side.way, (ems - GAP / 2) * size),
          ],
          ...level(marker, caption, side, ems * size),
        }),
      })),
    ),
  );
}
