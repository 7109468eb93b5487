import type { NearbyPlace } from '@offline-transit/timetable/contract';
import type { Point } from '@offline-transit/timetable/geo';
import { adapterSlot, type Attempt } from '@/core/domain';

export interface PlacesSource {
  /** Restaurants and attractions around a station, nearest first. */
  near(point: Point): Attempt<NearbyPlace[]>;
}

export const placesSource = adapterSlot<PlacesSource>('places');
