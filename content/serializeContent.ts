// Writes the content into a read-only SQLite file.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs, { type Database, type SqlValue } from 'sql.js';

import { createCityTables } from './cities/cityTables';
import { createQuranTables } from './quran/quranTables';
import type { Content } from './readContent';
import { createRecitationTables } from './recitations/recitationTables';
import { createTranslationTables } from './translations/translationTables';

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

export async function serializeContent(content: Content): Promise<Uint8Array> {
  const tables = {
    ...createQuranTables(content),
    ...createTranslationTables(content),
    ...createRecitationTables(content),
    ...createCityTables(content),
  };

  const database = new (await initSqlJs()).Database();
  database.exec(`PRAGMA page_size = ${PAGE_BYTE_COUNT}`);
  for (const directory of SCHEMA_DIRECTORIES) {
    database.exec(readFileSync(path.join(__dirname, directory, 'schema.sql'), 'utf8'));
  }
  database.exec('BEGIN');
  Object.entries(tables).forEach(([table, rows]) => insertRows(database, table, rows));
  database.exec('COMMIT; VACUUM');
  return database.export();
}
