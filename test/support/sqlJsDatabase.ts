// Real SQLite (sql.js) behind the app's Database interface.
import initSqlJs from 'sql.js';

import type { Database } from '../../src/sqlite/database';

export type TestDatabase = Database & { exportBytes(): Uint8Array };

export async function openSqlJsDatabase(bytes?: Uint8Array): Promise<TestDatabase> {
  const sqlJs = await initSqlJs();
  const connection = new sqlJs.Database(bytes);

  function queryRows(sql, parameters) {
    const statement = connection.prepare(sql, parameters);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    execAsync: async (sql) => {
      connection.exec(sql);
    },
    runAsync: async (sql, parameters) => connection.run(sql, parameters),
    getAllAsync: async (sql, parameters) => queryRows(sql, parameters),
    getFirstAsync: async (sql, parameters) => queryRows(sql, parameters)[0] ?? null,
    closeAsync: async () => connection.close(),
    exportBytes: () => connection.export(),
  };
}
