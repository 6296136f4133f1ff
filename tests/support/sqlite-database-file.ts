import initSqlJs, { type Database } from 'sql.js';

import type { DatabaseFile, SqlConnection, SqlValue } from '@/services/sql-connection';

// Compiled once, before any test installs fake timers.
const sqlJsPromise = initSqlJs();

interface SqliteDatabaseFile extends DatabaseFile {
  /** Closes the open connection and returns the committed file content. */
  exportBytes(): Uint8Array | undefined;
}

/**
 * Real SQLite on an in-memory file. Opening a connection terminates the previous one as a killed
 * process would: its uncommitted changes are lost and its later statements reject.
 */
export function createSqliteDatabaseFile(initialBytes?: Uint8Array): SqliteDatabaseFile {
  let fileBytes = initialBytes;
  let openDatabase: Database | null = null;
  let hasRunStatement = false;

  function closeDatabase(): void {
    // A corrupt file runs no statement, and sql.js cannot export it.
    if (openDatabase && hasRunStatement) {
      // SAVEPOINT opens a transaction if none is open, so ROLLBACK is valid in either case.
      openDatabase.exec('SAVEPOINT closing; ROLLBACK');
      fileBytes = openDatabase.export();
    }
    openDatabase?.close();
    openDatabase = null;
    hasRunStatement = false;
  }

  function createConnection(database: Database): SqlConnection {
    async function runStatement<Row>(source: string, parameters?: SqlValue[]): Promise<Row[]> {
      const [{ columns, values } = { columns: [], values: [] }] = database.exec(source, parameters);
      hasRunStatement = true;
      return values.map(
        (row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])) as Row,
      );
    }

    return {
      execAsync: async (source) => void (await runStatement(source)),
      runAsync: runStatement,
      getAllAsync: runStatement,
      closeAsync: async () => closeDatabase(),
    };
  }

  return {
    async openConnection() {
      const sqlJs = await sqlJsPromise;
      closeDatabase();
      // sql.js writes into the array that it receives.
      openDatabase = new sqlJs.Database(fileBytes && new Uint8Array(fileBytes));
      // In any other locking mode, sql.js leaks 132 kB for each WAL connection.
      openDatabase.run('PRAGMA locking_mode = EXCLUSIVE');
      return createConnection(openDatabase);
    },
    async deleteFile() {
      if (openDatabase) {
        throw new Error('deleteFile requires that no connection is open');
      }
      fileBytes = undefined;
    },
    exportBytes() {
      closeDatabase();
      return fileBytes;
    },
  };
}
