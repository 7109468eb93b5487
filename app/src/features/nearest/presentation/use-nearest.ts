import type { Mode } from '@offline-transit/timetable/queries';
import { useState } from 'react';
import { useTimetableQuery, type TimetableQuery } from '@/core/database';
import { currentInstant } from '@/core/domain';
import {
  isAllowed,
  isRefused,
  useInView,
  useLocation,
  type Fix,
  type RiderLocation,
} from '@/core/location';
import { useToday } from '@/core/time';
import {
  nearestWithCalls,
  type NearestStations,
} from '../domain/nearest-stations';

export interface Nearest extends RiderLocation {
  refused: boolean;
  /** Whether the nearest stations take the place of the full list. */
  shown: boolean;
  /** Its data is null until there is a fix. */
  query: TimetableQuery<NearestStations>;
  /** Keeps the list still, while a finger is on it. */
  hold(held: boolean): void;
}

export function useNearest(mode: Mode, wanted: boolean): Nearest {
  const location = useLocation(wanted);
  const { access, fix } = location;
  const inView = useInView();
  const [held, setHeld] = useState<Fix | null>(null);
  // A touch that leaves the screen may never report its end.
  if (held && !(wanted && inView)) setHeld(null);
  const from = wanted && (held ?? fix);
  const query = useTimetableQuery(
    ['nearest', from && [from.lat, from.lon], mode, useToday()],
    async (timetable) =>
      from
        ? nearestWithCalls(timetable, from, mode, currentInstant())
        : undefined,
  );
  return {
    ...location,
    refused: isRefused(access),
    shown: wanted && isAllowed(access),
    query,
    hold: (down) => setHeld(down ? fix : null),
  };
}
