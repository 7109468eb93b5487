import {
  apart,
  type Pixel,
  type Size,
} from '@offline-transit/timetable/drawing';
import { UNIT_M, isOnGrid } from '@offline-transit/timetable/streets';
import { maxBy, minBy } from 'es-toolkit';
import { clipPolyline } from 'lineclip';
import { floods } from './areas';
import { joinAcrossGaps } from './gaps';
import type { Nodes } from './nodes';
import { pairOf, pixelOf, signedArea, type Area, type Ring } from './rings';
import { isClosed, type Run } from './runs';

/** A break in a coast is a missing piece, or else where it leaves the extract. */
const LONGEST_GAPS_M = [300, 1000, 3000];

/** A coast whose ends are further apart is no island, and no lagoon. */
const LONGEST_LAST_GAP_M = 100;

/**
 * Carries a coast that the extract cuts off on past the map's edge, away from
 * the middle. No two such lines can cross.
 */
function beyondEdge(end: Pixel, map: Size): Pixel[] {
  if (!isOnGrid(map, end)) return [];
  const middle = { x: map.width / 2, y: map.height / 2 };
  const stretch = (map.width + map.height) / apart(middle, end);
  if (stretch === Infinity) return [{ x: -1, y: end.y }];
  return [
    {
      x: middle.x + (end.x - middle.x) * stretch,
      y: middle.y + (end.y - middle.y) * stretch,
    },
  ];
}

const cornersOf = ({ width, height }: Size): Ring => [
  { x: 0, y: 0 },
  { x: width, y: 0 },
  { x: width, y: height },
  { x: 0, y: height },
];

/** Closes coasts that run from edge to edge, clockwise along the map's edge. */
function closedAlongEdge(coasts: Pixel[][], map: Size): Ring[] {
  const angleOf = ({ x, y }: Pixel): number =>
    Math.atan2(y - map.height / 2, x - map.width / 2);
  const left = new Set(coasts);
  const rings: Ring[] = [];
  for (const first of left) {
    const parts: Pixel[][] = [];
    let coast = first;
    do {
      const exit = angleOf(coast.at(-1)!);
      const turn = (point: Pixel): number =>
        (angleOf(point) - exit + 2 * Math.PI) % (2 * Math.PI);
      const next = minBy([...left], ([entry]) => turn(entry!))!;
      const corners = cornersOf(map)
        .filter((corner) => turn(corner) < turn(next[0]!))
        .sort((a, b) => turn(a) - turn(b));
      parts.push(coast, corners);
      left.delete(next);
      coast = next;
    } while (coast !== first);
    rings.push(parts.flat());
  }
  return rings;
}

function seaRightOf(chains: Run[], nodes: Nodes, map: Size): Area {
  const islands: Ring[] = [];
  const crossing: Pixel[][] = [];
  for (const chain of chains) {
    const coast = chain.map(nodes.at);
    const outside = coast.findIndex((point) => !isOnGrid(map, point));
    if (isClosed(chain) && outside < 0) {
      islands.push(coast);
      continue;
    }
    const line = isClosed(chain)
      ? [...coast.slice(outside), ...coast.slice(1, outside + 1)]
      : [
          ...beyondEdge(coast[0]!, map),
          ...coast,
          ...beyondEdge(coast.at(-1)!, map),
        ];
    const pieces = clipPolyline(line.map(pairOf), [
      0,
      0,
      map.width,
      map.height,
    ]);
    for (const piece of pieces.map((pairs) => pairs.map(pixelOf))) {
      // One that only touches the edge parts nothing.
      if (piece.some((point) => apart(point, piece[0]!) > 0)) {
        crossing.push(piece);
      }
    }
  }
  const largest = maxBy(islands.map(signedArea), Math.abs) ?? 0;
  const openSea = crossing.length === 0 && largest < 0;
  const shores = openSea ? [cornersOf(map)] : closedAlongEdge(crossing, map);
  return { kind: 'water', rings: [...shores, ...islands], guessed: true };
}

/**
 * The sea within the map, which lies on the right of every coastline. It joins
 * ever longer breaks in the coast, for as long as the streets would be flooded.
 */
export function seaOf(
  coastlines: Run[],
  nodes: Nodes,
  map: Size,
  streetPoints: readonly Pixel[],
): Area {
  const seas = LONGEST_GAPS_M.map((metres) => {
    const joining = {
      reversible: false,
      maxGap: metres / UNIT_M,
      maxLastGap: LONGEST_LAST_GAP_M / UNIT_M,
    };
    return seaRightOf(
      joinAcrossGaps(coastlines, nodes, joining).chains,
      nodes,
      map,
    );
  });
  return seas.find((sea) => !floods(sea, streetPoints)) ?? seas[0]!;
}
