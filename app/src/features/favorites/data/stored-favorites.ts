import { recordStore } from '@/core/database';
import type { Favorite } from '../domain/favorite';

export const storedFavorites = recordStore(
  'favorite',
  ({ ref, ...columns }: Favorite) => ({
    ...columns,
    json: JSON.stringify(ref),
  }),
  ({ json, ...columns }) => ({ ...columns, ref: JSON.parse(json) }),
);
