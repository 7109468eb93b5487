import { recordStore } from '@/core/database';
import type { Alarm } from '../domain/alarm';

export const storedAlarms = recordStore(
  'alarm',
  ({ id, state, ...rest }: Alarm) => ({
    id,
    state,
    json: JSON.stringify(rest),
  }),
  // Earlier releases stored the one leg alone.
  ({ json, ...columns }) => ({
    before: [],
    after: [],
    ...JSON.parse(json),
    ...columns,
  }),
);
