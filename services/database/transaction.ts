import type { SqlConnection } from '@/services/sql-connection';

/** Calls must not overlap, because they share `connection`. The write queue serialises them. */
export async function runInTransaction(
  connection: SqlConnection,
  runStatements: () => Promise<unknown>,
): Promise<void> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    await runStatements();
    await connection.execAsync('COMMIT');
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may already have rolled back, and ROLLBACK rejects.
    await connection.execAsync('ROLLBACK').catch((rollbackError: unknown) => {
      throw new Error(`${error}; ROLLBACK: ${rollbackError}`);
    });
    throw error;
  }
}
