import { findStation } from '@offline-transit/timetable/queries';
import {
  deleteFavorite,
  favoriteRecords,
  restoreFavorites,
  saveOrder,
  saveTarget,
} from '@/features/favorites/domain/favorite-changes';
import { openFeeds } from '../../../server/test/support/open';
import { memoryRecords } from './fakes';

test('favorites are saved once, and keep the rider’s order', async () => {
  favoriteRecords.set(memoryRecords());
  const { timetable } = await openFeeds({ trips: ['A 08:00 > B > C 08:10'] });
  const star = async (id: string) => {
    const station = await findStation(timetable, id);
    return (
      await saveTarget(timetable, { kind: 'station', station, mode: 'bus' })
    )._unsafeUnwrap();
  };
  const ids = (result) =>
    result._unsafeUnwrap().saved.map(({ ref }) => ref.station.id);
  await star('A');
  await star('B');
  const [a, b, c] = (await star('C')).saved;
  expect(await star('A')).toEqual({ outcome: a, saved: [a, b, c] });

  expect(ids(await deleteFavorite(timetable, b))).toEqual(['A', 'C']);
  expect(ids(await restoreFavorites([b]))).toEqual(['A', 'B', 'C']);
  await deleteFavorite(timetable, b);
  // An order that was made before the removal does not bring it back.
  expect(ids(await saveOrder([c, b, a]))).toEqual(['C', 'A']);
});
