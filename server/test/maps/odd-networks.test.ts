import { WORLD } from '@offline-transit/timetable/geo';
import { lanesWithin } from '@offline-transit/timetable/queries';
import * as fc from 'fast-check';
import { systemMap } from '../../src/maps/system-map';
import { placed } from '../support/feed';
import { openFeeds } from '../support/open';
import { drawn } from './drawn';

const IDS = [...'ABCDEF'];

// Few places, so that stops often share one, lie in a row, or have none.
const metres = fc.constantFrom(0, 0, 1, 40, 1000, 2000, 300_000);
const stop = fc.oneof(
  { weight: 9, arbitrary: fc.tuple(metres, metres).map((at) => placed(...at)) },
  { weight: 1, arbitrary: fc.constant({ stop_lat: 0, stop_lon: 0 }) },
);
const trip = fc.record({
  route_id: fc.constantFrom('R', 'S', 'T'),
  calls: fc
    .tuple(
      fc.shuffledSubarray(IDS, { minLength: 2 }),
      fc.subarray(IDS, { maxLength: 2 }),
    )
    .map((ids) =>
      ids
        .flat()
        .map((id, at) => `${id} 08:1${at}`)
        .join(' > '),
    ),
});

test('any small network gets lanes and a picture, however its stops lie', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stop, { minLength: IDS.length, maxLength: IDS.length }),
      fc.array(trip, { minLength: 1, maxLength: 4 }),
      fc.constantFrom(1, 3),
      async (stops, trips, route_type) => {
        // A feed with no position at all is refused.
        fc.pre(stops[IDS.indexOf(trips[0]!.calls[0]!)]!.stop_lat !== 0);
        const { timetable } = await openFeeds({
          trips,
          stops: Object.fromEntries(IDS.map((id, at) => [id, stops[at]!])),
          routes: Object.fromEntries(
            trips.map(({ route_id }) => [route_id, { route_type }]),
          ),
        });
        const mode = route_type === 1 ? 'rail' : 'bus';
        const map = await systemMap(timetable, mode);
        const picture = map ? drawn(map).values.join() : '';
        const lanes = await lanesWithin(timetable, mode, WORLD, 1);
        const points = lanes.flatMap(({ points, shifts = [] }) => [
          points,
          shifts,
        ]);
        expect(picture + JSON.stringify(points.flat())).not.toMatch(
          /NaN|Infinity|null/,
        );
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});
