export * from './presentation/stop-positions';

export { StationList } from './presentation/station-list';
