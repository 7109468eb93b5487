import {
  MINUTE,
  type Departure,
  type Instant,
  type StopSchedule,
} from '@offline-transit/timetable';

/** Enough for both directions of two lines. */
const GROUPS_SHOWN = 4;

export interface NextDeparture {
  departure: Departure;
  /** It leaves before the walk would end. */
  tooSoon: boolean;
  /** Where it is too soon, the first of its group that the rider can catch. */
  catchable: Departure | undefined;
}

/** The next departure of the soonest few lines and destinations. */
export function nextByGroup(
  { groups, from }: StopSchedule,
  walkMin: number,
): NextDeparture[] {
  // `from` is the start of this minute, so the walk ends a little after this.
  const arrival: Instant = from + walkMin * MINUTE;
  return groups
    .flatMap(({ departures }) => {
      const [departure] = departures;
      if (!departure) return [];
      const tooSoon = departure.at <= arrival;
      const catchable = tooSoon
        ? departures.find(({ at }) => at > arrival)
        : undefined;
      return { departure, tooSoon, catchable };
    })
    .slice(0, GROUPS_SHOWN);
}
