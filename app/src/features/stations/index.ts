export { StationList } from './presentation/station-list';
export { StationRow } from './presentation/station-row';
export { StopPositions, stopPositions } from './presentation/stop-positions';
export * from './presentation/use-recent-stations';
