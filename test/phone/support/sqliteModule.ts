// expo-sqlite on real SQLite (sql.js). A handle stays valid when a test erases the user's files.
import { openContentDatabase, openNotesDatabase } from '../../support/contentDatabase';
import { openSqlJsDatabase } from '../../support/sqlJsDatabase';

const QUERY_METHOD_NAMES = ['execAsync', 'runAsync', 'getAllAsync', 'getFirstAsync'];

/** The user's databases, by file name. */
export const userDatabases = new Map();

export function getDatabase(name: string) {
  if (name.startsWith('content-')) return openContentDatabase();
  if (name.startsWith('notes-')) return openNotesDatabase();
  if (!userDatabases.has(name)) userDatabases.set(name, openSqlJsDatabase());
  return userDatabases.get(name);
}

export const openDatabaseAsync = jest.fn(async (name: string) => {
  const handle = { closeAsync: async () => {} };
  for (const methodName of QUERY_METHOD_NAMES) {
    handle[methodName] = async (...parameters) =>
      (await getDatabase(name))[methodName](...parameters);
  }
  return handle;
});

export async function deleteDatabaseAsync(name: string): Promise<void> {
  userDatabases.delete(name);
}

export async function importDatabaseFromAssetAsync(): Promise<void> {
  await openContentDatabase();
}
