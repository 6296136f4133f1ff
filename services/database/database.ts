import type { AppDependencies } from '@/services/app-dependencies';
import type { SqlConnection } from '@/services/sql-connection';

import { migrateDatabase, MIGRATIONS, readSchemaVersion } from './migrations';

/** Runs statements on one connection, which it opens and migrates on first use. */
export interface Database extends SqlConnection {
  /** Rejects with the connection closed and no data lost. */
  open(): Promise<void>;
  /** Needs no free space and reads nothing, so it succeeds for a full disk or a corrupt file. */
  deleteFile(): Promise<void>;
}

/** `onCreate` runs whenever the file is new, until the first migration is committed. */
export function createDatabase(
  { databaseFile, logError }: Pick<AppDependencies, 'databaseFile' | 'logError'>,
  onCreate: () => Promise<void>,
): Database {
  let connectionPromise: Promise<SqlConnection> | null = null;
  let isDeleting = false;
  const logCloseError = (error: unknown): void => logError('database.close', error);

  async function openConnection(): Promise<SqlConnection> {
    const connection = await databaseFile.openConnection();
    try {
      // This first read of an empty file also makes SQLite delete the WAL of its predecessor.
      if ((await readSchemaVersion(connection)) === 0) {
        await onCreate();
      }
      await connection.execAsync('PRAGMA journal_mode = WAL');
      await connection.execAsync('PRAGMA secure_delete = ON');
      await migrateDatabase(connection, MIGRATIONS);
      // Enabled after the migrations, so that rebuilding Creation in one cannot cascade to Part.
      await connection.execAsync('PRAGMA foreign_keys = ON');
      return connection;
    } catch (error) {
      await connection.closeAsync().catch(logCloseError);
      throw error;
    }
  }

  function getConnection(): Promise<SqlConnection> {
    if (isDeleting) {
      throw new Error('a statement cannot run while the database file is being deleted');
    }
    connectionPromise ??= openConnection().catch((error: unknown) => {
      connectionPromise = null;
      throw error;
    });
    return connectionPromise;
  }

  async function closeAsync(): Promise<void> {
    const closingPromise = connectionPromise;
    connectionPromise = null;
    await closingPromise?.then((connection) => connection.closeAsync()).catch(logCloseError);
  }

  return {
    async open() {
      await getConnection();
    },
    execAsync: async (source) => (await getConnection()).execAsync(source),
    runAsync: async (source, parameters) => (await getConnection()).runAsync(source, parameters),
    getAllAsync: async (source, parameters) =>
      (await getConnection()).getAllAsync(source, parameters),
    closeAsync,

    async deleteFile() {
      isDeleting = true;
      try {
        await closeAsync();
        await databaseFile.deleteFile();
      } finally {
        isDeleting = false;
      }
    },
  };
}
