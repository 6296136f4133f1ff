import type { AppStores } from '@/store/create-app-stores';

/** Resolves when the write queue's status is "idle" or "failed". */
export function waitForWrites({ writeQueue }: Pick<AppStores, 'writeQueue'>): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = writeQueue.subscribe(resolveIfSettled);
    resolveIfSettled();

    function resolveIfSettled(): void {
      if (writeQueue.getState().status !== 'writing') {
        unsubscribe();
        resolve();
      }
    }
  });
}
