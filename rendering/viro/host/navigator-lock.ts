/** How long Viro needs to destroy a navigator. It reports no event when it has finished. */
export const NAVIGATOR_TEARDOWN_MS = 500;

/** Calls `onAcquire` when the lock is free. The returned function releases or cancels. */
export type AcquireLock = (onAcquire: () => void) => () => void;

/** Two navigators must never overlap: the destruction of the old one crashes the new one. */
export function createNavigatorLock(): AcquireLock {
  const waiters: (() => void)[] = [];
  let isLocked = false;

  function grantToNextWaiter(): void {
    const onAcquire = waiters.shift();
    isLocked = onAcquire !== undefined;
    onAcquire?.();
  }

  return (onAcquire) => {
    waiters.push(onAcquire);
    if (!isLocked) {
      grantToNextWaiter();
    }
    return () => {
      if (waiters.includes(onAcquire)) {
        waiters.splice(waiters.indexOf(onAcquire), 1);
      } else {
        setTimeout(grantToNextWaiter, NAVIGATOR_TEARDOWN_MS);
      }
    };
  };
}
