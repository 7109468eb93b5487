import type {
  HeadsignGroup,
  ListedDeparture,
  StopSchedule,
} from '@offline-transit/timetable/queries';
import {
  MINUTE,
  type Instant,
  type IsoDate,
  type Zone,
} from '@offline-transit/timetable/time';
import { maxBy } from 'es-toolkit/array/maxBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

const DEPARTURES_IN_VIEW = 60;
const LETTERS = 'abcdefghijkmnpqrstuvwxyz';

export interface PosterHour {
  /** When the hour begins; the hour that clocks repeat is two of these. */
  start: Instant;
  hour: number;
  date: IsoDate;
  departures: ListedDeparture[];
}

/** A line and direction's service day by hour, after the running night. */
export function posterHours(
  zone: Zone,
  { groups }: StopSchedule,
): PosterHour[] {
  const all = groups.flatMap(({ departures, serviceDay, nightBefore }) => [
    ...departures,
    ...serviceDay,
    ...nightBefore,
  ]);
  const once = uniqBy(all, (d) => `${d.at} ${d.group.order} ${d.stop.row}`);
  const hours: PosterHour[] = [];
  for (const departure of once.sort((a, b) => a.at - b.at)) {
    const wall = zone.wallTime(departure.at);
    const start =
      (Math.floor(departure.at / MINUTE) - (wall.minutes % 60)) * MINUTE;
    if (hours.at(-1)?.start !== start) {
      const hour = Math.floor(wall.minutes / 60);
      hours.push({ start, hour, date: wall.date, departures: [] });
    }
    hours.at(-1)!.departures.push(departure);
  }
  return hours;
}

/**
 * A letter for each destination but the usual one.
 *
 * @param groups Those of any date, so that a letter keeps its meaning.
 */
export function posterLetters(
  groups: readonly HeadsignGroup[],
): Map<HeadsignGroup, string> {
  const letter = (at: number): string =>
    LETTERS[at % LETTERS.length]!.repeat(1 + at / LETTERS.length);
  return new Map(groups.slice(1).map((group, at) => [group, letter(at)]));
}

/** About the hours that a phone shows of a poster opened at `opening`. */
export function firstScreenful(
  hours: readonly PosterHour[],
  opening: PosterHour | undefined,
): PosterHour[] {
  const first = opening ? hours.indexOf(opening) : 0;
  let end = first;
  for (let count = 0; count < DEPARTURES_IN_VIEW && hours[end]; end++) {
    count += hours[end]!.departures.length;
  }
  // The foot of the hour before shows too.
  return hours.slice(Math.max(0, first - 1), end);
}

/** The first that still runs, of the line with most departures left. */
export function openingGroup({
  groups,
  departures,
}: StopSchedule): HeadsignGroup | undefined {
  const running = groups.filter((each) => each.departures.length > 0);
  return maxBy(
    running.map(({ group }) => group),
    ({ line }) => departures.filter(({ group }) => group.line === line).length,
  );
}
