// Dates, instants and the agency's zone.
export * from './dates';
export * from './day-runs';
export { Zone, type WallTime, type ZoneOffset } from './zone';
