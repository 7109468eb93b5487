import { groupBy } from './lists';
import { parseRows, readRows, readText, type Row } from './tables';

export interface StopTimes {
  /** The stops that a trip calls at, in order. */
  stopIds: string[];
  /** The positions among them at which the feed forbids each. */
  noPickup: number[];
  noDropOff: number[];
  /** Absent for a trip that the sample leaves out. */
  rows?: Row[];
}

const isTimed = (row: Row) => row.arrival_time || row.departure_time;

const forbidding = (types: (string | undefined)[]) =>
  [...types.keys()].filter((i) => types[i] === '1');

/** One trip's rows in order, which are none unless both fixed ends have a time. */
function stopTimesOf(ordered: Row[]): StopTimes {
  const visits: Row[][] = [];
  for (const row of ordered) {
    if (visits.at(-1)?.[0].stop_id === row.stop_id) visits.at(-1)!.push(row);
    else visits.push([row]);
  }
  const rows = visits.map((own) => {
    if (own.length === 1) return own[0];
    const times = own
      .flatMap((row) => [row.arrival_time, row.departure_time])
      .filter(Boolean);
    return {
      ...own.at(-1),
      arrival_time: times[0] ?? '',
      departure_time: times.at(-1) ?? '',
      drop_off_type: own[0].drop_off_type,
    };
  });
  const fixed = rows.filter((row) => row.stop_id);
  const timed = fixed.length > 0 && isTimed(fixed[0]) && isTimed(fixed.at(-1)!);
  const kept = timed ? rows : [];
  return {
    stopIds: kept.map((row) => row.stop_id),
    noPickup: forbidding(kept.map((row) => row.pickup_type)),
    noDropOff: forbidding(kept.map((row) => row.drop_off_type)),
    rows: kept,
  };
}

function readWhole(feed: string) {
  const rows = readRows(feed, 'stop_times.txt').sort(
    (a, b) => +a.stop_sequence - +b.stop_sequence,
  );
  return new Map(
    [...groupBy(rows, (row) => row.trip_id)].map(
      ([id, own]): [string, StopTimes] => [id, stopTimesOf(own)],
    ),
  );
}

function readSample(feed: string, through: Set<string>) {
  const text = readText(feed, 'stop_times.txt');
  if (text.includes('"')) throw new Error('Quoted cells need a full reading');
  const [header, ...lines] = text.trim().split(/\r?\n/);
  const columns = header.split(',');
  const [tripIdOf, stopIdOf, sequenceOf, pickupOf, dropOffOf] = [
    'trip_id',
    'stop_id',
    'stop_sequence',
    'pickup_type',
    'drop_off_type',
  ].map((name) => {
    if (!columns.includes(name)) return () => '';
    const cell = new RegExp(`^(?:[^,]*,){${columns.indexOf(name)}}([^,]*)`);
    return (line: string) => cell.exec(line)![1].trim();
  });
  return new Map(
    [...groupBy(lines, tripIdOf)].map(([id, own]): [string, StopTimes] => {
      const ordered = own
        .map((line) => ({ line, sequence: +sequenceOf(line) }))
        .sort((a, b) => a.sequence - b.sequence)
        .map(({ line }) => line);
      const stopIds = ordered.map(stopIdOf);
      const repeats = stopIds.some((stopId, i) => stopId === stopIds[i - 1]);
      if (repeats || stopIds.some((stopId) => through.has(stopId))) {
        return [id, stopTimesOf(parseRows([header, ...ordered].join('\n')))];
      }
      const noPickup = forbidding(ordered.map(pickupOf));
      const noDropOff = forbidding(ordered.map(dropOffOf));
      return [id, { stopIds, noPickup, noDropOff }];
    }),
  );
}

/**
 * Each trip's stop times, by trip id.
 * @param through Parses in full only the trips that call at these stops, which
 * is all that there is time for in a very large feed.
 */
export const readStopTimes = (feed: string, through?: Set<string>) =>
  through ? readSample(feed, through) : readWhole(feed);
