export { BoardingPoints, boardingSpots } from './presentation/boarding-points';
export { MISSING_STOP } from './presentation/missing-stop';
export { StationList } from './presentation/station-list';
