import type { SqlConnection } from '@/services/sql-connection';

import { runInTransaction } from './transaction';

/** The entry at index N migrates `user_version` N to N + 1. Append only: never edit an entry. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE ObjectState (
    objectId TEXT PRIMARY KEY,
    status TEXT NOT NULL CHECK (status IN ('found', 'collected')),
    foundAt INTEGER NOT NULL,
    collectedAt INTEGER
  ) WITHOUT ROWID;

  CREATE TABLE QuizResult (
    quizId TEXT PRIMARY KEY,
    firstAnswerCorrect INTEGER,
    skipped INTEGER NOT NULL,
    answeredAt INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE Creation (
    id TEXT PRIMARY KEY,
    title TEXT,
    artistName TEXT,
    status TEXT NOT NULL CHECK (status IN ('draft', 'finished')),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    thumbnailPath TEXT
  ) WITHOUT ROWID;

  CREATE TABLE Part (
    creationId TEXT NOT NULL REFERENCES Creation (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    objectId TEXT NOT NULL,
    surfaceId TEXT,
    parentPartId TEXT,
    positionX REAL NOT NULL,
    positionY REAL NOT NULL,
    positionZ REAL NOT NULL,
    rotationX REAL NOT NULL,
    rotationY REAL NOT NULL,
    rotationZ REAL NOT NULL,
    rotationW REAL NOT NULL,
    scale REAL NOT NULL,
    "order" INTEGER NOT NULL,
    PRIMARY KEY (creationId, id)
  ) WITHOUT ROWID;`,

  `CREATE TABLE SeenSculpture (
    sculptureId TEXT PRIMARY KEY,
    seenAt INTEGER NOT NULL,
    favoritedAt INTEGER
  ) WITHOUT ROWID;

  CREATE TABLE PendingReset (id INTEGER PRIMARY KEY);

  ALTER TABLE Part ADD COLUMN twinPartId TEXT;

  ALTER TABLE Creation ADD COLUMN builtAt INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE Creation ADD COLUMN copyNumber INTEGER;
  ALTER TABLE Creation ADD COLUMN frontAzimuthRad REAL NOT NULL DEFAULT 0;
  UPDATE Creation SET builtAt = updatedAt;

  DELETE FROM Creation WHERE status = 'draft' AND id NOT IN (SELECT creationId FROM Part);`,
];

/** The database was written by a later version of the app. */
export class DatabaseTooNewError extends Error {
  override name = 'DatabaseTooNewError';
}

/** Resolves to 0 for a new file. */
export async function readSchemaVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  return row.user_version;
}

export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const savedVersion = await readSchemaVersion(connection);
  if (savedVersion > migrations.length) {
    throw new DatabaseTooNewError(
      `user_version ${savedVersion} exceeds the latest schema version ${migrations.length}`,
    );
  }
  for (let version = savedVersion; version < migrations.length; version++) {
    await runInTransaction(connection, async () => {
      await connection.execAsync(migrations[version]);
      await connection.execAsync(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
