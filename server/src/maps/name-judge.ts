import {
  boxAround,
  extentOf,
  type Box,
  type Pixel,
  type Size,
} from '@offline-transit/timetable/drawing';
import { sumBy } from 'es-toolkit';
import RBush, { type BBox } from 'rbush';
import { samplesOf } from '../lanes/legs';
import type { Ink } from './ink';
import type { Marker } from './markers';
import { GAP, type Place } from './name-places';

/** In ems, from a name to the markers of other stations. */
const ROOM = { least: GAP + 0.3, ample: 1.2 };
const COSTS = {
  emShortOfRoom: 6,
  overLine: 4,
  emOfLine: 3,
  emUnderLeader: 0.7,
  dotOnMarker: 12,
};
/** Over more line than this, one place is as bad as another. */
const MOST_EMS = 7;

/** A place that is in the picture, and that no other station could claim. */
export interface Judged extends Place {
  cost: number;
  overLine: boolean;
  /** What it keeps other names out of. */
  takes: BBox[];
  /** Around all of that. */
  extent: BBox;
}

export function distanceTo({ x, y, width, height }: Box, at: Pixel): number {
  const across = Math.max(x - at.x, at.x - x - width, 0);
  const down = Math.max(y - at.y, at.y - y - height, 0);
  return Math.sqrt(across * across + down * down);
}

const grown = (
  { x, y, width, height }: Box,
  across: number,
  down = across,
): Box => ({
  x: x - across,
  y: y - down,
  width: width + 2 * across,
  height: height + 2 * down,
});

function around(boxes: BBox[]): BBox {
  const all = {
    minX: Infinity,
    minY: Infinity,
    maxX: -Infinity,
    maxY: -Infinity,
  };
  for (const { minX, minY, maxX, maxY } of boxes) {
    all.minX = Math.min(all.minX, minX);
    all.minY = Math.min(all.minY, minY);
    all.maxX = Math.max(all.maxX, maxX);
    all.maxY = Math.max(all.maxY, maxY);
  }
  return all;
}

/** Adds what lines and markers cost a place. Undefined for one that will not do. */
export type Judge = (
  marker: Marker,
  place: Place,
  cost: number,
) => Judged | undefined;

export function placeJudge(
  frame: Size,
  markers: readonly Marker[],
  ink: Ink,
  size: number,
): Judge {
  const discs = new RBush<BBox & { at: Pixel; marker: Marker }>().load(
    markers.flatMap((marker) =>
      samplesOf(marker.spots, marker.radius).map((at) =>
        Object.assign(extentOf(boxAround(at, marker.radius)), { at, marker }),
      ),
    ),
  );
  /** In ems, from the boxes to the nearest other marker. Negative over their own. */
  function roomOf(boxes: Box[], marker: Marker, most: number): number {
    let least = most;
    for (const box of boxes) {
      for (const disc of discs.search(extentOf(grown(box, most * size)))) {
        const room = (distanceTo(box, disc.at) - disc.marker.radius) / size;
        if (disc.marker !== marker || room < 0) least = Math.min(least, room);
        if (least < GAP) return least;
      }
    }
    return least;
  }
  const inFrame = ({ x, y, width, height }: Box): boolean =>
    Math.min(x, y, frame.width - x - width, frame.height - y - height) >= size;
  const emsOfLine = (boxes: Box[]): number =>
    sumBy(boxes, (box) => ink.lengthIn(box)) / size;

  return (marker, place, ownCost) => {
    const { caption, box, align, slant, leader, covers } = place;
    const room = covers.every(inFrame) ? roomOf(covers, marker, ROOM.ample) : 0;
    if (room < ROOM.least) return undefined;
    const dots = samplesOf(leader ?? [], size / 3).map((at) =>
      boxAround(at, 1),
    );
    // Only a marker that is hemmed in by others is worth a leader across one.
    const crossed = dots
      .slice(1)
      .filter((dot) => roomOf([dot], marker, GAP) < GAP);
    const line = emsOfLine(covers);
    const cost =
      ownCost +
      (ROOM.ample - room) * COSTS.emShortOfRoom +
      (line && COSTS.overLine + Math.min(line, MOST_EMS) * COSTS.emOfLine) +
      crossed.length * COSTS.dotOnMarker +
      emsOfLine(dots) * COSTS.emUnderLeader;
    // Names in a row must not read as one.
    const spaced = covers.map((box) => grown(box, slant ? 1 : size / 4, 1));
    const takes = [...spaced, ...dots].map(extentOf);
    return {
      caption,
      box,
      align,
      slant,
      leader,
      covers,
      cost,
      overLine: line > 0,
      takes,
      extent: around(takes),
    };
  };
}
