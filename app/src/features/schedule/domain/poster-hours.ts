import type {
  Departure,
  GroupSchedule,
} from '@offline-transit/timetable/queries';
import {
  MINUTE,
  type Instant,
  type IsoDate,
  type Zone,
} from '@offline-transit/timetable/time';

export interface PosterHour {
  /** When the hour begins; the hour that clocks repeat is two of these. */
  start: Instant;
  hour: number;
  date: IsoDate;
  departures: Departure[];
}

/** A group's service day by hour, after what is left of the night before. */
export function posterHours(
  zone: Zone,
  date: IsoDate,
  group: GroupSchedule,
): PosterHour[] {
  const carried = group.departures.filter(
    ({ serviceDate }) => serviceDate !== date,
  );
  const hours: PosterHour[] = [];
  for (const departure of [...carried, ...group.serviceDay].sort(
    (a, b) => a.at - b.at,
  )) {
    const wall = zone.wallTime(departure.at);
    const start =
      (Math.floor(departure.at / MINUTE) - (wall.minutes % 60)) * MINUTE;
    if (hours.at(-1)?.start !== start) {
      hours.push({
        start,
        hour: Math.floor(wall.minutes / 60),
        date: wall.date,
        departures: [],
      });
    }
    hours.at(-1)!.departures.push(departure);
  }
  return hours;
}

const DEPARTURES_IN_VIEW = 60;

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
