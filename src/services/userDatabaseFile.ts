// The user's SQLite file on the device.
import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '../sqlite/database';
import { shareConnection } from '../sqlite/sharedConnection';

const FILE_NAME = 'mawqut.db';
const REPLACEMENT_FILE_NAME = 'mawqut-replacement.db';

export interface UserDatabaseFile {
  /** Returns one connection per process, however often the app is mounted. */
  openUserDatabase: () => Promise<Database>;
  /**
   * Calls `fillDatabase` on an empty database, which then replaces the user's. The replaced file is
   * kept under another name. If `fillDatabase` rejects, nothing changes.
   */
  replaceUserDatabase: (fillDatabase: (database: Database) => Promise<void>) => Promise<void>;
}

function getFile(fileName: string): File {
  // expo-sqlite reports a path, and expo-file-system requires a URI.
  return new File(`file://${defaultDatabaseDirectory}`, fileName);
}

function deleteFile(fileName: string): void {
  const file = getFile(fileName);
  if (file.exists) file.delete();
}

export function createUserDatabaseFile(): UserDatabaseFile {
  const createOpener = () => shareConnection(() => openDatabaseAsync(FILE_NAME));
  let getConnection = createOpener();

  return {
    openUserDatabase: () => getConnection(),
    async replaceUserDatabase(fillDatabase) {
      deleteFile(REPLACEMENT_FILE_NAME);
      const replacement = await openDatabaseAsync(REPLACEMENT_FILE_NAME);
      await fillDatabase(replacement).finally(() => replacement.closeAsync());

      await getFile(FILE_NAME).copy(getFile(`mawqut-damaged-${Date.now()}.db`));
      await (await getConnection()).closeAsync();
      getConnection = createOpener();
      // SQLite would roll the damaged file's journal back into the replacement.
      deleteFile(`${FILE_NAME}-journal`);
      // Synchronous, so that no query reopens the damaged file meanwhile.
      getFile(REPLACEMENT_FILE_NAME).moveSync(getFile(FILE_NAME), { overwrite: true });
    },
  };
}
