import { walkInstead } from '@offline-transit/timetable/queries';
import { riderOf } from './rider';

const trip = 'A 08:00 > Z 08:30';

async function watched() {
  const rider = await riderOf({ trips: [trip] });
  const all = jest.spyOn(rider.timetable.sql, 'all');
  return { rider, all };
}

test('searches that start together read the transfers once', async () => {
  const { rider, all } = await watched();
  await Promise.all([rider.journeys('A', 'Z'), rider.journeys('A', 'Z')]);
  const reads = all.mock.calls.filter(([sql]) => sql.includes('FROM transfer'));
  expect(reads).toHaveLength(1);
});

test('a search after a failed read reads again', async () => {
  const { rider, all } = await watched();
  const [from, to] = [await rider.station('A'), await rider.station('Z')];
  all.mockRejectedValueOnce(new Error('disk'));
  await expect(walkInstead(rider.timetable, from, to)).rejects.toThrow('disk');
  expect((await rider.journeys('A', 'Z'))[0]).toBe(trip);
});
