import type { Creation, Part } from '@/domain/creation';
import type { SqlConnection } from '@/services/sql-connection';

import { deserializePart, PART_COLUMNS, serializePart, type PartRow } from './part-row';
import { runInTransaction } from './transaction';

export interface CreationRepository {
  loadCreations(): Promise<Creation[]>;
  loadParts(creationId: string): Promise<Part[]>;
  /** Replaces the stored parts with `parts` in the same transaction, or keeps them without it. */
  saveCreation(creation: Creation, parts?: readonly Part[]): Promise<void>;
  /** Deletes the creation's parts by cascade. */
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

export function createCreationRepository(connection: SqlConnection): CreationRepository {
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
    loadCreations: () => connection.getAllAsync<Creation>('SELECT * FROM Creation', []),

    async loadParts(creationId) {
      const rows = await connection.getAllAsync<PartRow>(
        'SELECT * FROM Part WHERE creationId = ? ORDER BY "order"',
        [creationId],
      );
      return rows.map(deserializePart);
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

    deleteCreation: (creationId) =>
      runInTransaction(connection, () =>
        connection.runAsync('DELETE FROM Creation WHERE id = ?', [creationId]),
      ),
  };
}
