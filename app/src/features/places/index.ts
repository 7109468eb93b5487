export { NearbyPlaces } from './presentation/nearby-places';
