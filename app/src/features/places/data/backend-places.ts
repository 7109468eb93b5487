import * as z from 'zod/mini';
import { fetchJson } from '@/core/backend';
import type { PlacesSource } from '../domain/places-source';

const PLACES = z.array(
  z.object({
    name: z.string(),
    category: z.string(),
    rating: z.nullish(z.number()),
    distanceM: z.number(),
    credit: z.nullish(z.string()),
  }),
);

export const backendPlaces: PlacesSource = {
  near: ({ lat, lon }) =>
    fetchJson(`/places?lat=${lat.toFixed(6)}&lon=${lon.toFixed(6)}`, PLACES),
};
