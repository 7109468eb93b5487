export { MapDownloads } from './presentation/map-downloads';
export { SystemMap } from './presentation/system-map';
