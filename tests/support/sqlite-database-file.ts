import initSqlJs, { type Database } from 'sql.js';

import type { DatabaseFile, SqlConnection, SqlValue } from '@/services/sql-connection';

// Compiled once, before any test installs fake timers.
const sqlJsPromise = initSqlJs();

export interface SqliteDatabaseFile extends DatabaseFile {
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

  function closeDatabase(): void {
    if (openDatabase) {
      fileBytes = openDatabase.export();
      openDatabase.close();
      openDatabase = null;
    }
  }

  function createConnection(database: Database): SqlConnection {
    function getDatabase(): Database {
      if (database !== openDatabase) {
        throw new Error('connection is closed');
      }
      return database;
    }

    return {
      async execAsync(source) {
        getDatabase().exec(source);
      },
      async runAsync(source, parameters) {
        getDatabase().run(source, parameters);
      },
      async getAllAsync<Row>(source: string, parameters: SqlValue[]) {
        const statement = getDatabase().prepare(source, parameters);
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        statement.free();
        return rows;
      },
      closeAsync: async () => closeDatabase(),
    };
  }

  return {
    async openConnection() {
      const sqlJs = await sqlJsPromise;
      closeDatabase();
      // sql.js writes into the array that it receives.
      openDatabase = new sqlJs.Database(fileBytes && new Uint8Array(fileBytes));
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
