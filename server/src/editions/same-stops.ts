import { nameKey } from '@offline-transit/timetable/format';
import { metresBetween } from '@offline-transit/timetable/geo';
import { memoize, sortBy, uniq } from 'es-toolkit';
import type { GtfsStop } from '../gtfs/stops';

/** How far a stop may move between editions under its id, or its code and name. */
export const MOVED_M = 300;
/** With less to go by, a pole that is further off is another one. */
const BESIDE_M = 50;
/** Less than the width of a street. */
const UNMOVED_M = 5;

interface Pair {
  earlier: GtfsStop;
  later: GtfsStop;
  metres: number;
  /** Which of the things that tell a stop differ, the weightiest first. */
  differences: string;
}

/** For each of an earlier edition's stops, the later one that is the same, if any. */
export function sameStops(
  earlier: GtfsStop[],
  later: GtfsStop[],
): Map<GtfsStop, GtfsStop> {
  const same = new Map<GtfsStop, GtfsStop>();
  const taken = new Set<GtfsStop>();
  for (const pair of sortBy(pairsOf(earlier, later), [
    'differences',
    'metres',
  ])) {
    if (same.has(pair.earlier) || taken.has(pair.later)) continue;
    same.set(pair.earlier, pair.later);
    taken.add(pair.later);
  }
  return same;
}

function pairsOf(earlier: GtfsStop[], later: GtfsStop[]): Pair[] {
  if (later.length === 0) return [];
  const wordsOf = memoize(nameKey);
  const keysOf = ({ id, code, name }: GtfsStop): string[] => [
    `id ${id}`,
    `name ${wordsOf(name)}`,
    ...(code ? [`code ${code}`] : []),
  ];
  const withKey = memoize<(key: string) => GtfsStop[]>(() => []);
  for (const stop of later) {
    for (const key of keysOf(stop)) withKey(key).push(stop);
  }

  function paired(a: GtfsStop, b: GtfsStop): Pair[] {
    // A departure shows its platform, so each edition has to keep its own.
    if (a.platform && b.platform && a.platform !== b.platform) return [];
    // Without a position, only its id, or its code and name, can tell a stop.
    const metres = a.placed && b.placed ? metresBetween(a, b) : MOVED_M;
    const id = a.id === b.id;
    const code = a.code !== '' && a.code === b.code;
    const name = wordsOf(a.name) === wordsOf(b.name);
    if (metres > (id || (code && name) ? MOVED_M : BESIDE_M)) return [];
    const differences = [metres <= UNMOVED_M, name, id, code]
      .map((equal) => (equal ? 0 : 1))
      .join('');
    return [{ earlier: a, later: b, metres, differences }];
  }

  return earlier.flatMap((stop) =>
    uniq(keysOf(stop).flatMap((key) => withKey(key))).flatMap((other) =>
      paired(stop, other),
    ),
  );
}
