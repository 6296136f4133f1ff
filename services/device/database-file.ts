import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFile } from '@/services/sql-connection';

const DATABASE_FILE_NAME = 'findling.db';

export const deviceDatabaseFile: DatabaseFile = {
  openConnection: () => openDatabaseAsync(DATABASE_FILE_NAME),
  deleteFile: () => deleteDatabaseAsync(DATABASE_FILE_NAME),
};
