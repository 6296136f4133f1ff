import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import type { DatabaseFile } from '@/services/sql-connection';

const FILE_NAME = 'findling.db';

/** Real SQLite on real files, so that a test can read the WAL. Call `dispose` afterwards. */
export function createDiskDatabaseFile() {
  const directory = mkdtempSync(join(tmpdir(), 'findling-'));
  const databasePath = join(directory, FILE_NAME);
  let openDatabase: Database | null = null;

  function readFiles() {
    const entries = readdirSync(directory, { withFileTypes: true }).filter((entry) =>
      entry.isFile(),
    );
    return Object.fromEntries(
      entries.map(({ name }) => [name, readFileSync(join(directory, name))]),
    );
  }

  function closeDatabase() {
    openDatabase?.close();
    openDatabase = null;
  }

  /** Leaves the files as a killed process does, without the checkpoint of a close. */
  function killConnection() {
    const files = readFiles();
    closeDatabase();
    Object.entries(files).forEach(([name, bytes]) => writeFileSync(join(directory, name), bytes));
  }

  const databaseFile: DatabaseFile = {
    async openConnection() {
      killConnection();
      const database = (openDatabase = new Database(databasePath));
      // This build has no shared memory, so it supports WAL only with an exclusive lock.
      database.exec('PRAGMA locking_mode = EXCLUSIVE');
      return {
        execAsync: async (source) => database.exec(source),
        runAsync: async (source, parameters) => database.run(source, parameters),
        getAllAsync: async <Row>(source: string, parameters: (string | number | null)[]) =>
          database.all(source, parameters) as Row[],
        // The worst case: on a full disk, the checkpoint of a close fails and the WAL stays.
        closeAsync: async () => killConnection(),
      };
    },
    // Like expo-sqlite, this leaves the WAL.
    deleteFile: async () => rmSync(databasePath, { force: true }),
  };

  return {
    ...databaseFile,
    readFiles,
    /** Closes the connection with a checkpoint, then zeroes the end of the file. */
    zeroLastBytes(byteCount: number) {
      closeDatabase();
      const bytes = readFileSync(databasePath);
      writeFileSync(databasePath, bytes.fill(0, bytes.length - byteCount));
    },
    dispose() {
      closeDatabase();
      rmSync(directory, { recursive: true });
    },
  };
}
