import type { ObjectState } from '@/domain/progress';
import type { QuizResult } from '@/domain/quiz';
import type { SeenSculpture } from '@/domain/seen-sculptures';
import { pickTimestamp } from '@/domain/timestamp';
import type { SqlConnection } from '@/services/sql-connection';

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

const UPSERT_OBJECT_STATE = `
  INSERT INTO ObjectState (objectId, status, foundAt, collectedAt) VALUES (?, ?, ?, ?)
  ON CONFLICT (objectId) DO UPDATE SET
    status = excluded.status,
    foundAt = excluded.foundAt,
    collectedAt = excluded.collectedAt`;

const UPSERT_QUIZ_RESULT = `
  INSERT INTO QuizResult (quizId, firstAnswerCorrect, skipped, answeredAt) VALUES (?, ?, ?, ?)
  ON CONFLICT (quizId) DO UPDATE SET
    firstAnswerCorrect = excluded.firstAnswerCorrect,
    skipped = excluded.skipped,
    answeredAt = excluded.answeredAt`;

const UPSERT_SEEN_SCULPTURE =
  'INSERT OR REPLACE INTO SeenSculpture (sculptureId, seenAt, favoritedAt) VALUES (?, ?, ?)';

export function createProgressRepository(connection: SqlConnection): ProgressRepository {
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

    saveObjectState: ({ objectId, status, foundAt, collectedAt }) =>
      runInTransaction(connection, () =>
        connection.runAsync(UPSERT_OBJECT_STATE, [objectId, status, foundAt, collectedAt]),
      ),

    async loadQuizResults() {
      const rows = await connection.getAllAsync<QuizResultRow>('SELECT * FROM QuizResult', []);
      return rows.map((row) => ({
        ...row,
        firstAnswerCorrect: row.firstAnswerCorrect === null ? null : row.firstAnswerCorrect === 1,
        skipped: row.skipped === 1,
        answeredAt: pickTimestamp(row.answeredAt),
      }));
    },

    saveQuizResult: ({ quizId, firstAnswerCorrect, skipped, answeredAt }) =>
      runInTransaction(connection, () =>
        connection.runAsync(UPSERT_QUIZ_RESULT, [
          quizId,
          firstAnswerCorrect === null ? null : Number(firstAnswerCorrect),
          Number(skipped),
          answeredAt,
        ]),
      ),

    async loadSeenSculptures() {
      const rows = await connection.getAllAsync<SeenSculpture>('SELECT * FROM SeenSculpture', []);
      return rows.map(({ sculptureId, seenAt, favoritedAt }) => ({
        sculptureId,
        seenAt: pickTimestamp(seenAt, favoritedAt),
        favoritedAt: favoritedAt === null ? null : pickTimestamp(favoritedAt, seenAt),
      }));
    },

    saveSeenSculpture: ({ sculptureId, seenAt, favoritedAt }) =>
      runInTransaction(connection, () =>
        connection.runAsync(UPSERT_SEEN_SCULPTURE, [sculptureId, seenAt, favoritedAt]),
      ),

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
