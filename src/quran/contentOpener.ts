// Imports the bundled content asset into SQLite's directory and opens it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  defaultDatabaseDirectory,
  deleteDatabaseAsync,
  importDatabaseFromAssetAsync,
  openDatabaseAsync,
} from 'expo-sqlite';

import type { Database } from '../sqlite/database';
import { shareConnection } from '../sqlite/sharedConnection';

const IMPORT_RECORD_KEY = 'contentImport';

export interface ContentAsset {
  /** The bundler's module id of the SQLite file. */
  assetId: number;
  version: string;
}

/** The most recent import. SQLite cannot list its files, or detect a truncated last page. */
interface ImportRecord {
  name: string;
  isComplete: boolean;
  /** The copies of other versions that an incomplete import has yet to delete. */
  obsoleteNames?: string[];
}

async function readImportRecord(): Promise<ImportRecord | null> {
  return JSON.parse((await AsyncStorage.getItem(IMPORT_RECORD_KEY)) ?? 'null');
}

function writeImportRecord(record: ImportRecord): Promise<void> {
  return AsyncStorage.setItem(IMPORT_RECORD_KEY, JSON.stringify(record));
}

/** Returns null when the file is missing or unreadable. */
async function openImportedCopy(name: string): Promise<Database | null> {
  const database = await openDatabaseAsync(name);
  try {
    await database.getFirstAsync('SELECT 1 FROM surahs LIMIT 1', []);
    return database;
  } catch {
    await database.closeAsync();
    return null;
  }
}

async function deleteCopy(name: string): Promise<void> {
  // Deletion rejects when the file does not exist.
  await deleteDatabaseAsync(name).catch(() => undefined);
}

async function importCopy(name: string, assetId: number): Promise<void> {
  // The import is skipped when a file of that name exists, even a partial one.
  await deleteCopy(name);
  await importDatabaseFromAssetAsync(name, { assetId });
}

/** Imports the copy `name`, then deletes those of other versions. */
async function replaceCopies(
  record: ImportRecord | null,
  name: string,
  assetId: number,
): Promise<Database> {
  const recordedNames = record ? [record.name, ...(record.obsoleteNames ?? [])] : [];
  const obsoleteNames = recordedNames.filter((recordedName) => recordedName !== name);
  await writeImportRecord({ name, isComplete: false, obsoleteNames });

  try {
    await importCopy(name, assetId);
  } catch (error) {
    if (obsoleteNames.length === 0) throw error;
    // The disk may have room for one copy only, for which expo-sqlite has no error code.
    await Promise.all(obsoleteNames.map(deleteCopy));
    await importCopy(name, assetId);
  }
  await Promise.all(obsoleteNames.map(deleteCopy));
  await writeImportRecord({ name, isComplete: true });
  return openDatabaseAsync(name);
}

async function openContentDatabase(name: string, assetId: number): Promise<Database> {
  const record = await readImportRecord();
  const database = record?.name === name && record.isComplete && (await openImportedCopy(name));
  return database || replaceCopies(record, name, assetId);
}

/** Creates `Services.getContentDatabase`. iOS backs up SQLite's directory to iCloud by default. */
export function createContentOpener(
  { assetId, version }: ContentAsset,
  excludeFromBackup?: (path: string) => Promise<void>,
): () => Promise<Database> {
  const name = `content-${version}.db`;
  return shareConnection(async () => {
    const database = await openContentDatabase(name, assetId);
    // A failure must not prevent reading. The next launch repeats the exclusion.
    excludeFromBackup?.(`${defaultDatabaseDirectory}/${name}`).catch(() => undefined);
    return database;
  });
}
