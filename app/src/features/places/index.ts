export { backendPlaces } from './data/backend-places';
export { placesSource } from './domain/places-source';
export { NearbyPlaces } from './presentation/nearby-places';
