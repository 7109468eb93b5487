import {
  apart,
  boxAround,
  type Box,
  type Pixel,
  type Size,
} from '@offline-transit/timetable/drawing';
import { metresBetween, type Point } from '@offline-transit/timetable/geo';
import { maxBy, sumBy } from 'es-toolkit';
import { clipPolyline } from 'lineclip';
import type { Track } from '../lanes/lanes';
import { samplesOf } from '../lanes/legs';
import { plus } from '../lanes/vectors';
import { magnified, type Magnified, type Magnifying } from './magnifier';
import type { Site } from './network-layout';

const SHORTEST_SIDE = 1400;
/** Room around the network for the outermost names. */
const PADDING = 170;
const MOST_STATIONS = 0.95;
/** How much farther out than most a station has to be for it to be cut. */
const OUTLYING = 1.25;
/** A smaller network stays legible at any scale. */
const FEWEST_TO_CUT = 200;
/** In metres: a straight line bends with the ground at this step. */
const BEND_STEP = 300;
/** Across a phone, this leaves names large enough to read. */
const FOCUS_SIDE = { ems: 46, mostPixels: 850 };
/** So many of the most important stations are tried as the busiest part's middle. */
const FOCUS_TRIES = 100;

function quantile<T>(
  items: T[],
  share: number,
  of: (item: T) => number,
): number {
  return items.map(of).sort((a, b) => a - b)[Math.floor(items.length * share)]!;
}

/** The stations to frame, so that one intercity coach does not shrink the city. */
export function withoutOutliers<T extends Point>(stations: T[]): T[] {
  if (stations.length < FEWEST_TO_CUT) return stations;
  const middle = {
    lat: quantile(stations, 0.5, ({ lat }) => lat),
    lon: quantile(stations, 0.5, ({ lon }) => lon),
  };
  const metres = (station: Point): number => metresBetween(middle, station);
  const reach = OUTLYING * quantile(stations, MOST_STATIONS, metres);
  const framed = stations.filter((station) => metres(station) <= reach);
  // Cutting is worth it only where the scale gains much by it.
  return stations.some((station) => metres(station) > 2 * reach)
    ? framed
    : stations;
}

/** A picture in the network's own proportions, with the stations in its middle. */
export function groundOf(
  stations: readonly Pixel[],
  most: Size,
  style: Magnifying,
): Magnified {
  const inner = {
    width: most.width - 2 * PADDING,
    height: most.height - 2 * PADDING,
  };
  const ground = magnified(stations, inner, style);
  const width = Math.max(SHORTEST_SIDE, Math.round(ground.width) + 2 * PADDING);
  const height = Math.max(
    SHORTEST_SIDE / 2,
    Math.round(ground.height) + 2 * PADDING,
  );
  const corner = {
    x: (width - ground.width) / 2,
    y: (height - ground.height) / 2,
  };
  return {
    ...ground,
    width,
    height,
    warp: (at) => plus(ground.warp(at), corner),
  };
}

/** The tracks on warped ground, without what strays far outside the frame. */
export function tracksIn(
  { width, height, warp }: Magnified,
  tracks: Track[],
): Track[] {
  const edge = width / 20;
  return tracks.flatMap(({ color, path }) => {
    const warped = samplesOf(path, BEND_STEP).map(warp);
    return clipPolyline(
      warped.map(({ x, y }) => [x, y]),
      [-edge, -edge, width + edge, height + edge],
    ).map((part) => ({ color, path: part.map(([x, y]) => ({ x, y })) }));
  });
}

/** A phone's view of where most vehicles call, among names of this size. */
export function busiestPart(sites: readonly Site[], size: number): Box {
  const reach = Math.min(FOCUS_SIDE.ems * size, FOCUS_SIDE.mostPixels) / 2;
  const { at } = maxBy(sites.slice(0, FOCUS_TRIES), (middle) =>
    sumBy(
      sites,
      ({ at: other, station }) =>
        station.calls * Math.max(0, reach - apart(other, middle.at)),
    ),
  )!;
  return boxAround(at, reach);
}
