// Writes the content into read-only SQLite files.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs, { type Database, type SqlValue } from 'sql.js';

import { createCityTables } from './cities/cityTables';
import { createQuranTables } from './quran/quranTables';
import type { Content } from './readContent';
import { createRecitationTables } from './recitations/recitationTables';
import { createNotesTables, createTranslationTables } from './translations/translationTables';

/** An import copies the file page by page, so large pages make it faster. */
const PAGE_BYTE_COUNT = 32768;
const SCHEMA_DIRECTORIES = ['quran', 'translations', 'recitations', 'cities'];

/** Rows by table name. Each row lists its values in the column order of its schema.sql. */
export type Tables = Record<string, SqlValue[][]>;

function insertRows(database: Database, table: string, rows: SqlValue[][]): void {
  const placeholders = rows[0]?.map(() => '?').join(', ');
  if (!placeholders) return;
  const statement = database.prepare(`INSERT INTO ${table} VALUES (${placeholders})`);
  rows.forEach((row) => statement.run(row));
  statement.free();
}

async function serializeTables(schemaPaths: string[], tables: Tables): Promise<Uint8Array> {
  const database = new (await initSqlJs()).Database();
  database.exec(`PRAGMA page_size = ${PAGE_BYTE_COUNT}`);
  for (const schemaPath of schemaPaths) {
    database.exec(readFileSync(path.join(__dirname, schemaPath), 'utf8'));
  }
  database.exec('BEGIN');
  Object.entries(tables).forEach(([table, rows]) => insertRows(database, table, rows));
  database.exec('COMMIT; VACUUM');
  return database.export();
}

export function serializeContent(content: Content): Promise<Uint8Array> {
  const schemaPaths = SCHEMA_DIRECTORIES.map((directory) => `${directory}/schema.sql`);
  return serializeTables(schemaPaths, {
    ...createQuranTables(content),
    ...createTranslationTables(content),
    ...createRecitationTables(content),
    ...createCityTables(content),
  });
}

/** The translations' notes have a file of their own, so that the first launch does not import them. */
export function serializeNotes(content: Content): Promise<Uint8Array> {
  return serializeTables(['translations/notesSchema.sql'], createNotesTables(content));
}
