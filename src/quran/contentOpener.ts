// Imports the bundled content asset into SQLite's directory and opens it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteDatabaseAsync, importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '../storage/database';

const IMPORTED_NAME_KEY = 'contentDatabaseName';

export interface ContentAsset {
  /** The bundler's module id of the SQLite file. */
  assetId: number;
  version: string;
}

/** False for an empty or truncated file: SQLite rejects the query on both. */
async function isImportComplete(database: Database): Promise<boolean> {
  try {
    return (await database.getFirstAsync('SELECT 1 FROM surahs LIMIT 1', [])) !== null;
  } catch {
    return false;
  }
}

async function deleteOutdatedCopy(currentName: string): Promise<void> {
  const importedName = await AsyncStorage.getItem(IMPORTED_NAME_KEY);
  if (importedName === currentName) return;
  if (importedName !== null) {
    // Deletion rejects when the file is already absent, which must not block the new version.
    await deleteDatabaseAsync(importedName).catch(() => undefined);
  }
  await AsyncStorage.setItem(IMPORTED_NAME_KEY, currentName);
}

async function openContentDatabase({ assetId, version }: ContentAsset): Promise<Database> {
  const name = `content-${version}.db`;
  await deleteOutdatedCopy(name);

  const existingDatabase = await openDatabaseAsync(name);
  if (await isImportComplete(existingDatabase)) return existingDatabase;

  await existingDatabase.closeAsync();
  await deleteDatabaseAsync(name);
  await importDatabaseFromAssetAsync(name, { assetId });
  return openDatabaseAsync(name);
}

/** Creates `Services.getContentDatabase`. After a rejection, the next call tries again. */
export function createContentOpener(asset: ContentAsset): () => Promise<Database> {
  let connection: Promise<Database> | null = null;
  return () => {
    connection ??= openContentDatabase(asset).catch((error: unknown) => {
      connection = null;
      throw error;
    });
    return connection;
  };
}
