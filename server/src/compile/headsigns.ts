import { foldWords } from '@offline-transit/timetable/format';
import { memoize } from 'es-toolkit';
import type { GtfsStop } from '../gtfs/stops';
import type { FeedTrips, RoutePattern } from './feed-trips';
import { commonest } from './order';

const ONLY_A_DIRECTION = new RegExp(
  `^(${[
    '(north|south)?(east|west)?(bound)?|[nsew]b|(in|out)(bound|ward)',
    '(anti|counter)?clockwise|up|down',
    'nord|sud|est|ouest|aller|retour',
    'norte|sur|sul|este|oeste|ida|vuelta|volta',
    '上り|下り|[内外右左]回り',
  ].join('|')})$`,
);

export interface Headsigns {
  /** The one that most calls show. */
  usual: string;
  /** For each call; null where it is the usual one. */
  atCalls: (string | null)[];
}

const fold = memoize((text: string) => foldWords(text).join(''));

/** A headsign that is blank or only a direction gains the last station's name. */
export function shownAs(given: string, lastStation: string): string {
  const words = fold(given);
  if (!words) return lastStation;
  const vague = words !== fold(lastStation) && ONLY_A_DIRECTION.test(words);
  return vague ? towards(given, lastStation) : given;
}

export const towards = (direction: string, station: string): string =>
  `${direction} to ${station}`;

/** Settles what vehicles show, given their last station's name. */
export function headsignsOf(
  { calls, headsign }: RoutePattern,
  lastStation: string,
): Headsigns {
  const shown = calls.map((call) =>
    shownAs(call.headsign || headsign, lastStation),
  );
  const usual = commonest(shown.slice(0, Math.max(1, shown.length - 1)))!;
  const ends = (index: number): boolean =>
    index === calls.length - 1 && calls[index]!.pickup === 1;
  return {
    usual,
    atCalls: shown.map((text, i) => (text === usual || ends(i) ? null : text)),
  };
}

/** Blanks a feed's stop headsigns where nine in ten only name the next stop. */
export function dropNextStopHeadsigns({
  routePatterns,
  notes,
}: FeedTrips): void {
  const names = ({ name, parent }: GtfsStop, headsign: string): boolean =>
    [name, parent?.name ?? name].map(fold).includes(fold(headsign));
  let given = 0;
  let matching = 0;
  let example = '';
  for (const { calls, trips } of routePatterns) {
    for (const [index, { headsign }] of calls.entries()) {
      const next = calls[index + 1];
      if (!headsign || !next) continue;
      given += trips.length;
      if (!names(next.stop, headsign)) continue;
      matching += trips.length;
      example ||= headsign;
    }
  }
  if (given === 0 || matching * 10 < given * 9) return;
  const place = { file: 'stop_times.txt', column: 'stop_headsign' };
  notes.at('nextStopHeadsign', place, JSON.stringify(example), given);
  for (const { calls } of routePatterns) {
    for (const call of calls) call.headsign = '';
  }
}
