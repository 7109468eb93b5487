export { StationList } from './presentation/station-list';
export {
  StopPositions,
  accessText,
  stopPositions,
} from './presentation/stop-positions';
