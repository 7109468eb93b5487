// Opening a schedule, and every question that it answers.
export { coverageOf, servesFully, type Coverage } from './calendar/coverage';
export { gapAround, type ListedCoverage } from './calendar/listed-coverage';
export { LONGEST_NIGHT_GAP, type Ends, type When } from './calendar/tonight';
export { serviceDayDepartures, type Departure } from './departures/service-day';
export {
  feedsOf,
  groupsLeaving,
  loadStopCalls,
  onlyLine,
  type StopCalls,
} from './departures/stop-calls';
export * from './departures/stop-schedule';
export { unusualDay, type UnusualDay } from './departures/unusual-day';
export type { HeadsignGroup } from './departures/via';
export { MODES, type Mode } from './format/modes';
export { LEAST_CHANGE } from './format/transfers';
export { connectionBetween } from './journeys/connection';
export * from './journeys/find-leg';
export * from './journeys/journey';
export * from './journeys/other-ways';
export { earliestJourney, planJourneys } from './journeys/plan';
export * from './journeys/rematch';
export { branchPaths, branchesOf } from './lines/branches';
export * from './lines/find-line';
export * from './lines/line-day';
export {
  loadLinePatterns,
  type LineDirection,
  type LinePatterns,
} from './lines/line-patterns';
export type { Line } from './network/line';
export * from './network/station';
export type { Pause } from './raptor/steps';
export { findStation, findStops } from './stations/find-stops';
export * from './stations/nearest';
export * from './stations/rematch';
export { lineEnds } from './tables/line-ends';
export { lanesWithin, strokesWithin, type Stroke } from './tables/shapes';
export type { Sql, SqlValue } from './tables/sql';
export { MAX_SEARCH_LENGTH, stationsMatching } from './tables/station-search';
export { networkCorners, stationsWithin } from './tables/stations';
export { stopsOf } from './tables/stops';
export { openTimetable, type Timetable } from './tables/timetable';
export { HEADER_QUERY, headerFrom } from './tables/upgrade';
export { wholeTables, type WholeTables } from './tables/whole-tables';
export * from './trips/leg';
export { legPath } from './trips/leg-path';
export {
  findTrip,
  type StopTime,
  type Trip,
  type TripHead,
} from './trips/trip';
