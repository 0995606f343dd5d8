// The simulated phone's SQLite file. One connection outlives every kill and relaunch of the app.
import { backupDatabaseAsync, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Services } from '../../src/services/services';
import type { Database } from '../../src/sqlite/database';

const DATABASE_NAME = 'simulated-phone.db';

export interface SimulatedDatabaseFile {
  getConnection(): Promise<Database>;
  /** Replaces the file with an empty database. */
  eraseFile(): Promise<void>;
  /** Unlike a real phone, it does not keep the replaced file: a browser allows only six. */
  replaceFile: Services['replaceUserDatabase'];
}

export function openUserDatabaseFile(): SimulatedDatabaseFile {
  let connection = openDatabaseAsync(DATABASE_NAME);

  async function eraseFile(): Promise<void> {
    await (await connection).closeAsync();
    await deleteDatabaseAsync(DATABASE_NAME);
    connection = openDatabaseAsync(DATABASE_NAME);
  }

  return {
    getConnection: () => connection,
    eraseFile,
    async replaceFile(fillDatabase) {
      const sourceDatabase = await openDatabaseAsync(':memory:');
      await fillDatabase(sourceDatabase);
      await eraseFile();
      await backupDatabaseAsync({ sourceDatabase, destDatabase: await connection });
      await sourceDatabase.closeAsync();
    },
  };
}
