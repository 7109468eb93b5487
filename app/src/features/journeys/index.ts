export { JourneyLegs } from './presentation/journey-legs';
export { JourneyMap } from './presentation/journey-map';
export * from './presentation/journey-words';
export { JourneyResults } from './presentation/journey-results';
