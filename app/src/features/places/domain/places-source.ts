import type { NearbyPlace } from '@offline-transit/timetable/contract';
import type { Point } from '@offline-transit/timetable/geo';
import type { ResultAsync } from 'neverthrow';
import type { Failure } from '@/core/domain';
import { adapterSlot } from '@/core/domain/adapter-slot';

export interface PlacesSource {
  /** Restaurants and attractions around a station, nearest first. */
  near(point: Point): ResultAsync<NearbyPlace[], Failure>;
}

export const placesSource = adapterSlot<PlacesSource>('places');
