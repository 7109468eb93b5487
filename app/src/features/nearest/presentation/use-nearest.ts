import {
  loadStopCalls,
  nearestStations,
  type Mode,
  type NearbyStation,
  type StopCalls,
} from '@offline-transit/timetable/queries';
import { useCallback, useState } from 'react';
import { useTimetable } from '@/core/database';
import { useAnswer, type Answer } from '@/core/use-answer';
import { isAllowed, isRefused, type Fix } from '../domain/location';
import { useLocation, type RiderLocation } from './use-location';

export interface NearestStations {
  mode: Mode;
  stations: (NearbyStation & { stopCalls: StopCalls })[];
}

export interface Nearest extends RiderLocation {
  refused: boolean;
  /** Whether the nearest stations take the place of the full list. */
  shown: boolean;
  /** Its value is undefined until there is a fix. */
  answer: Answer<NearestStations | undefined>;
  /** Keeps the list still, while a finger is on it. */
  hold(held: boolean): void;
}

export function useNearest(mode: Mode, wanted: boolean): Nearest {
  const timetable = useTimetable();
  const location = useLocation(wanted);
  const { access, fix, watching } = location;
  const [held, setHeld] = useState<Fix | null>(null);
  // A touch that leaves the screen may never report its end.
  if (held && !watching) setHeld(null);
  const { lat, lon } = held ?? fix ?? {};
  const answer = useAnswer(
    useCallback(async () => {
      if (!wanted || lat === undefined || lon === undefined) return undefined;
      const near = await nearestStations(timetable, { lat, lon }, mode);
      const stations = await Promise.all(
        near.map(async (stationStops) => ({
          ...stationStops,
          stopCalls: await loadStopCalls(timetable, stationStops, mode),
        })),
      );
      return { mode, stations };
    }, [timetable, wanted, lat, lon, mode]),
  );
  return {
    ...location,
    refused: isRefused(access),
    shown: wanted && isAllowed(access),
    answer,
    hold: (down) => setHeld(down ? fix : null),
  };
}
