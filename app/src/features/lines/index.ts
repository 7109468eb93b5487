export { LineList } from './presentation/line-list';
export { LineStopRow } from './presentation/line-stop-row';
export { TripEnds } from './presentation/trip-ends';
export { useLinePatterns } from './presentation/use-line-patterns';
