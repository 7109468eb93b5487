export { MapDownloads } from './presentation/map-downloads';
export { MapUpkeep } from './presentation/map-upkeep';
export { StreetsOffer } from './presentation/streets-offer';
