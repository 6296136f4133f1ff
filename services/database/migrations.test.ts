import { createSqliteDatabaseFile } from '@/tests/support/sqlite-database-file';

import { migrateDatabase } from './migrations';

const CREATE_TABLE = 'CREATE TABLE Sample (value INTEGER)';
const INSERT_ROW = 'INSERT INTO Sample VALUES (1)';

test('runs each migration once', async () => {
  const connection = await createSqliteDatabaseFile().openConnection();
  await migrateDatabase(connection, [CREATE_TABLE, INSERT_ROW]);

  await migrateDatabase(connection, [CREATE_TABLE, INSERT_ROW, 'UPDATE Sample SET value = 2']);

  expect(await connection.getAllAsync('SELECT * FROM Sample', [])).toEqual([{ value: 2 }]);
});

test('rolls a failed migration back to the previous version', async () => {
  const connection = await createSqliteDatabaseFile().openConnection();

  await expect(
    migrateDatabase(connection, [CREATE_TABLE, `${INSERT_ROW}; DROP TABLE Missing`]),
  ).rejects.toThrow('no such table');

  expect(await connection.getAllAsync('SELECT * FROM Sample', [])).toEqual([]);
  expect(await connection.getAllAsync('PRAGMA user_version', [])).toEqual([{ user_version: 1 }]);
});
