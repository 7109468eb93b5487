import type { Row } from './tables';

/** Stadium's platforms lie far apart, and Main & 1st serves Market Hall. */
export const TRANSFERS: Row[] = [
  {
    from_stop_id: 'stadium',
    to_stop_id: 'stadium',
    transfer_type: 2,
    min_transfer_time: 240,
  },
  { from_stop_id: 'main1-a', to_stop_id: 'market', transfer_type: 0 },
];
