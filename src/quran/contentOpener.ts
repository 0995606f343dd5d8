// Imports the bundled content asset into SQLite's directory and opens it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteDatabaseAsync, importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';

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

async function openContentDatabase({ assetId, version }: ContentAsset): Promise<Database> {
  const name = `content-${version}.db`;
  const record = await readImportRecord();
  const database = record?.name === name && record.isComplete && (await openImportedCopy(name));
  if (database) return database;

  if (record && record.name !== name) await deleteCopy(record.name);
  await writeImportRecord({ name, isComplete: false });
  // The import is skipped when a file of that name exists, even a partial one.
  await deleteCopy(name);
  await importDatabaseFromAssetAsync(name, { assetId });
  await writeImportRecord({ name, isComplete: true });
  return openDatabaseAsync(name);
}

/** Creates `Services.getContentDatabase`. */
export function createContentOpener(asset: ContentAsset): () => Promise<Database> {
  return shareConnection(() => openContentDatabase(asset));
}
