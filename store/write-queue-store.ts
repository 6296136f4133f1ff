import { createStore, type StoreApi } from 'zustand/vanilla';

/**
 * `write` must store the complete state of whatever `key` identifies, because it replaces a
 * pending write with the same `key`. It must be idempotent, because it is retried.
 */
export type EnqueueWrite = (key: string, write: () => Promise<void> | void) => void;

export interface WriteQueueState {
  status: 'idle' | 'writing' | 'failed';
  enqueueWrite: EnqueueWrite;
  retryWrites: () => void;
}

interface PendingWrite {
  key: string;
  write: () => Promise<void> | void;
}

/** Runs writes one at a time, in order. A failed write stays at the head until it succeeds. */
export function createWriteQueueStore(): StoreApi<WriteQueueState> {
  let pendingWrites: PendingWrite[] = [];
  let isDraining = false;

  return createStore<WriteQueueState>((set, get) => {
    async function drainQueue(): Promise<void> {
      if (isDraining) {
        return;
      }
      isDraining = true;
      let status: WriteQueueState['status'] = 'idle';
      try {
        while (pendingWrites.length > 0) {
          const [head] = pendingWrites;
          await head.write();
          pendingWrites = pendingWrites.filter((pendingWrite) => pendingWrite !== head);
        }
      } catch {
        status = 'failed';
      }
      isDraining = false;
      set({ status });
    }

    return {
      status: 'idle',

      enqueueWrite(key, write) {
        pendingWrites = pendingWrites.filter((pendingWrite) => pendingWrite.key !== key);
        pendingWrites.push({ key, write });
        // A failed queue is retried too, but keeps its status so that the error does not flicker.
        if (get().status === 'idle') {
          set({ status: 'writing' });
        }
        void drainQueue();
      },

      retryWrites() {
        set({ status: 'writing' });
        void drainQueue();
      },
    };
  });
}
