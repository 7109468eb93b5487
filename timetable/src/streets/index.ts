// The street file: its format, what a view draws of it, and walks along it.
export * from './format';
export * from './grid';
export { writeLines, type Line } from './lines';
export { writeNames } from './name-list';
export { MAX_SNAP_M } from './snap';
export { openStreets, type Streets } from './street-file';
export { streetTiles, type StreetTile } from './street-tiles';
export { walkBetween, walkToStop, type Walk } from './walk';
