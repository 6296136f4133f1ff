import type { AppDependencies } from '@/services/app-dependencies';
import type { AppStores } from '@/store/create-app-stores';

export interface CheckContext extends AppDependencies, Pick<AppStores, 'probeDatabase'> {
  /** Resolves to the next measurement of the canvas that the screen shows during that check. */
  waitForFrameRate: () => Promise<number>;
  /** Aborts when the check's result is no longer awaited. */
  signal: AbortSignal;
}

/** Resolves to the milliseconds that `operation` took. */
export async function measureDuration(
  { getMonotonicTime }: CheckContext,
  operation: () => unknown,
): Promise<number> {
  const startedAt = getMonotonicTime();
  await operation();
  return getMonotonicTime() - startedAt;
}
