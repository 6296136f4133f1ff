import type { Part } from '@/domain/creation';

/** Sets the surface of the part `partId`, or of every part when `partId` is null. */
export function applySurface(
  parts: readonly Part[],
  partId: string | null,
  surfaceId: string | null,
): readonly Part[] {
  return parts.map((part) =>
    partId === null || part.id === partId ? { ...part, surfaceId } : part,
  );
}
