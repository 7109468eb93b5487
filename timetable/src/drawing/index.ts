// What the app and the system maps share of drawing a map.
export {
  Obstacles,
  boxAround,
  labelBoxes,
  placeLabels,
  textWidth,
  type LabelRequest,
  type PlacedLabel,
} from './labels';
export { contrast, lineColors } from './line-colors';
export * from './plane';
export { matchStops, passesNear } from './shape-matching';
export { svgPath } from './svg-path';
