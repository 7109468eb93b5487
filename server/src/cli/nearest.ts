import type { Point } from '@offline-transit/timetable/geo';
import { nearestStations, type Mode } from '@offline-transit/timetable/queries';
import { log, printJson, printTable } from './output';
import { openData, type QueryOptions } from './query';

interface NearestOptions extends QueryOptions, Point {
  mode: Mode;
}

export async function nearest(options: NearestOptions): Promise<void> {
  const timetable = await openData(options.data);
  const nearby = await nearestStations(timetable, options, options.mode);
  if (nearby.length === 0)
    log(`This schedule has no ${options.mode} stations.`);

  if (options.json) {
    return printJson(
      nearby.map(({ station, stop, stops, distanceM, walkMin }) => ({
        id: station.id,
        name: station.name,
        lat: stop.lat,
        lon: stop.lon,
        distanceM,
        walkMin,
        stopIds: stops.map(({ id }) => id),
      })),
    );
  }
  printTable(
    nearby.map(({ station, distanceM, walkMin }) => ({
      Station: station.name,
      Distance: `${distanceM} m`,
      Walk: `${walkMin} min`,
      Id: station.id,
    })),
  );
}
