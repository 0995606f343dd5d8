// Runs statements atomically.
import type { Database } from './database';

/**
 * Rejects with the error that failed the transaction. expo-sqlite's `withTransactionAsync` does
 * not: when SQLite has already rolled back, as on a full disk, its ROLLBACK error replaces the cause.
 */
export async function runTransaction(database: Database, task: () => Promise<void>): Promise<void> {
  try {
    await database.execAsync('BEGIN');
    await task();
    await database.execAsync('COMMIT');
  } catch (error) {
    await database.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
