// Copies every row that can still be read from a damaged user database into an empty one.
import type { Database } from '../sqlite/database';
import { runTransaction } from '../sqlite/transaction';
import { type SqlRow, upsertRows } from '../sqlite/upsertRows';
import { migrateDatabase } from './migrations';

const MAX_BATCH_SIZE = 1024;

/** Each table with the columns that order its rows on disk. */
const TABLES_SQL = `
  SELECT name, CASE WHEN wr THEN (
    SELECT group_concat(name) FROM pragma_table_info(tables.name) WHERE pk > 0
  ) ELSE 'rowid' END AS keyColumns
  FROM pragma_table_list AS tables WHERE name NOT LIKE 'sqlite_%'`;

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

export async function salvageDatabase(damaged: Database, replacement: Database): Promise<void> {
  await migrateDatabase(replacement);
  // Without it, SQLite rejects every query on a file that is shorter than its header says.
  await damaged.execAsync('PRAGMA writable_schema = ON').catch(() => undefined);

  const tables = await replacement.getAllAsync<{ name: string; keyColumns: string }>(
    TABLES_SQL,
    [],
  );
  for (const { name, keyColumns } of tables) {
    // Scanning from both ends reaches the rows on either side of the damage.
    for (const direction of ['ASC', 'DESC']) {
      const ordering = keyColumns.split(',').map((column) => `${column} ${direction}`);
      const rows = await readLeadingRows(
        damaged,
        `SELECT * FROM ${name} ORDER BY ${ordering.join()}`,
      );
      await runTransaction(replacement, () => upsertRows(replacement, name, rows));
    }
  }
  // The next tick then regenerates lost windows, and skips the prayers that could not lock.
  await replacement.execAsync('UPDATE summary SET settings_key = NULL');
}
