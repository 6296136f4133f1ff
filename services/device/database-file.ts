import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFile } from '@/services/sql-connection';

const DATABASE_FILE_NAME = 'findling.db';

export const deviceDatabaseFile: DatabaseFile = {
  openConnection: () => openDatabaseAsync(DATABASE_FILE_NAME),
  deleteFile: () =>
    deleteDatabaseAsync(DATABASE_FILE_NAME).catch((error: unknown) => {
      // Both platforms reject for a missing file, with the same code as for a failed deletion.
      if (!/not found/i.test(String(error))) {
        throw error;
      }
    }),
};
