import type { Creation, Part } from '@/domain/creation';
import { repairCreation, repairParts } from '@/domain/creation-validation';
import type { LogError } from '@/services/error-log';
import type { SqlConnection } from '@/services/sql-connection';

import { deserializePart, PART_COLUMNS, serializePart, type PartRow } from './part-row';
import { runInTransaction } from './transaction';

export interface CreationRepository {
  loadCreations(): Promise<Creation[]>;
  loadParts(creationId: string): Promise<Part[]>;
  /** Replaces the stored parts with `parts` in the same transaction, or keeps them without it. */
  saveCreation(creation: Creation, parts?: readonly Part[]): Promise<void>;
  /** Deletes the creation's parts by cascade, and leaves none of its text in the files. */
  deleteCreation(creationId: string): Promise<void>;
}

const CREATION_COLUMNS: readonly (keyof Creation)[] = [
  'id',
  'title',
  'artistName',
  'status',
  'createdAt',
  'updatedAt',
  'builtAt',
  'copyNumber',
  'frontAzimuthRad',
  'thumbnailPath',
];

// INSERT OR REPLACE would delete the old row first, and its parts by cascade.
const UPSERT_CREATION = `
  INSERT INTO Creation (${CREATION_COLUMNS.join(', ')})
  VALUES (${CREATION_COLUMNS.map(() => '?').join(', ')})
  ON CONFLICT (id) DO UPDATE SET
    ${CREATION_COLUMNS.slice(1)
      .map((column) => `${column} = excluded.${column}`)
      .join(', ')}`;

const PART_COLUMN_LIST = PART_COLUMNS.map((column) => `"${column}"`).join(', ');
const PART_PLACEHOLDERS = `(${PART_COLUMNS.map(() => '?').join(', ')})`;

export function createCreationRepository(
  connection: SqlConnection,
  logError: LogError,
): CreationRepository {
  // Every statement is a round trip to a native thread, so one INSERT carries all rows.
  async function replaceParts(creationId: string, parts: readonly Part[]): Promise<void> {
    await connection.runAsync('DELETE FROM Part WHERE creationId = ?', [creationId]);
    if (parts.length === 0) {
      return;
    }
    const placeholders = parts.map(() => PART_PLACEHOLDERS).join(', ');
    await connection.runAsync(
      `INSERT INTO Part (${PART_COLUMN_LIST}) VALUES ${placeholders}`,
      parts.map(serializePart).flatMap((row) => PART_COLUMNS.map((column) => row[column])),
    );
  }

  return {
    loadCreations: async () =>
      (await connection.getAllAsync<Creation>('SELECT * FROM Creation', [])).map(repairCreation),

    async loadParts(creationId) {
      const rows = await connection.getAllAsync<PartRow>(
        'SELECT * FROM Part WHERE creationId = ? ORDER BY "order"',
        [creationId],
      );
      return repairParts(rows.map(deserializePart));
    },

    saveCreation: (creation, parts) =>
      runInTransaction(connection, async () => {
        await connection.runAsync(
          UPSERT_CREATION,
          CREATION_COLUMNS.map((column) => creation[column]),
        );
        if (parts) {
          await replaceParts(creation.id, parts);
        }
      }),

    async deleteCreation(creationId) {
      await runInTransaction(connection, () =>
        connection.runAsync('DELETE FROM Creation WHERE id = ?', [creationId]),
      );
      // secure_delete has zeroed the row in a new WAL frame. The checkpoint removes the older copies.
      await connection
        .execAsync('PRAGMA wal_checkpoint(TRUNCATE)')
        .catch((error: unknown) => logError('database.checkpoint', error));
    },
  };
}
