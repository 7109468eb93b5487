import type { Pixel } from '@offline-transit/timetable/drawing';
import { TILE_UNITS } from '@offline-transit/timetable/streets';
import { clamp } from 'es-toolkit';
import type { Spots } from './spots';

export interface Piece {
  column: number;
  row: number;
  points: Pixel[];
}

const tileOf = (units: number): number => Math.floor(units / TILE_UNITS);

/**
 * Cuts a line at tiles' edges. The pieces on both sides of a cut end in the
 * very same point, which a clipper that takes one tile at a time cannot promise.
 * @param spots For a line that is walked.
 */
export function cutLine(line: readonly Pixel[], spots?: Spots): Piece[] {
  let from = line[0]!;
  let piece = { column: tileOf(from.x), row: tileOf(from.y), points: [from] };
  const pieces = [piece];
  for (const to of line.slice(1)) {
    for (;;) {
      const east = Math.sign(tileOf(to.x) - piece.column);
      const south = Math.sign(tileOf(to.y) - piece.row);
      if (!east && !south) break;
      const [left, top] = [piece.column * TILE_UNITS, piece.row * TILE_UNITS];
      const edgeX = east > 0 ? left + TILE_UNITS : left;
      const edgeY = south > 0 ? top + TILE_UNITS : top;
      const shareX = east ? (edgeX - from.x) / (to.x - from.x) : Infinity;
      const shareY = south ? (edgeY - from.y) / (to.y - from.y) : Infinity;
      const leavesRow = shareY < shareX;
      const along = (axis: 'x' | 'y', share: number, least: number): number =>
        clamp(
          Math.round(from[axis] + share * (to[axis] - from[axis])),
          least,
          least + TILE_UNITS - 1,
        );
      const exact = leavesRow
        ? { x: along('x', shareY, left), y: edgeY }
        : { x: edgeX, y: along('y', shareX, top) };
      const cut = spots?.forCut(exact, leavesRow) ?? exact;
      piece.points.push(cut);
      piece = {
        column: piece.column + (leavesRow ? 0 : east),
        row: piece.row + (leavesRow ? south : 0),
        points: [cut],
      };
      pieces.push(piece);
    }
    piece.points.push(to);
    from = to;
  }
  return pieces;
}
