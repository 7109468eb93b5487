import type { IsoDate, Mode } from '@offline-transit/timetable';
import type { Href } from 'expo-router';

export interface ScheduleLink {
  mode: Mode;
  /** A line's id, to start with its filter on. */
  line?: string;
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
  schedule: (id: string, options: ScheduleLink): Href =>
    link('/schedule/[id]', { id, ...options }),
  trip: (trip: { tripId: string; serviceDate: IsoDate }): Href =>
    link('/trip/[id]', { id: trip.tripId, date: trip.serviceDate }),
  route: (from: string, to: string): Href => link('/route', { from, to }),
  settings: '/settings',
  advisories: '/settings/advisories',
} as const;
