export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface DatabaseFile {
  openConnection(): Promise<SqlConnection>;
  /** Requires that no connection is open. Resolves when there is no file. */
  deleteFile(): Promise<void>;
}
