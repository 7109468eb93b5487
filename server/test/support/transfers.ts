import { runsOn, unpack } from '@offline-transit/timetable/format';
import {
  wholeTables,
  type Timetable,
} from '@offline-transit/timetable/queries';
import { clockText, dayOf } from '@offline-transit/timetable/time';
import { chunk } from 'es-toolkit';

/**
 * A schedule's `transfer` and `continuation` rows as sorted lines of text, in which
 * a trip is its line and start: `A1+A2/R > B#S@08:00 300`, `R@08:00 > S@08:12`.
 *
 * @param date Keeps only what holds on that service day.
 */
export async function storedRules(timetable: Timetable, date?: string) {
  const tables = await wholeTables(timetable);
  const { lines, services } = timetable.header;
  const holds = (service: number | null, days = 0) =>
    !date || service === null || runsOn(services[service]!, dayOf(date) + days);

  function tripAt(id: number, position: number) {
    const row = tables.pattern[id]!;
    const run = unpack(row.serviceEnds).findIndex((end) => position < end);
    const start = clockText(unpack(row.starts)[position]! / 60);
    return {
      text: `${lines[row.line]!.shortName}@${start}`,
      service: unpack(row.services)[run]!,
    };
  }

  const end = (stops: string, line: number | null, trips: string | null) =>
    unpack(stops)
      .map((stop) => tables.stop[stop]!.sourceId)
      .join('+') +
    (line === null ? '' : `/${lines[line]!.shortName}`) +
    chunk(trips ? unpack(trips) : [], 2)
      .map(([id, position]) => `#${tripAt(id!, position!).text}`)
      .sort()
      .join('');

  const transfers = tables.transfer
    .filter(({ service }) => holds(service))
    .map((row) => {
      const from = end(row.fromStops, row.fromLine, row.fromTrips);
      const to = end(row.toStops, row.toLine, row.toTrips);
      const otherwise = row.rank === 0 ? 'link' : 'usual';
      const rule = row.forbidden ? 'never' : (row.minimum ?? otherwise);
      return { ...row, text: `${from} > ${to} ${rule}` };
    });
  const continuations = tables.continuation.flatMap((row) =>
    unpack(row.fromTrips).flatMap((position, at) => {
      const from = tripAt(row.fromPattern, position);
      const to = tripAt(row.toPattern, unpack(row.toTrips)[at]!);
      if (!holds(from.service) || !holds(to.service, row.days)) return [];
      return `${from.text} > ${to.text}${row.days ? ' next day' : ''}`;
    }),
  );
  return {
    transfers: transfers.map(({ text }) => text).sort(),
    ranks: Object.fromEntries(transfers.map(({ text, rank }) => [text, rank])),
    continuations: continuations.sort(),
  };
}
