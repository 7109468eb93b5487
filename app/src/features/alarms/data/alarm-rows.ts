import type { UserSql } from '@/core/database';
import type { Alarm } from '../domain/alarm';

export async function readAlarms(sql: UserSql): Promise<Alarm[]> {
  const rows = await sql.all<Pick<Alarm, 'id' | 'state'> & { json: string }>(
    'SELECT id, state, json FROM alarm',
  );
  return rows.map(({ json, ...columns }) => ({
    ...JSON.parse(json),
    ...columns,
  }));
}

export async function writeAlarm(
  sql: UserSql,
  { id, state, ...rest }: Alarm,
): Promise<void> {
  await sql.run(
    'INSERT OR REPLACE INTO alarm (id, state, json) VALUES (?, ?, ?)',
    [id, state, JSON.stringify(rest)],
  );
}

export async function deleteAlarm(sql: UserSql, id: string): Promise<void> {
  await sql.run('DELETE FROM alarm WHERE id = ?', [id]);
}
