import { lineKey, type Pair } from './pair';
import type { Numberings } from './plain/directions';
import { groupBy } from './plain/lists';

interface StoredCall {
  pattern: number;
  line: number;
  direction: number;
  stop: number;
}

const patternText = (direction: number, stopIds: string[]) =>
  `${direction}: ${stopIds.join(' > ')}`;

const textsOf = (numbering: Numberings[number]) =>
  [...numbering].map(([{ stops }, direction]) =>
    patternText(
      direction,
      stops.map(({ id }) => id),
    ),
  );

/** The product's patterns with their directions, by line key. */
async function compiledPatterns({ timetable, product }: Pair) {
  const stopIds = new Map(
    product.stations.flatMap(({ stops }) =>
      stops.map(({ row, id }) => [row, id]),
    ),
  );
  const calls = await timetable.sql.all<StoredCall>(
    `SELECT pattern, line, direction, stop
     FROM call JOIN pattern ON pattern.id = call.pattern ORDER BY call.id`,
    [],
  );
  const byLine = groupBy(calls, ({ line }) => line);
  return new Map(
    timetable.lines.map((line) => [
      lineKey(line),
      [...groupBy(byLine.get(line.row)!, (call) => call.pattern).values()].map(
        (own) =>
          patternText(
            own[0].direction,
            own.map(({ stop }) => stopIds.get(stop)!),
          ),
      ),
    ]),
  );
}

/** Each line has the feed's patterns, split into directions as the rules allow. */
export async function expectSameDirections(pair: Pair) {
  const { network } = pair.plain;
  const compiled = await compiledPatterns(pair);
  expect(new Set(compiled.keys())).toEqual(
    new Set(network.patternsOfLine.keys()),
  );
  for (const [line, patterns] of network.patternsOfLine) {
    const actual = compiled.get(line)!;
    const isMet = (texts: string[]) => texts.every((t) => actual.includes(t));
    const allowed = [
      ...new Set(patterns.map((pattern) => network.numberingsOf(pattern))),
    ].map((numberings) => numberings.map(textsOf));
    const accounted = allowed.flat().filter(isMet).flat();
    expect({
      line,
      wanted: allowed.filter((options) => !options.some(isMet)),
      unwanted: actual.filter((text) => !accounted.includes(text)),
    }).toEqual({ line, wanted: [], unwanted: [] });
  }
}
