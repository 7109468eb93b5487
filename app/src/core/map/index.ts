export { Covered } from './covered';
export { DrawnMap } from './drawn-map';
export { FullMap } from './full-map';
export { Land } from './land';
export { MapLayout } from './map-layout';
export { PanelHead } from './panel';
export { PathMap, type PathStop } from './path-map';
export { TransitMap, useOnlineMap } from './transit-map';
export { ZoomableImage } from './zoomable-image';
