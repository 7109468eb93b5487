import type { Point } from '@offline-transit/timetable/geo';
import type { ResultAsync } from 'neverthrow';
import { adapterSlot } from '@/core/adapter-slot';
import type { Failure } from '@/core/failures';

export interface NearbyPlace {
  name: string;
  category: string;
  /** Out of 5. */
  rating?: number | null;
  distanceM: number;
  /** What the data's licence asks to be shown with it. */
  credit?: string | null;
}

export interface PlacesSource {
  /** Restaurants and attractions around a station, nearest first. */
  near(point: Point): ResultAsync<NearbyPlace[], Failure>;
}

export const placesSource = adapterSlot<PlacesSource>('places');
