import {
  FORMAT_VERSION,
  INDEXES,
  TABLES,
} from '@offline-transit/timetable/format';
import Database from 'better-sqlite3';

const PAGE_SIZE = 4096;

interface Layout<Table extends string> {
  version: number;
  pageSize: number;
  /** Each table's columns. */
  tables: Record<Table, string>;
  indexes?: string;
}

/** The bytes of a schedule file that holds these rows, by table. */
export function databaseOf(
  rows: Record<keyof typeof TABLES, object[]>,
): Buffer {
  return sqliteBytes(
    {
      version: FORMAT_VERSION,
      pageSize: PAGE_SIZE,
      tables: TABLES,
      indexes: INDEXES,
    },
    rows,
  );
}

export function sqliteBytes<Table extends string>(
  { version, pageSize, tables, indexes = '' }: Layout<Table>,
  rows: Record<Table, object[]>,
): Buffer {
  const db = new Database(':memory:');
  try {
    db.pragma(`page_size = ${pageSize}`);
    db.pragma(`user_version = ${version}`);
    for (const [table, columns] of Object.entries(tables)) {
      db.exec(`CREATE TABLE ${table} (${columns})`);
    }
    db.transaction(() => {
      for (const table of Object.keys(tables) as Table[])
        insert(db, table, rows[table]);
    })();
    db.exec(indexes);
    db.exec('VACUUM');
    return db.serialize();
  } finally {
    db.close();
  }
}

function insert(db: Database.Database, table: string, rows: object[]): void {
  const columns = Object.keys(rows[0] ?? {});
  if (columns.length === 0) return;
  const statement = db.prepare(
    `INSERT INTO ${table} (${columns.join()})
     VALUES (${columns.map((column) => `@${column}`).join()})`,
  );
  for (const row of rows) statement.run(row);
}
