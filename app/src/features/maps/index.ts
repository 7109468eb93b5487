export { MapDownloads } from './presentation/map-downloads';
export { SystemMap } from './presentation/system-map';
export { MapUpkeep } from './presentation/map-upkeep';
export { StreetsOffer } from './presentation/streets-offer';
