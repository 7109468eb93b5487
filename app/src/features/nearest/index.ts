export { AccessBanner } from './presentation/access-banner';
export { Directions } from './presentation/directions';
export { NearestButtons } from './presentation/nearest-buttons';
export { NearestList, USUAL_LIST_HEIGHT } from './presentation/nearest-list';
export { NearestMap } from './presentation/nearest-map';
export { NearestRow, type NearestRowProps } from './presentation/nearest-row';
export { NearestToMe } from './presentation/nearest-to-me';
export { useNearest } from './presentation/use-nearest';
