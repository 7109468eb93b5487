import type { StopCalls } from '@offline-transit/timetable/queries';
import type { TimetableRead } from '@/core/database';
import { rematch, type Favorite, type Targets } from '../domain/favorite';
import { favoriteCalls } from '../domain/favorite-times';

export const targetsRead = (
  favorites: Favorite[] | null,
): TimetableRead<Targets> => [
  ['favorites', favorites],
  async (timetable) => {
    const pairs = (favorites ?? []).map(
      async ({ id, ref }) => [id, await rematch(timetable, ref)] as const,
    );
    return new Map(await Promise.all(pairs));
  },
];

export const callsRead = ({ ref }: Favorite): TimetableRead<StopCalls> => [
  ['favorite calls', ref],
  (timetable) => favoriteCalls(timetable, ref),
];
