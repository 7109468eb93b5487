import type { Mode } from '@offline-transit/timetable/queries';
import type { IsoDate } from '@offline-transit/timetable/time';
import type { Href } from 'expo-router';
import { alightingParams, type Alighting } from '@/core/domain';

export interface ScheduleLink {
  mode: Mode;
  /** A line's id, to start with its filter on. */
  line?: string;
  /** With `line`: the one of its directions to start with. */
  direction?: 0 | 1;
  date?: IsoDate;
  /** `HH:MM`. */
  time?: string;
}

function link(
  pathname: string,
  params: Record<string, string | undefined>,
): Href {
  const given = Object.entries(params).filter(([, value]) => value);
  return { pathname, params: Object.fromEntries(given) };
}

/** Features reach each other's screens through these alone. */
export const links = {
  line: (id: string): Href => link('/line/[id]', { id }),
  station: (id: string, mode: Mode): Href =>
    link('/station/[id]', { id, mode }),
  schedule: (id: string, { direction, ...options }: ScheduleLink): Href =>
    link('/schedule/[id]', {
      id,
      ...options,
      direction: direction?.toString(),
    }),
  trip: (trip: { tripId: string; serviceDate: IsoDate }): Href =>
    link('/trip/[id]', { id: trip.tripId, date: trip.serviceDate }),
  /** With `all`, the other mode is let in. */
  route: (from?: string, to?: string, mode?: 'all'): Href =>
    link('/route', { from, to, mode }),
  alarm: (alighting: Alighting): Href =>
    link('/alarm', alightingParams(alighting)),
  settings: '/settings',
  /** With advisories' ids, one to a line, those come first. */
  advisories: (first?: string): Href => link('/settings/advisories', { first }),
} as const;
