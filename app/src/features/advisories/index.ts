export { listedAdvisories } from './domain/selection';
export { AdvisoryCard } from './presentation/advisory-card';
export { AdvisoryLine } from './presentation/advisory-line';
export { lastUpdatedText } from './presentation/advisory-words';
export {
  refreshAdvisories,
  useAdvisories,
} from './presentation/use-advisories';
export {
  useAdvisoryHint,
  useAdvisoryText,
  type AdvisoryScope,
} from './presentation/use-advisories-about';
