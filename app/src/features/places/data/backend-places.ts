import { PLACES } from '@offline-transit/timetable/contract';
import { fetchJson } from '@/core/domain';
import type { PlacesSource } from '../domain/places-source';

export const backendPlaces: PlacesSource = {
  near: ({ lat, lon }) =>
    fetchJson(`/places?lat=${lat.toFixed(6)}&lon=${lon.toFixed(6)}`, PLACES),
};
