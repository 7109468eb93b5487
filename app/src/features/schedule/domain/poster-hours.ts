import {
  MINUTE,
  type Departure,
  type GroupSchedule,
  type Instant,
  type IsoDate,
  type Zone,
} from '@offline-transit/timetable';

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
