export { StationList } from './presentation/station-list';
export { StopPositions, stopPositions } from './presentation/stop-positions';
