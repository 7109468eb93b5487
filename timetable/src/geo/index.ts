// Distances and bearings.
export {
  METRES_PER_DEGREE,
  RADIANS,
  WORLD,
  bearingBetween,
  closestTo,
  metresAlong,
  metresBetween,
  spherePoint,
  walkMinutes,
  wrapDegrees,
  type Bounds,
  type Point,
} from './distance';
export { onlyPlaced, type Placeable } from './placed';
