export { AccessBanner } from './presentation/access-banner';
export { Directions } from './presentation/directions';
export { NearestMap } from './presentation/nearest-map';
export { NearestPanel } from './presentation/nearest-panel';
export { useNearest } from './presentation/use-nearest';
