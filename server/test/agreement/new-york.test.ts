import { seededRandom } from '../support/random';
import { SCALE } from './journeys';
import { readRows } from './plain/tables';
import { describeAgreement } from './suite';

const STOPS_A_FEED = 6;

function sample(path: string) {
  const random = seededRandom(6);
  const stops = readRows(path, 'stops.txt').filter(
    (row) => row.location_type !== '1',
  );
  return new Set(
    Array.from({ length: STOPS_A_FEED }, () => random.pick(stops).stop_id),
  );
}

describeAgreement('nyc/', { questions: 300, positions: 1000, sample });

/** Journeys need every time, which only a long run has time to read for all. */
const isReadWhole = (feed: string) =>
  SCALE > 1 || ['lirr', 'subway'].includes(feed);

for (const feed of [
  'bus-bk',
  'bus-busco',
  'bus-bx',
  'bus-m',
  'bus-qns',
  'bus-si',
  'lirr',
  'mnr',
  'subway',
]) {
  describeAgreement(`nyc/nyc-2026-${feed}`, {
    questions: 40,
    positions: 300,
    sample: isReadWhole(feed) ? undefined : sample,
  });
}
