export const IDLE_TIMEOUT_MS = 30 * 60_000;

/** A clock that was set back counts like one that has advanced, since the pause is then unknown. */
export function isIdle(lastUsedAt: number | null, timestamp: number): boolean {
  return lastUsedAt !== null && Math.abs(timestamp - lastUsedAt) >= IDLE_TIMEOUT_MS;
}
