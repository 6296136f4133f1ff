import type { AppDependencies } from '@/services/app-dependencies';
import { PREFERENCES_KEY } from '@/services/preferences-repository';
import type { SqlConnection } from '@/services/sql-connection';

import { createSqliteDatabaseFile } from './sqlite-database-file';
import { testContent } from './test-content';

/** Only the first `markerCount` sculptures keep their marker, which shortens registration. */
export function createContentWithMarkers(markerCount: number) {
  const sculptures = testContent.sculptures.map((sculpture, index) =>
    index < markerCount ? sculpture : { ...sculpture, markerImage: null },
  );
  return { ...testContent, sculptures };
}

/** Exposes the app's own connection, because opening a second one would terminate it. */
export function spyOnDatabase() {
  const file = createSqliteDatabaseFile();
  let connection: SqlConnection;
  const openConnection = async () => (connection = await file.openConnection());
  return { databaseFile: { ...file, openConnection }, getConnection: () => connection };
}

/** Every row of every table, the visitor's preferences and the thumbnail files. */
export async function readStoredData(dependencies: AppDependencies, connection: SqlConnection) {
  const tables: Record<string, unknown[]> = {};
  const tableQuery = "SELECT name FROM sqlite_schema WHERE type = 'table'";
  for (const { name } of await connection.getAllAsync<{ name: string }>(tableQuery, [])) {
    tables[name] = await connection.getAllAsync(`SELECT * FROM ${name}`, []);
  }
  return {
    tables,
    preferences: dependencies.keyValueStorage.getString(PREFERENCES_KEY),
    thumbnails: await dependencies.thumbnailStorage.listFileNames(),
  };
}
