// A stand-in for expo-sqlite's file functions: files are byte arrays, opened by real SQLite.
import { openSqlJsDatabase } from './sqlJsDatabase';

/** Database files by name. */
export const databaseFiles = new Map<string, Uint8Array>();
/** Bundled assets by module id. */
export const assetFiles = new Map<number, Uint8Array>();
export const disk = { maxFileCount: Infinity };
export const defaultDatabaseDirectory = '/Documents/SQLite';

export function openDatabaseAsync(name: string) {
  if (!databaseFiles.has(name)) databaseFiles.set(name, new Uint8Array());
  return openSqlJsDatabase(databaseFiles.get(name));
}

export async function deleteDatabaseAsync(name: string) {
  if (!databaseFiles.delete(name)) throw new Error(`Database ${name} not found.`);
}

export const importDatabaseFromAssetAsync = jest.fn(async (name: string, { assetId }) => {
  if (databaseFiles.has(name)) return;
  databaseFiles.set(name, new Uint8Array());
  if (databaseFiles.size > disk.maxFileCount) throw new Error('No space left on device.');
  databaseFiles.set(name, assetFiles.get(assetId));
});
