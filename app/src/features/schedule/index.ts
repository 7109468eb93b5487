export { DayEnds } from './presentation/day-ends';
export { LineFilter } from './presentation/line-filter';
export { NextDepartures } from './presentation/next-departures';
export { ScheduleList } from './presentation/schedule-list';
export { ScheduleNotes } from './presentation/schedule-notes';
export { TripStops } from './presentation/trip-stops';
export { useStopCalls, type LinkedStop } from './presentation/use-stop-calls';
