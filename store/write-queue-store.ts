import { createStore, type StoreApi } from 'zustand/vanilla';

import { getStorageFailureCause } from '@/domain/storage-failure';
import type { LogError } from '@/services/error-log';

/** The part before the colon names the kind of record. */
type WriteKey =
  | `${'object' | 'quiz' | 'sculpture' | 'creation'}:${string}`
  | 'preferences'
  | 'reset'
  | 'database';

interface PendingWrite {
  key: WriteKey;
  write: () => Promise<void> | void;
}

interface Deletion {
  deleteStoredData: () => Promise<void>;
  /** Selects the pending writes that would store the deleted data again. */
  supersedes: (key: WriteKey) => boolean;
  /** Runs after `deleteStoredData` has succeeded, before any other write. */
  onDeleted: () => void;
}

export interface WriteQueueState {
  status: 'idle' | 'writing' | 'failed';
  /** True from the first write that meets a corrupt database until the visitor is erased. */
  isDatabaseCorrupt: boolean;
  /**
   * `write` must store the complete state of whatever `key` identifies, because it replaces a
   * pending write with the same `key`. It must be idempotent, because it is retried.
   */
  enqueueWrite: (key: WriteKey, write: PendingWrite['write']) => void;
  /**
   * Runs `deletion` ahead of the pending writes, so that a failed one cannot hold it back. It is
   * not retried. Resolves to false, with nothing changed, when it fails.
   */
  runDeletion: (deletion: Deletion) => Promise<boolean>;
  /** Runs `probe` between two writes. Its failure goes to the caller, not to the queue. */
  runProbe: (probe: () => Promise<void>) => Promise<void>;
  retryWrites: () => void;
}

/** Runs writes one at a time, in order. A failed write stays at the head until it succeeds. */
export function createWriteQueueStore(logError: LogError): StoreApi<WriteQueueState> {
  let pendingWrites: PendingWrite[] = [];
  let isDraining = false;
  let lastTask = Promise.resolve(true);

  return createStore<WriteQueueState>((set, get) => {
    /** Runs `task` after the previous one has ended, and resolves to whether it succeeded. */
    function runExclusively(operation: string, task: () => Promise<void>): Promise<boolean> {
      lastTask = lastTask.then(task).then(
        () => true,
        (error: unknown) => {
          logError(operation, error);
          if (getStorageFailureCause(error) === 'corrupt') {
            set({ isDatabaseCorrupt: true });
          }
          return false;
        },
      );
      return lastTask;
    }

    async function runFirstWrite(): Promise<void> {
      const head = pendingWrites.at(0);
      await head?.write();
      pendingWrites = pendingWrites.filter((pendingWrite) => pendingWrite !== head);
    }

    async function drainQueue(): Promise<void> {
      if (isDraining) {
        return;
      }
      isDraining = true;
      let hasSucceeded = true;
      while (hasSucceeded && pendingWrites.length > 0) {
        hasSucceeded = await runExclusively('storage.write', runFirstWrite);
      }
      isDraining = false;
      set({ status: hasSucceeded ? 'idle' : 'failed' });
    }

    function retryWrites(): void {
      set({ status: 'writing' });
      void drainQueue();
    }

    return {
      status: 'idle',
      isDatabaseCorrupt: false,
      retryWrites,

      enqueueWrite(key, write) {
        pendingWrites = pendingWrites.filter((pendingWrite) => pendingWrite.key !== key);
        pendingWrites.push({ key, write });
        // A failed queue is retried too, but keeps its status so that the error does not flicker.
        if (get().status === 'idle') {
          set({ status: 'writing' });
        }
        void drainQueue();
      },

      runProbe(probe) {
        const probePromise = lastTask.then(probe);
        lastTask = probePromise.then(
          () => true,
          () => false,
        );
        return probePromise;
      },

      runDeletion: ({ deleteStoredData, supersedes, onDeleted }) =>
        runExclusively('storage.delete', async () => {
          await deleteStoredData();
          pendingWrites = pendingWrites.filter(({ key }) => !supersedes(key));
          onDeleted();
          // The deletion may have freed the space that a failed write lacked.
          retryWrites();
        }),
    };
  });
}
