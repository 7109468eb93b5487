import { unpack } from '@offline-transit/timetable/format';
import { lineDay, loadLinePatterns } from '@offline-transit/timetable/queries';
import type { Random } from '../support/random';
import { lineKey, pickDate, type Pair } from './pair';
import { serviceDayStart } from './plain/clock';
import { runsOn } from './plain/feed';
import { groupBy } from './plain/tables';

function inOrder(wanted: number[], list: number[]) {
  let at = -1;
  return wanted.every(
    (row, i) => row === wanted[i - 1] || (at = list.indexOf(row, at + 1)) >= 0,
  );
}

/** Every trip's stations appear, in its order, on a direction of its line. */
export async function expectEveryBranch({ timetable, plain, stationOf }: Pair) {
  const trips = groupBy(plain.trips, (trip) => trip.line.key);
  const keys = timetable.lines.map(lineKey);
  expect(keys).toEqual([...new Set(keys)]);
  expect(keys).toEqual(expect.arrayContaining([...trips.keys()]));

  for (const line of timetable.lines) {
    const { directions } = await loadLinePatterns(timetable, line);
    const lists = directions.map((direction) =>
      direction.stations.map(({ row }) => row),
    );
    // The file's own patterns cover the trips that were not read plainly.
    const stored = await timetable.sql.all<{ stations: string }>(
      'SELECT stations FROM pattern WHERE line = ?',
      [line.row],
    );
    const sequences = [
      ...stored.map(({ stations }) => unpack(stations)),
      ...(trips.get(lineKey(line)) ?? []).map(({ calls }) =>
        calls.map(({ stop }) => stationOf.get(stop.id)!.station.row),
      ),
    ];
    const unlisted = sequences.filter(
      (rows) => !lists.some((list) => inOrder(rows, list)),
    );
    expect([line.label, unlisted]).toEqual([line.label, []]);
    expect(new Set(lists.flat())).toEqual(new Set(sequences.flat()));
  }
}

/** A line's first and last trips of a date are those of the feed. */
export async function expectSameLineEnds(pair: Pair, random: Random) {
  const { timetable, plain } = pair;
  const trips = groupBy(plain.trips, (trip) => trip.line.key);
  expect(timetable.lines).toHaveLength(trips.size);
  for (const line of timetable.lines) {
    const own = trips.get(lineKey(line))!;
    const date = pickDate(pair, own[0].calls[0].stop.id, random);
    const starts = own
      .filter((trip) => runsOn(trip, date))
      .flatMap(({ calls, runs }) => {
        const boarding = calls.find((call) => call.canBoard);
        return boarding
          ? runs.map((run) => run.shift + boarding.departure)
          : [];
      })
      .map((second) => serviceDayStart(plain.timezone, date) + second);
    const linePatterns = await loadLinePatterns(timetable, line);
    const ends = linePatterns.directions
      .map((direction) => lineDay(linePatterns, direction, date))
      .flatMap(({ first, last }) => (first && last ? [first, last] : []))
      .map((trip) => trip.departure);
    const span = (times: number[]) => [Math.min(...times), Math.max(...times)];
    expect([line.label, date, span(ends)]).toEqual([
      line.label,
      date,
      span(starts),
    ]);
  }
}
