export { DrawnMap } from './drawn-map';
export { MapLayout } from './map-layout';
export type { MapPin, MapProps } from './map-props';
export { TransitMap, useStreets } from './transit-map';
export { ZoomableImage } from './zoomable-image';
