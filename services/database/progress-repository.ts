import type { ObjectState } from '@/domain/progress';
import type { QuizResult } from '@/domain/quiz';
import type { SeenSculpture } from '@/domain/seen-sculptures';
import { pickTimestamp } from '@/domain/timestamp';
import type { SqlConnection, SqlValue } from '@/services/sql-connection';

import { runInTransaction } from './transaction';

export interface ProgressRepository {
  /** Locked objects have no row. */
  loadObjectStates(): Promise<ObjectState[]>;
  saveObjectState(state: ObjectState): Promise<void>;
  loadQuizResults(): Promise<QuizResult[]>;
  saveQuizResult(result: QuizResult): Promise<void>;
  loadSeenSculptures(): Promise<SeenSculpture[]>;
  saveSeenSculpture(seenSculpture: SeenSculpture): Promise<void>;
  /** Deletes all progress, and marks the reset as pending in the same transaction. */
  beginReset(): Promise<void>;
  isResetPending(): Promise<boolean>;
  endReset(): Promise<void>;
}

interface QuizResultRow {
  quizId: string;
  firstAnswerCorrect: number | null;
  skipped: number;
  answeredAt: number;
}

export function createProgressRepository(connection: SqlConnection): ProgressRepository {
  /** The keys of `row` are the column names. */
  function replaceRow(table: string, row: Record<string, SqlValue>): Promise<void> {
    const columns = Object.keys(row);
    const placeholders = columns.map(() => '?');
    return runInTransaction(connection, () =>
      connection.runAsync(
        `REPLACE INTO ${table} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})`,
        Object.values(row),
      ),
    );
  }

  return {
    async loadObjectStates() {
      const rows = await connection.getAllAsync<ObjectState>('SELECT * FROM ObjectState', []);
      return rows.map((row) => ({
        ...row,
        foundAt: pickTimestamp(row.foundAt, row.collectedAt),
        collectedAt:
          row.status === 'collected' ? pickTimestamp(row.collectedAt, row.foundAt) : null,
      }));
    },

    saveObjectState: (state) => replaceRow('ObjectState', { ...state }),

    async loadQuizResults() {
      const rows = await connection.getAllAsync<QuizResultRow>('SELECT * FROM QuizResult', []);
      return rows.map((row) => ({
        ...row,
        firstAnswerCorrect: row.firstAnswerCorrect === null ? null : row.firstAnswerCorrect === 1,
        skipped: row.skipped === 1,
        answeredAt: pickTimestamp(row.answeredAt),
      }));
    },

    saveQuizResult: ({ firstAnswerCorrect, skipped, ...fields }) =>
      replaceRow('QuizResult', {
        ...fields,
        firstAnswerCorrect: firstAnswerCorrect === null ? null : Number(firstAnswerCorrect),
        skipped: Number(skipped),
      }),

    async loadSeenSculptures() {
      const rows = await connection.getAllAsync<SeenSculpture>('SELECT * FROM SeenSculpture', []);
      return rows.map(({ sculptureId, seenAt, favoritedAt }) => ({
        sculptureId,
        seenAt: pickTimestamp(seenAt, favoritedAt),
        favoritedAt: favoritedAt === null ? null : pickTimestamp(favoritedAt, seenAt),
      }));
    },

    saveSeenSculpture: (seenSculpture) => replaceRow('SeenSculpture', { ...seenSculpture }),

    beginReset: () =>
      runInTransaction(connection, async () => {
        await connection.execAsync('DELETE FROM ObjectState');
        await connection.execAsync('DELETE FROM QuizResult');
        await connection.execAsync('DELETE FROM SeenSculpture');
        await connection.execAsync('INSERT INTO PendingReset DEFAULT VALUES');
      }),

    isResetPending: async () =>
      (await connection.getAllAsync('SELECT id FROM PendingReset', [])).length > 0,

    endReset: () => connection.execAsync('DELETE FROM PendingReset'),
  };
}
