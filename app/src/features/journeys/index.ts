export { farBetter } from './domain/comparisons';
export { AIMS, type Aim } from './domain/question';
export { stationsUsed } from './domain/journey-parts';
export { JourneyLines } from './presentation/journey-lines';
export { JourneyMap } from './presentation/journey-map';
export { JourneyResults } from './presentation/journey-results';
export { JourneyRow, type JourneyRowProps } from './presentation/journey-row';
export { JourneyStops } from './presentation/journey-stops';
export {
  cautions,
  changeText,
  spokenJourney,
  walkText,
} from './presentation/journey-words';
