// Dates, instants and the agency's zone.
export * from './dates';
export { Zone, type WallTime, type ZoneOffset } from './zone';
