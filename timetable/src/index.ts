export * from './format/header';
export * from './format/ids';
export * from './format/modes';
export * from './format/packed';
export * from './format/paths';
export * from './format/rows';
export * from './format/schema';
export * from './format/search-keys';
export * from './geo/distance';
export * from './text/fold';
export * from './time/calendar';
export * from './time/dates';
export * from './time/zone';
export * from './time/coverage';
export * from './timetable';

export {
  groupsLeaving,
  loadStopCalls,
  onlyLine,
} from './departures/stop-calls';
export type { StopCalls } from './departures/stop-calls';
export { serviceDayDepartures } from './departures/service-day';
export type { Departure } from './departures/service-day';
export * from './departures/stop-schedule';
export * from './departures/unusual-day';
export type { HeadsignGroup } from './departures/via';
export * from './journeys/plan';
export * from './lines/find-line';
export * from './lines/line-day';
export * from './lines/line-patterns';
export * from './map/features';
export * from './map/labels';
export * from './map/leg-path';
export * from './map/plane';
export { distanceToSegment } from './map/segment';
export * from './map/svg-path';
export type { Stop } from './network/stop';
export type { Line } from './network/line';
export { contrast, lineColors } from './network/line-colors';
export type { PickDrop } from './network/pattern-trips';
export { linesOf } from './network/station';
export type { Station } from './network/station';
export { findTrip } from './network/trip';
export type { Trip, TripCall } from './network/trip';
export * from './stations/find-stops';
export * from './stations/nearest';
export * from './stations/rematch';
export * from './stations/search';
