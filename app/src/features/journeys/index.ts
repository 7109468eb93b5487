export { JourneyLegs } from './presentation/journey-legs';
export { JourneyMap } from './presentation/journey-map';
export { JourneyResults } from './presentation/journey-results';
