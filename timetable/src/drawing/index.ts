// What the app and the system maps share of drawing a map.
export * from './contrast';
export {
  LEADING,
  Obstacles,
  boxAround,
  extentOf,
  placeLabels,
  textWidth,
  wrapped,
  type LabelRequest,
  type PlacedLabel,
} from './labels';
export { fallbackColors, lineColors } from './line-colors';
export * from './plane';
export { matchStops, nearestOnSegment, passesNear } from './shape-matching';
export { inLane, svgPath } from './svg-path';
