import {
  loadStopCalls,
  planJourneys,
  stopSchedule,
  stopsOf,
  type JourneyPlan,
  type Mode,
  type Station,
  type Timetable,
  type When,
} from '@offline-transit/timetable/queries';

export interface JourneyEnds {
  from: Station;
  to: Station;
  mode: Mode;
}

/** A date without a time starts at that service day's first departure. */
export async function planFrom(
  timetable: Timetable,
  ends: JourneyEnds,
  when: When,
): Promise<JourneyPlan> {
  if (typeof when === 'number') {
    return planJourneys(timetable, { ...ends, leavingAt: when });
  }
  const { from: station, mode } = ends;
  const stops = await stopsOf(timetable, station);
  const calls = await loadStopCalls(timetable, { station, stops }, mode);
  return planFrom(timetable, ends, stopSchedule(calls, when).from);
}
