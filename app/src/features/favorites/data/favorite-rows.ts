import type { UserSql } from '@/core/database';
import type { Favorite } from '../domain/favorite';

export async function readFavorites(sql: UserSql): Promise<Favorite[]> {
  const rows = await sql.all<Omit<Favorite, 'ref'> & { json: string }>(
    'SELECT id, sortOrder, createdAt, json FROM favorite ORDER BY sortOrder, createdAt',
  );
  return rows.map(({ json, ...columns }) => ({
    ...columns,
    ref: JSON.parse(json),
  }));
}

export async function writeFavorite(
  sql: UserSql,
  { id, sortOrder, createdAt, ref }: Favorite,
): Promise<void> {
  await sql.run(
    'INSERT OR REPLACE INTO favorite (id, sortOrder, createdAt, json) VALUES (?, ?, ?, ?)',
    [id, sortOrder, createdAt, JSON.stringify(ref)],
  );
}

export async function deleteFavorite(sql: UserSql, id: string): Promise<void> {
  await sql.run('DELETE FROM favorite WHERE id = ?', [id]);
}

export async function writeOrder(
  sql: UserSql,
  favorites: readonly Favorite[],
): Promise<void> {
  for (const [index, { id }] of favorites.entries()) {
    await sql.run('UPDATE favorite SET sortOrder = ? WHERE id = ?', [
      index,
      id,
    ]);
  }
}
