import {
  openTimetable,
  type Sql,
  type SqlValue,
  type Timetable,
} from '@offline-transit/timetable/queries';
import { openStreets, type Streets } from '@offline-transit/timetable/streets';
import Database from 'better-sqlite3';

export interface OpenSchedule {
  timetable: Timetable;
  close(): void;
}

export function sqlOver(database: Database.Database): Sql {
  const statements = new Map<string, Database.Statement>();
  return {
    async all<Row>(query: string, params: readonly SqlValue[] = []) {
      let statement = statements.get(query);
      if (!statement) {
        statement = database.prepare(query);
        statements.set(query, statement);
      }
      return statement.all(params) as Row[];
    },
    exec: async (script) => void database.exec(script),
  };
}

async function openFile<Opened>(
  file: string | Buffer,
  open: (sql: Sql) => Promise<Opened>,
): Promise<Opened & { close(): void }> {
  const database = new Database(file, { readonly: true, fileMustExist: true });
  try {
    const opened = await open(sqlOver(database));
    return { ...opened, close: () => void database.close() };
  } catch (error) {
    database.close();
    throw error;
  }
}

/**
 * @param file Its path, or its bytes.
 * @param languages As `openTimetable` takes them.
 * @throws Where it is missing, damaged or of a later format.
 */
export function openScheduleFile(
  file: string | Buffer,
  languages?: readonly string[],
): Promise<OpenSchedule> {
  return openFile(file, async (sql) => ({
    timetable: await openTimetable(sql, languages),
  }));
}

/** @throws Where it is missing, damaged or of another format. */
export function openStreetsFile(
  file: string | Buffer,
): Promise<{ streets: Streets; close(): void }> {
  return openFile(file, async (sql) => ({ streets: await openStreets(sql) }));
}
