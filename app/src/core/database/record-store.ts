import type { SqlValue } from '@offline-transit/timetable/queries';
import { randomUUID } from 'expo-crypto';
import type { RecordStore } from '@/core/domain';
import { withUserDatabase, type UserSql } from './user-database';

/** A table of the user database whose rows have an `id`. */
export function recordStore<Item, Row extends Record<string, SqlValue>>(
  table: string,
  toRow: (item: Item) => Row,
  fromRow: (row: Row) => Item,
): RecordStore<Item> {
  const read = async (sql: UserSql): Promise<Item[]> =>
    (await sql.all<Row>(`SELECT * FROM ${table}`)).map(fromRow);
  const write = (sql: UserSql, row: Row): Promise<number> => {
    const columns = Object.keys(row);
    return sql.run(
      `INSERT OR REPLACE INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})`,
      Object.values(row),
    );
  };
  return {
    newId: randomUUID,
    change: (work) =>
      withUserDatabase(async (sql) => ({
        outcome: await work({
          saved: await read(sql),
          put: (item) => write(sql, toRow(item)),
          remove: (id) => sql.run(`DELETE FROM ${table} WHERE id = ?`, [id]),
        }),
        saved: await read(sql),
      })),
  };
}
