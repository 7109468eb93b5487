import {
  findStops,
  loadStopCalls,
  stopSchedule,
  type Departure,
  type EmptyReason,
  type HeadsignGroup,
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

interface DeparturesOptions extends QueryOptions {
  stop: string;
  date: IsoDate;
  time?: number;
}

const REASONS: Record<EmptyReason, string> = {
  'not-covered': 'There are no departures to show.',
  'arrivals-only': 'Vehicles only arrive here that day.',
  'no-service': 'There is no service here that day.',
  'no-more': 'There are no more departures that day.',
};

export async function departures(options: DeparturesOptions): Promise<void> {
  const { date, time } = options;
  const timetable = await openData(options.data);
  const { zone } = timetable;
  const stationStops =
    (await findStops(timetable, options.stop, date)) ??
    noSuchStop(timetable, options.stop);
  const stopCalls = await loadStopCalls(timetable, stationStops);
  const wholeDay = time === undefined;
  const when = wholeDay ? date : zone.instantOf({ date, minutes: time });
  const { coverage, empty, ...schedule } = stopSchedule(stopCalls, when);
  const listed = wholeDay ? schedule.serviceDay : schedule.departures;

  logCoverage(coverage);
  if (listed.length === 0) {
    const next = empty?.next && ` Next: ${wallText(timetable, empty.next.at)}.`;
    log(REASONS[empty?.reason ?? 'no-service'] + (next ?? ''));
  }

  if (options.json) {
    return printJson(
      listed.map((each) => ({
        at: zone.isoText(each.at),
        serviceDate: each.serviceDate,
        stopId: each.stop.id,
        line: each.group.line.label,
        headsign: each.group.headsign,
        first: each.first,
        last: each.last,
        approximate: each.approximate,
        tripName: each.tripName,
        wheelchair: each.wheelchair,
        pickup: each.pickup,
      })),
    );
  }
  printTable(
    listed.map((each) => ({
      Time: wallText(timetable, each.at),
      Line: each.group.line.label,
      To: destinationOf(each.group),
      Stop: each.stop.id,
      Notes: notesOn(each).filter(Boolean).join(', '),
    })),
  );
}

function notesOn(departure: Departure): (string | false | null)[] {
  const { first, last, approximate, pickup, tripName, wheelchair } = departure;
  return [
    first && 'first',
    last && 'last',
    approximate && 'approximate',
    pickup === 'phone' && 'phone ahead',
    pickup === 'driver' && 'ask the driver',
    tripName && `trip ${tripName}`,
    wheelchair !== null && `${wheelchair ? '' : 'no '}wheelchair access`,
  ];
}

function destinationOf({ headsign, via, aside }: HeadsignGroup): string {
  return headsign + (via ? ` via ${via}` : '') + (aside ? ` (${aside})` : '');
}
