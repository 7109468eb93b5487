import {
  metresFrom,
  projector,
  viewportAround,
  type Pixel,
} from '@offline-transit/timetable/drawing';
import { onlyPlaced } from '@offline-transit/timetable/geo';
import {
  lineEnds,
  linesOf,
  stationsWithin,
  stopsOf,
  strokesWithin,
  type Mode,
  type Station,
  type Timetable,
} from '@offline-transit/timetable/queries';
import type { Track } from '../lanes/lanes';
import { withoutOutliers } from './framing';
import type { Site } from './network-layout';

/** One mode's network on flat ground, in metres. */
export interface Plan {
  /** The first line's first. */
  tracks: Track[];
  sites: Site[];
  /** The stations that the picture must hold. */
  framed: Pixel[];
}

/** Undefined if the mode has no stations. */
export async function planOf(
  timetable: Timetable,
  mode: Mode,
): Promise<Plan | undefined> {
  const all = await stationsWithin(timetable, mode);
  const stations = onlyPlaced(
    await Promise.all(all.map((each) => onItsMode(timetable, each, mode))),
  );
  if (!stations[0]) return undefined;
  const project = projector(metresFrom(stations[0]));
  const strokes = await strokesWithin(timetable, mode);
  const ends = await lineEnds(timetable, mode);
  return {
    tracks: strokes.reverse().map(({ line, points }) => ({
      color: line.color,
      path: points.map(project),
    })),
    sites: stations.map((station) => ({
      station,
      at: project(station),
      lines: linesOf(station, mode),
      ends: ends.get(station.row) ?? [],
    })),
    framed: withoutOutliers(stations).map(project),
  };
}

/** A shared station's middle can lie off the track, among its bus stops. */
async function onItsMode(
  timetable: Timetable,
  station: Station,
  mode: Mode,
): Promise<Station> {
  if (station.modes.length === 1) return station;
  const stops = await stopsOf(timetable, station);
  const own = onlyPlaced(stops).filter((stop) => stop.modes.includes(mode));
  if (own.length === 0) return { ...station, placed: false };
  const { center } = viewportAround(own, { width: 1, height: 1 }, 0);
  return { ...station, ...center };
}
