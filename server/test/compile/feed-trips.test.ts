import { readTripsOf } from '../gtfs/read-trips';
import { feedFiles, writeFolder, writeZip } from '../support/feed';

const files = feedFiles({
  trips: [
    'A 08:00 > B 08:10',
    'A 09:00',
    { calls: 'A 10:00 > B 10:10', service_id: 'Z' },
    { calls: 'A 11:00 > B 11:10', route_id: 'Q' },
    { calls: 'A 12:00 > B 12:10', route_id: 'P' },
  ],
  routes: { Q: { route_id: 'other' } },
  services: { Z: { service_id: 'other' } },
}) as Record<string, string>;

test('the digest follows the tables, and not how they are packed', async () => {
  const { digest } = await readTripsOf(writeFolder(files));
  expect(digest).toMatch(/^[\da-f]{64}$/);
  const repacked = Object.entries({ ...files, 'readme.txt': 'Hello' })
    .reverse()
    .map(([name, text]) => [`gtfs/${name}`, text]);
  expect(
    await readTripsOf(writeZip(Object.fromEntries(repacked))),
  ).toMatchObject({
    digest,
  });
  const later = files['stop_times.txt'].replace('08:10', '08:09');
  const changed = writeFolder({ ...files, 'stop_times.txt': later });
  expect((await readTripsOf(changed)).digest).not.toBe(digest);
});

test('trips are counted by route, with those lost for any cause', async () => {
  const { tripCounts, unlistedTrips } = await readTripsOf(
    writeFolder({
      ...files,
      'trips.txt': `${files['trips.txt']}R,Z,T3\nR,S,T1\n`,
      'stop_times.txt': `${files['stop_times.txt']}X,1,,,A\nY,1,,,A\nX,2,,,B\n`,
    }),
  );
  expect(tripCounts.map((c) => [c.route?.id, c.listed, c.dropped])).toEqual([
    [undefined, 1, 1],
    ['P', 1, 0],
    ['R', 3, 2],
  ]);
  expect(unlistedTrips).toBe(2);
});
