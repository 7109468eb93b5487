export { StopPositions, stopPositions } from './presentation/stop-positions';
export { MISSING_STOP } from './presentation/missing-stop';
export { StationList } from './presentation/station-list';
