// The simulated phone's SQLite file. One connection outlives every kill and relaunch of the app.
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '../../src/sqlite/database';

const DATABASE_NAME = 'simulated-phone.db';

interface UserDatabaseFile {
  getConnection(): Promise<Database>;
  /** Replaces the file with an empty database. */
  eraseFile(): Promise<void>;
}

export function openUserDatabaseFile(): UserDatabaseFile {
  let connection = openDatabaseAsync(DATABASE_NAME);

  return {
    getConnection: () => connection,
    async eraseFile() {
      await (await connection).closeAsync();
      await deleteDatabaseAsync(DATABASE_NAME);
      connection = openDatabaseAsync(DATABASE_NAME);
    },
  };
}
