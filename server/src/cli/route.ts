import {
  findStation,
  LIST,
  planJourneys,
  type Journey,
  type JourneySearch,
  type Station,
  type Timetable,
} from '@offline-transit/timetable/queries';
import type { IsoDate } from '@offline-transit/timetable/time';
import { log, printJson, printTable } from './output';
import { logCoverage, noSuchStop, openData, type QueryOptions } from './query';
import { whyNoJourney } from './route-advice';
import { journeyRows } from './route-table';

interface RouteOptions extends QueryOptions {
  from: string;
  to: string;
  mode: JourneySearch['mode'];
  date: IsoDate;
  time: number;
  maxChanges: number;
  maxWalk: number;
  arriveBy?: boolean;
}

export async function route(options: RouteOptions): Promise<void> {
  const { mode, date, time, maxChanges, maxWalk } = options;
  const timetable = await openData(options.data);
  const station = async (id: string): Promise<Station> =>
    (await findStation(timetable, id, date)) ?? noSuchStop(timetable, id);
  const [from, to] = [await station(options.from), await station(options.to)];
  if (from.id === to.id) throw new Error('Choose two different stops');

  const at = timetable.zone.instantOf({ date, minutes: time });
  const when = options.arriveBy ? { arrivingBy: at } : { leavingAt: at };
  const search = { from, to, mode, ...when };
  const limits = { ...LIST, maxChanges, maxWalk };
  const { journeys, coverage } = await planJourneys(timetable, search, limits);
  logCoverage(coverage);
  if (journeys.length === 0) log(await whyNoJourney(timetable, search, limits));

  if (options.json) {
    return printJson(journeys.map((each) => journeyJson(timetable, each)));
  }
  printTable(
    journeys.flatMap((journey, number) =>
      journeyRows(timetable, journey).map((row, i) => ({
        Trip: i === 0 ? String(number + 1) : '',
        ...row,
      })),
    ),
  );
}

function journeyJson({ zone }: Timetable, journey: Journey): object {
  return {
    departure: zone.isoText(journey.departure),
    arrival: zone.isoText(journey.arrival),
    legs: journey.legs.map((leg) => ({
      line: leg.trip.line.label,
      fromStopId: leg.from.stop.id,
      toStopId: leg.to.stop.id,
      departure: zone.isoText(leg.departure),
      arrival: zone.isoText(leg.arrival),
      stayAboard: leg.stayAboard,
    })),
    walks: journey.walks.map(({ before, from, to, distanceM, walkMin }) => ({
      before,
      fromStopId: from.id,
      toStopId: to.id,
      distanceM,
      walkMin,
    })),
  };
}
