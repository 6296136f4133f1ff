import type { SqlConnection } from '@/services/sql-connection';

import { runInTransaction } from './transaction';

const PROBE_TEXT = 'Jörg 👑';

/**
 * Verifies the file, then writes, reads and commits. The table exists only inside the transaction,
 * so no row or schema change remains, even when the app is terminated meanwhile.
 */
export async function probeDatabase(connection: SqlConnection): Promise<void> {
  const [{ quick_check: integrity }] = await connection.getAllAsync<{ quick_check: string }>(
    'PRAGMA quick_check(1)',
    [],
  );
  if (integrity !== 'ok') {
    throw new Error(`database is malformed: ${integrity}`);
  }
  await runInTransaction(connection, async () => {
    await connection.execAsync('CREATE TABLE Probe (text TEXT)');
    await connection.runAsync('INSERT INTO Probe (text) VALUES (?)', [PROBE_TEXT]);
    const [row] = await connection.getAllAsync<{ text: string }>('SELECT text FROM Probe', []);
    if (row.text !== PROBE_TEXT) {
      throw new Error('Probe.text differs from the inserted value');
    }
    await connection.execAsync('DROP TABLE Probe');
  });
}
