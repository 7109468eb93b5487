// Opening a schedule, and every question that it answers.
export { coverageOf, servesFully, type Coverage } from './calendar/coverage';
export { gapAround, type ListedCoverage } from './calendar/listed-coverage';
export * from './calendar/tonight';
export * from './departures/service-day';
export {
  feedsOf,
  groupsLeaving,
  loadStopCalls,
  onlyLine,
  type StopCalls,
} from './departures/stop-calls';
export * from './departures/stop-schedule';
export * from './departures/unusual-day';
export * from './departures/via';
export { MODES, type Mode } from './format/modes';
export { findLeg } from './journeys/find-leg';
export { planJourneys, type Journey, type Leg } from './journeys/plan';
export * from './journeys/rematch';
export * from './lines/find-line';
export * from './lines/line-day';
export {
  loadLinePatterns,
  type LineDirection,
  type LinePatterns,
} from './lines/line-patterns';
export type { Line } from './network/line';
export * from './network/station';
export { findStation, findStops } from './stations/find-stops';
export * from './stations/nearest';
export * from './stations/rematch';
export * from './tables/shapes';
export type { Sql, SqlValue } from './tables/sql';
export { MAX_SEARCH_LENGTH, stationsMatching } from './tables/station-search';
export { networkCorners, stationsWithin } from './tables/stations';
export { stopsOf } from './tables/stops';
export { openTimetable, type Timetable } from './tables/timetable';
export { HEADER_QUERY, headerFrom } from './tables/upgrade';
export { wholeTables, type WholeTables } from './tables/whole-tables';
export * from './trips/leg-path';
export * from './trips/trip';
