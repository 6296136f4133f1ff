import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFile } from '@/services/sql-connection';

export function createDatabaseFile(fileName: string): DatabaseFile {
  return {
    openConnection: () => openDatabaseAsync(fileName),
    deleteFile: () => deleteDatabaseAsync(fileName),
  };
}

export const deviceDatabaseFile = createDatabaseFile('findling.db');
