import { openTimetable } from '@offline-transit/timetable';
import type { Sql, SqlValue, Timetable } from '@offline-transit/timetable';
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
  };
}

/** @throws Where the file is missing, damaged or of another format. */
export async function openScheduleFile(path: string): Promise<OpenSchedule> {
  const database = new Database(path, { readonly: true, fileMustExist: true });
  try {
    const timetable = await openTimetable(sqlOver(database));
    return { timetable, close: () => void database.close() };
  } catch (error) {
    database.close();
    throw error;
  }
}
