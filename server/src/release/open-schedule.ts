import {
  openTimetable,
  type Sql,
  type SqlValue,
  type Timetable,
} from '@offline-transit/timetable/queries';
import Database from 'better-sqlite3';

export interface OpenSchedule {
  timetable: Timetable;
  close(): void;
}

function sqlOver(database: Database.Database): Sql {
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

/**
 * @param file Its path, or its bytes.
 * @param languages As `openTimetable` takes them.
 * @throws Where it is missing, damaged or of a later format.
 */
export async function openScheduleFile(
  file: string | Buffer,
  languages?: readonly string[],
): Promise<OpenSchedule> {
  const database = new Database(file, { readonly: true, fileMustExist: true });
  try {
    const timetable = await openTimetable(sqlOver(database), languages);
    return { timetable, close: () => void database.close() };
  } catch (error) {
    database.close();
    throw error;
  }
}
