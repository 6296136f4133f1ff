import { useWriteQueueStore } from '@/context/stores-context';

/** True while a failed write waits for a retry, or the database is corrupt. */
export function useHasWriteFailure(): boolean {
  return useWriteQueueStore((state) => state.status === 'failed' || state.isDatabaseCorrupt);
}
