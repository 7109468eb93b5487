import {
  findStation,
  planJourneys,
  type Mode,
  type Station,
} from '@offline-transit/timetable/queries';
import type { IsoDate } from '@offline-transit/timetable/time';
import { log, printJson, printTable } from './output';
import {
  logCoverage,
  noSuchStop,
  openData,
  wallText,
  type QueryOptions,
} from './query';

interface RouteOptions extends QueryOptions {
  from: string;
  to: string;
  mode: Mode;
  date: IsoDate;
  time: number;
}

export async function route(options: RouteOptions): Promise<void> {
  const { mode, date, time } = options;
  const timetable = await openData(options.data);
  const { zone } = timetable;
  const station = async (id: string): Promise<Station> =>
    (await findStation(timetable, id, date)) ?? noSuchStop(timetable, id);
  const [from, to] = [await station(options.from), await station(options.to)];
  if (from.id === to.id) throw new Error('Choose two different stops');

  const leavingAt = zone.instantOf({ date, minutes: time });
  const { journeys, coverage } = await planJourneys(timetable, {
    from,
    to,
    mode,
    leavingAt,
  });
  logCoverage(coverage);
  if (journeys.length === 0) {
    const unserved = [from, to].find(({ modes }) => !modes.includes(mode));
    log(
      unserved
        ? `No ${mode} line calls at ${unserved.name}.`
        : 'No trip, direct or with one change, leaves within 24 hours.',
    );
  }

  if (options.json) {
    return printJson(
      journeys.map(({ legs }) => ({
        legs: legs.map((leg) => ({
          line: leg.trip.line.label,
          fromStopId: leg.from.stop.id,
          toStopId: leg.to.stop.id,
          departure: zone.isoText(leg.departure),
          arrival: zone.isoText(leg.arrival),
        })),
      })),
    );
  }
  printTable(
    journeys.flatMap(({ legs }, number) =>
      legs.map((leg, i) => ({
        Trip: i === 0 ? String(number + 1) : '',
        Line: leg.trip.line.label,
        Leaves: wallText(timetable, leg.departure),
        From: leg.from.stop.station.name,
        Arrives: wallText(timetable, leg.arrival),
        To: leg.to.stop.station.name,
      })),
    ),
  );
}
