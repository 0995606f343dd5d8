// The subset of expo-sqlite's asynchronous API that the app uses.

export type SqlValue = string | number | null | Uint8Array;

export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
  closeAsync(): Promise<void>;
}
