// expo-sqlite's asynchronous API over better-sqlite3.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import Database from 'better-sqlite3';
import { Platform } from 'react-native';
import { device } from './device';

const open = new Set<Connection>();
const cached = new Map<string, Connection>();

/** iOS binds every number as a real, and Android whole ones as integers. */
const asBound = (param: unknown) =>
  Platform.OS === 'android' && Number.isInteger(param)
    ? BigInt(param as number)
    : param;

class Connection {
  private database;

  constructor(private path: string) {
    this.database = new Database(path);
    // better-sqlite3 turns these on; expo-sqlite does not.
    this.database.pragma('foreign_keys = OFF');
    open.add(this);
  }

  private prepare(query: string, given: unknown[]) {
    device.call('query');
    const params = given.map(asBound);
    const statement = this.database.prepare(query);
    // better-sqlite3 takes numbered parameters by name.
    return /\?\d/.test(query)
      ? statement.bind(Object.fromEntries(params.map((p, i) => [i + 1, p])))
      : statement.bind(...params);
  }

  async execAsync(source: string) {
    device.call('query');
    this.database.exec(source);
  }

  async getAllAsync(query: string, params: unknown[] = []) {
    const statement = this.prepare(query, params);
    if (statement.reader) return statement.all().map((row) => ({ ...row! }));
    statement.run();
    return [];
  }

  async runAsync(query: string, params: unknown[] = []) {
    const { changes, lastInsertRowid } = this.prepare(query, params).run();
    return { changes, lastInsertRowId: Number(lastInsertRowid) };
  }

  /** Not exclusive: other queries on the connection join the transaction. */
  async withTransactionAsync(task: () => Promise<void>) {
    try {
      await this.execAsync('BEGIN');
      await task();
      await this.execAsync('COMMIT');
    } catch (error) {
      await this.execAsync('ROLLBACK');
      throw error;
    }
  }

  async closeAsync() {
    this.database.close();
    open.delete(this);
    if (cached.get(this.path) === this) cached.delete(this.path);
  }
}

/** Creates a missing file, and shares one connection for each path. */
export async function openDatabaseAsync(
  name: string,
  { useNewConnection = false } = {},
  directory = join(device.documents, 'SQLite'),
) {
  device.call(`open ${name}`);
  const folder = directory.startsWith('file:')
    ? fileURLToPath(directory)
    : directory;
  mkdirSync(folder, { recursive: true });
  const path = join(folder, name);
  if (useNewConnection) return new Connection(path);
  if (!cached.has(path)) cached.set(path, new Connection(path));
  return cached.get(path);
}

export const openConnectionCount = () => open.size;

/** As the end of the app's process would. */
export function closeConnections() {
  for (const connection of open) void connection.closeAsync();
}
