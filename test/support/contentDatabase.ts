// Opens the dev content asset, which `npm run content:dev` builds.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Database } from '../../src/sqlite/database';
import { openSqlJsDatabase } from './sqlJsDatabase';

const DATABASE_PATH = path.join(__dirname, '../../dev/content/generated/content.db');
const NOTES_PATH = path.join(__dirname, '../../dev/content/generated/notes.db');

let connection: Promise<Database> | undefined;
let notesConnection: Promise<Database> | undefined;

export function readContentBytes(): Uint8Array {
  return readFileSync(DATABASE_PATH);
}

/** Every call returns the same connection. */
export function openContentDatabase(): Promise<Database> {
  connection ??= openSqlJsDatabase(readContentBytes());
  return connection;
}

export function readNotesBytes(): Uint8Array {
  return readFileSync(NOTES_PATH);
}

/** Every call returns the same connection. */
export function openNotesDatabase(): Promise<Database> {
  notesConnection ??= openSqlJsDatabase(readNotesBytes());
  return notesConnection;
}
