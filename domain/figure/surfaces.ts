import type { Part } from '@/domain/creation';

/** Sets the surface of the parts `partIds`, or of every part when `partIds` is null. */
export function applySurface(
  parts: readonly Part[],
  partIds: readonly string[] | null,
  surfaceId: string | null,
): readonly Part[] {
  return parts.map((part) =>
    partIds === null || partIds.includes(part.id) ? { ...part, surfaceId } : part,
  );
}

/** Returns the surface that all of `parts` have, or undefined when they differ. */
export function getSharedSurfaceId(parts: readonly Part[]): string | null | undefined {
  const surfaceIds = new Set(parts.map((part) => part.surfaceId));
  return surfaceIds.size === 1 ? parts[0].surfaceId : undefined;
}
