export { DrawnMap } from './drawn-map';
export { Land } from './land';
export { MapLayout } from './map-layout';
export { TransitMap, useStreets } from './transit-map';
export { ZoomableImage } from './zoomable-image';
