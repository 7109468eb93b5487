import { lineDay, loadLinePatterns } from '@offline-transit/timetable/queries';
import type { Random } from '../support/random';
import { lineKey, pickDate, type Pair } from './pair';
import { serviceDayStart } from './plain/clock';
import { runsOn } from './plain/feed';
import { groupBy, withoutRepeatsInARow } from './plain/lists';

function inOrder(wanted: string[], list: string[]) {
  let at = -1;
  return withoutRepeatsInARow(wanted).every(
    (key) => (at = list.indexOf(key, at + 1)) >= 0,
  );
}

/** Every trip's stations appear, in its order, on a direction of its line. */
export async function expectEveryBranch({ timetable, product, plain }: Pair) {
  const { network } = plain;
  const keys = timetable.lines.map(lineKey);
  expect(keys).toEqual([...new Set(keys)]);
  expect(keys).toEqual(
    expect.arrayContaining([...network.patternsOfLine.keys()]),
  );

  for (const line of timetable.lines) {
    const { directions } = await loadLinePatterns(timetable, line);
    const lists = directions.map((direction) =>
      direction.stations.map(product.keyOf),
    );
    const sequences = network.patternsOfLine
      .get(lineKey(line))!
      .map((pattern) => network.stationsOf(pattern).map(({ key }) => key));
    const unlisted = sequences.filter(
      (sequence) => !lists.some((list) => inOrder(sequence, list)),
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
      .map((trip) => trip.at);
    const span = (times: number[]) => [Math.min(...times), Math.max(...times)];
    expect([line.label, date, span(ends)]).toEqual([
      line.label,
      date,
      span(starts),
    ]);
  }
}
