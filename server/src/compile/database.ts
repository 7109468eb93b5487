import {
  FORMAT_VERSION,
  INDEXES,
  TABLES,
} from '@offline-transit/timetable/format';
import Database from 'better-sqlite3';

const PAGE_SIZE = 4096;

type Table = keyof typeof TABLES;

/** The bytes of a schedule file that holds these rows, by table. */
export function databaseOf(tables: Record<Table, object[]>): Buffer {
  const db = new Database(':memory:');
  try {
    db.pragma(`page_size = ${PAGE_SIZE}`);
    db.pragma(`user_version = ${FORMAT_VERSION}`);
    for (const [table, columns] of Object.entries(TABLES)) {
      db.exec(`CREATE TABLE ${table} (${columns})`);
    }
    db.transaction(() => {
      for (const table of Object.keys(TABLES) as Table[])
        insert(db, table, tables[table]);
    })();
    db.exec(INDEXES);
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
