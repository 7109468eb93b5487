export type { LinkedStop } from './domain/linked-stop';
export { DayEnds } from './presentation/day-ends';
export { LineFilter } from './presentation/line-filter';
export { NextDepartures } from './presentation/next-departures';
export { ScheduleList } from './presentation/schedule-list';
export { ScheduleNotes } from './presentation/schedule-notes';
export { TripStops } from './presentation/trip-stops';
export { useLineFilter } from './presentation/use-line-filter';
export { useStopCalls } from './presentation/use-stop-calls';
