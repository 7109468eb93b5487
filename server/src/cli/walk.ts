import {
  onlyPlaced,
  walkMinutes,
  type Point,
} from '@offline-transit/timetable/geo';
import { findStops } from '@offline-transit/timetable/queries';
import { walkToStop } from '@offline-transit/timetable/streets';
import { log, printJson, printTable } from './output';
import {
  noSuchStop,
  openData,
  openStreetsData,
  type QueryOptions,
} from './query';

/** To about a centimetre. */
const DECIMALS = 7;

interface WalkOptions extends QueryOptions, Point {
  to: string;
}

export async function walk(options: WalkOptions): Promise<void> {
  const { data, to, lat, lon } = options;
  const timetable = await openData(data);
  const { station, stops } =
    (await findStops(timetable, to)) ?? noSuchStop(timetable, to);
  const streets = await openStreetsData(data);
  if (!streets) {
    throw new Error(`${data} has no street map. Build it with --streets.`);
  }
  const placed = onlyPlaced(stops);
  if (placed.length === 0)
    throw new Error(`The feed gives "${to}" no position.`);
  const boarded = placed.filter((stop) => stop.boardingModes.length > 0);
  const { distanceM, path, straight } = await walkToStop(
    timetable,
    streets,
    { lat, lon },
    boarded.length > 0 ? boarded : placed,
  );
  if (straight) {
    log(
      'No path was found: an end is off the street map, too far, or cut off. This is the straight line.',
    );
  }

  if (options.json) {
    return printJson({
      distanceM,
      path: path.map((point) =>
        [point.lat, point.lon].map((value) => Number(value.toFixed(DECIMALS))),
      ),
      ...(straight && { straight }),
    });
  }
  printTable([
    {
      To: station.name,
      Distance: `${distanceM} m`,
      Walk: `${walkMinutes(distanceM)} min`,
      Path: straight ? 'straight line' : 'along the streets',
    },
  ]);
}
