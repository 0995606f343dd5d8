// Imports the bundled SQLite files into SQLite's directory and opens them.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  defaultDatabaseDirectory,
  deleteDatabaseAsync,
  importDatabaseFromAssetAsync,
  openDatabaseAsync,
} from 'expo-sqlite';

import type { Database } from '../sqlite/database';
import { shareConnection } from '../sqlite/sharedConnection';

export interface ContentAsset {
  /** The bundler's module id of the content database. */
  assetId: number;
  /** The bundler's module id of the notes database. */
  notesAssetId: number;
  version: string;
}

interface BundledFile {
  assetId: number;
  /** The name of its copy in SQLite's directory. */
  name: string;
  /** The AsyncStorage key of its ImportRecord. */
  recordKey: string;
  /** A table that a readable copy has. */
  tableName: string;
}

type BackupExcluder = (path: string) => Promise<void>;

/** The most recent import. SQLite cannot list its files, or detect a truncated last page. */
interface ImportRecord {
  name: string;
  isComplete: boolean;
  /** The copies of other versions that an incomplete import has yet to delete. */
  obsoleteNames?: string[];
}

async function readImportRecord(recordKey: string): Promise<ImportRecord | null> {
  return JSON.parse((await AsyncStorage.getItem(recordKey)) ?? 'null');
}

function writeImportRecord(recordKey: string, record: ImportRecord): Promise<void> {
  return AsyncStorage.setItem(recordKey, JSON.stringify(record));
}

/** Returns null when the file is missing or unreadable. */
async function openImportedCopy({ name, tableName }: BundledFile): Promise<Database | null> {
  const database = await openDatabaseAsync(name);
  try {
    await database.getFirstAsync(`SELECT 1 FROM ${tableName} LIMIT 1`, []);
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
  { assetId, name, recordKey }: BundledFile,
): Promise<Database> {
  const recordedNames = record ? [record.name, ...(record.obsoleteNames ?? [])] : [];
  const obsoleteNames = recordedNames.filter((recordedName) => recordedName !== name);
  await writeImportRecord(recordKey, { name, isComplete: false, obsoleteNames });

  try {
    await importCopy(name, assetId);
  } catch (error) {
    if (obsoleteNames.length === 0) throw error;
    // The disk may have room for one copy only, for which expo-sqlite has no error code.
    await Promise.all(obsoleteNames.map(deleteCopy));
    await importCopy(name, assetId);
  }
  await Promise.all(obsoleteNames.map(deleteCopy));
  await writeImportRecord(recordKey, { name, isComplete: true });
  return openDatabaseAsync(name);
}

async function openBundledFile(file: BundledFile): Promise<Database> {
  const record = await readImportRecord(file.recordKey);
  const isImported = record?.name === file.name && record.isComplete;
  const database = isImported && (await openImportedCopy(file));
  return database || replaceCopies(record, file);
}

/** iOS backs up SQLite's directory to iCloud by default. */
function createOpener(
  file: BundledFile,
  excludeFromBackup?: BackupExcluder,
): () => Promise<Database> {
  return shareConnection(async () => {
    const database = await openBundledFile(file);
    // A failure must not prevent reading. The next launch repeats the exclusion.
    excludeFromBackup?.(`${defaultDatabaseDirectory}/${file.name}`).catch(() => undefined);
    return database;
  });
}

/** Creates `Services.getContentDatabase`. */
export function createContentOpener(
  { assetId, version }: ContentAsset,
  excludeFromBackup?: BackupExcluder,
): () => Promise<Database> {
  const name = `content-${version}.db`;
  return createOpener(
    { assetId, name, recordKey: 'contentImport', tableName: 'surahs' },
    excludeFromBackup,
  );
}

/** Creates `Services.getNotesDatabase`. */
export function createNotesOpener(
  { notesAssetId: assetId, version }: ContentAsset,
  excludeFromBackup?: BackupExcluder,
): () => Promise<Database> {
  const name = `notes-${version}.db`;
  return createOpener(
    { assetId, name, recordKey: 'notesImport', tableName: 'notes' },
    excludeFromBackup,
  );
}
