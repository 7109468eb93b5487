import type { AdvisoryJson } from '@offline-transit/timetable/contract';
import { backend, json } from '../support/fakes/backend';

/** With no changes, it has only the keys that a 0.1.1 backend sends. */
export const advisory = (
  title: string,
  changes: Partial<AdvisoryJson> = {},
) => ({
  id: title,
  title,
  body: '',
  routeIds: [],
  activeFrom: null,
  activeTo: null,
  fetchedAt: '2026-10-14T18:55:00Z',
  ...changes,
});

export function serve(...advisories: object[]) {
  backend.routes['/advisories'] = () => json(advisories);
}

export const SCREEN = '/settings/advisories';
