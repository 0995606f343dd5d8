// Opens a database once per process. On Android two opens of one file share a native object,
// which closes when either handle is garbage collected.
import type { Database } from './database';

/** Every call of the result gives the same connection. After a rejection, the next call retries. */
export function shareConnection(openDatabase: () => Promise<Database>): () => Promise<Database> {
  let connection: Promise<Database> | null = null;
  return () => {
    connection ??= openDatabase().catch((error: unknown) => {
      connection = null;
      throw error;
    });
    return connection;
  };
}
