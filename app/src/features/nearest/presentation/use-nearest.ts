import type { Mode } from '@offline-transit/timetable/queries';
import { useState } from 'react';
import {
  useTimetable,
  useTimetableQuery,
  type TimetableQuery,
} from '@/core/database';
import { currentInstant } from '@/core/domain';
import {
  isAllowed,
  isRefused,
  locateRider,
  useInView,
  useLocation,
  type Fix,
  type RiderLocation,
} from '@/core/location';
import { useToday } from '@/core/time';
import { useStateFor } from '@/core/use-state-for';
import {
  nearestWithCalls,
  type NearestStation,
  type NearestStations,
} from '../domain/nearest-stations';
import { useWalk, type StopWalk } from './use-walk';

export interface Nearest extends RiderLocation {
  /** Counts the taps on Nearest. Each starts from the top. */
  opening: number;
  /** Whether the rider has asked for it, and is not searching. */
  wanted: boolean;
  /** Whether it takes the place of the full list. */
  shown: boolean;
  /** Whether it has a map. */
  mapped: boolean;
  /** Whether the mode is known to have no station to find. */
  none: boolean;
  /** Its data is null until there is a fix. */
  query: TimetableQuery<NearestStations>;
  /** The rider's choice while it is among the five, else the nearest. */
  chosen: NearestStation | undefined;
  /** To the chosen station, once it is found. */
  walk: StopWalk | undefined;
  open(): void;
  close(): void;
  choose(stationId: string): void;
  /** Keeps the list still, while a finger is on it. */
  hold(held: boolean): void;
}

export function useNearest(mode: Mode, searching: boolean): Nearest {
  const [opening, setOpening] = useState(0);
  const [closed, setClosed] = useStateFor(opening, opening === 0);
  const [choice, choose] = useStateFor<string | null>(opening, null);
  const wanted = !closed && !searching;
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
  const found = query.data;
  const chosen =
    found?.stations.find(({ station }) => station.id === choice) ??
    found?.stations[0];
  const none =
    !useTimetable().lines.some((line) => line.mode === mode) ||
    (found?.mode === mode && !chosen);
  return {
    ...location,
    opening,
    wanted,
    shown: wanted && (none || isAllowed(access) || isRefused(access)),
    mapped: wanted && !none && isAllowed(access),
    none,
    query,
    chosen,
    walk: useWalk(found, chosen),
    open() {
      setOpening(opening + 1);
      locateRider();
    },
    close: () => setClosed(true),
    choose,
    hold: (down) => setHeld(down ? fix : null),
  };
}
