import type { AppDependencies } from '@/services/app-dependencies';
import type { SqlConnection } from '@/services/sql-connection';

type StorageDependencies = Pick<
  AppDependencies,
  'databaseFile' | 'keyValueStorage' | 'thumbnailStorage'
>;

export interface StorageOperation {
  kind: 'open' | 'read' | 'write' | 'deleteFile' | 'thumbnail';
  /** The SQL statement, preference key or thumbnail file name. */
  target: string;
}

type FaultPredicate = (operation: StorageOperation) => boolean;

export interface StorageFaults {
  /**
   * Fails, without executing it, every later operation for which `shouldFail` returns true. The
   * error contains `message`, which stands in for one of SQLite's.
   */
  failWhen(shouldFail: FaultPredicate, message?: string): void;
  clearFaults(): void;
}

/** Wraps the storage members of `dependencies`, and adds the `faults` that control them. */
export function injectStorageFaults<Dependencies extends StorageDependencies>(
  dependencies: Dependencies,
): Dependencies & { faults: StorageFaults } {
  const { databaseFile, keyValueStorage, thumbnailStorage } = dependencies;
  let faultPredicate: FaultPredicate | null = null;
  let faultMessage = '';

  function throwIfFaulty(kind: StorageOperation['kind'], target = ''): void {
    if (faultPredicate?.({ kind, target })) {
      throw new Error(`injected fault ${faultMessage} in ${kind} operation "${target}"`);
    }
  }

  function wrapConnection(connection: SqlConnection): SqlConnection {
    return {
      async execAsync(source) {
        // ROLLBACK needs no disk space, so it succeeds where writes fail.
        if (source !== 'ROLLBACK') {
          throwIfFaulty('write', source);
        }
        return connection.execAsync(source);
      },
      async runAsync(source, parameters) {
        throwIfFaulty('write', source);
        return connection.runAsync(source, parameters);
      },
      async getAllAsync(source, parameters) {
        throwIfFaulty('read', source);
        return connection.getAllAsync(source, parameters);
      },
      closeAsync: () => connection.closeAsync(),
    };
  }

  const faultyStorage: StorageDependencies = {
    databaseFile: {
      ...databaseFile,
      async deleteFile() {
        throwIfFaulty('deleteFile');
        return databaseFile.deleteFile();
      },
      async openConnection() {
        throwIfFaulty('open');
        return wrapConnection(await databaseFile.openConnection());
      },
    },
    keyValueStorage: {
      ...keyValueStorage,
      setString(key, value) {
        throwIfFaulty('write', key);
        keyValueStorage.setString(key, value);
      },
      erase() {
        throwIfFaulty('write');
        keyValueStorage.erase();
      },
    },
    thumbnailStorage: {
      ...thumbnailStorage,
      async writeThumbnail(fileName, ...figure) {
        throwIfFaulty('thumbnail', fileName);
        return thumbnailStorage.writeThumbnail(fileName, ...figure);
      },
      async deleteThumbnail(fileName) {
        throwIfFaulty('thumbnail', fileName);
        return thumbnailStorage.deleteThumbnail(fileName);
      },
      async listFileNames() {
        throwIfFaulty('thumbnail');
        return thumbnailStorage.listFileNames();
      },
    },
  };

  const faults: StorageFaults = {
    failWhen(shouldFail, message = 'disk I/O error') {
      faultMessage = message;
      faultPredicate = shouldFail;
    },
    clearFaults() {
      faultPredicate = null;
    },
  };

  return { ...dependencies, ...faultyStorage, faults };
}
