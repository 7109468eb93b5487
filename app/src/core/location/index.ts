export {
  isAllowed,
  isRefused,
  locationSource,
  type Access,
  type Fix,
} from './domain/location';
export { useHeading } from './use-heading';
export { useInView } from './use-in-view';
export {
  currentFix,
  locateRider,
  useLocation,
  useRider,
  type RiderLocation,
} from './use-location';
