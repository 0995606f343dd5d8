// Copies every row that can still be read from a damaged user database into an empty one.
import type { Database } from '../sqlite/database';
import { type SqlRow, upsertRows } from '../sqlite/upsertRows';
import { loadLockData } from './loadLockData';
import { migrateDatabase } from './migrations';

const MAX_BATCH_SIZE = 1024;

interface Table {
  name: string;
  /** 0 or 1. */
  isWithoutRowid: number;
}

/** A row of `PRAGMA table_info`. `pk` is 0 outside the primary key. */
interface Column {
  name: string;
  notnull: number;
  pk: number;
}

const TABLES_SQL = `
  SELECT name, wr AS isWithoutRowid FROM pragma_table_list WHERE name NOT LIKE 'sqlite_%'`;

/** The rows of `selectSql` before its first damaged page. A query that reaches one returns none. */
async function readLeadingRows(database: Database, selectSql: string): Promise<SqlRow[]> {
  const rows: SqlRow[] = [];
  let batchSize = MAX_BATCH_SIZE;
  while (batchSize >= 1) {
    const batch = await database
      .getAllAsync<SqlRow>(`${selectSql} LIMIT ? OFFSET ?`, [batchSize, rows.length])
      .catch(() => null);
    if (batch?.length === 0) break;
    if (batch) rows.push(...batch);
    else batchSize /= 2;
  }
  return rows;
}

async function copyTable(damaged: Database, replacement: Database, table: Table): Promise<void> {
  const columns = await replacement.getAllAsync<Column>(`PRAGMA table_info(${table.name})`, []);
  const keyNames = table.isWithoutRowid
    ? columns.filter(({ pk }) => pk > 0).map(({ name }) => name)
    : ['rowid'];
  // A record in a page that was cut short reads as nulls.
  const isComplete = (row: SqlRow) =>
    columns.every(({ name, notnull }) => !notnull || row[name] !== null);

  // Scanning from both ends reaches the rows on either side of the damage.
  for (const direction of ['ASC', 'DESC']) {
    const ordering = keyNames.map((name) => `${name} ${direction}`).join();
    const rows = await readLeadingRows(damaged, `SELECT * FROM ${table.name} ORDER BY ${ordering}`);
    await upsertRows(replacement, table.name, rows.filter(isComplete));
  }
}

export async function salvageDatabase(damaged: Database, replacement: Database): Promise<void> {
  await migrateDatabase(replacement);
  // Without it, SQLite rejects every query on a file that is shorter than its header says.
  await damaged.execAsync('PRAGMA writable_schema = ON').catch(() => undefined);

  for (const table of await replacement.getAllAsync<Table>(TABLES_SQL, [])) {
    await copyTable(damaged, replacement, table);
    // A readable row can still contain damaged JSON, which would make the replacement unreadable.
    await loadLockData(replacement, 0).catch(() =>
      replacement.execAsync(`DELETE FROM ${table.name}`),
    );
  }
  // The next tick then regenerates lost windows, and skips the prayers that could not lock.
  await replacement.execAsync('UPDATE summary SET settings_key = NULL');
}
