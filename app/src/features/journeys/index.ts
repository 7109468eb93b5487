export { JourneyLegs } from './presentation/journey-legs';
export { JourneyMap } from './presentation/journey-map';
export {
  cautions,
  changeText,
  spokenJourney,
} from './presentation/journey-words';
export { JourneyResults } from './presentation/journey-results';
