// Inserts or updates rows in batches.
import type { Database, SqlValue } from './database';

export type SqlRow = Record<string, SqlValue>;

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 500;

/** An upsert keeps the rowid, which orders apps and rules by creation. */
export async function upsertRows(database: Database, table: string, rows: SqlRow[]): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join()})`;
  const assignments = columns.map((column) => `${column} = excluded.${column}`).join();

  for (let offset = 0; offset < rows.length; offset += MAX_ROWS_PER_STATEMENT) {
    const batch = rows.slice(offset, offset + MAX_ROWS_PER_STATEMENT);
    await database.runAsync(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${batch.map(() => placeholders).join()}
       ON CONFLICT DO UPDATE SET ${assignments}`,
      batch.flatMap((row) => Object.values(row)),
    );
  }
}
