import { findById } from './content';
import { createPart, MAX_PART_COUNT, type Creation, type Part } from './creation';
import { pickTimestamp } from './timestamp';

// Far wider than the Workshop's limits: these reject only what cannot be drawn or edited.
const MAX_DISTANCE_M = 100;
const SCALE_RANGE = [0.01, 100] as const;
const QUATERNION_LENGTH_RANGE = [0.5, 2] as const;

function isInRange(value: unknown, [min, max]: readonly [number, number]): boolean {
  return typeof value === 'number' && value >= min && value <= max;
}

function getVectorLength(components: readonly number[]): number {
  return components.every(Number.isFinite) ? Math.hypot(...components) : NaN;
}

function getInvalidFields(part: Part): (keyof Part)[] {
  const validity = {
    position: isInRange(getVectorLength(part.position), [0, MAX_DISTANCE_M]),
    rotation: isInRange(getVectorLength(part.rotation), QUATERNION_LENGTH_RANGE),
    scale: isInRange(part.scale, SCALE_RANGE),
    order: Number.isSafeInteger(part.order),
  };
  return (Object.keys(validity) as (keyof typeof validity)[]).filter((field) => !validity[field]);
}

/** Throws a `RangeError` for `parts` that the database would reject or the app could not draw. */
export function assertValidParts({ id, status }: Creation, parts: readonly Part[]): void {
  if (parts.length > MAX_PART_COUNT) {
    throw new RangeError(`partCount ${parts.length} exceeds MAX_PART_COUNT ${MAX_PART_COUNT}`);
  }
  if (parts.length === 0 && status === 'finished') {
    throw new RangeError('partCount 0 is invalid for status finished');
  }
  if (new Set(parts.map((part) => part.id)).size < parts.length) {
    throw new RangeError('parts contains a duplicate id');
  }
  for (const part of parts) {
    const [invalidField] =
      part.creationId === id ? getInvalidFields(part) : ['creationId' as const];
    if (invalidField) {
      throw new RangeError(`${invalidField} ${part[invalidField]} of part ${part.id} is invalid`);
    }
  }
}

/** Gives each invalid field of stored `parts` its default, and drops parts beyond the limit. */
export function repairParts(parts: readonly Part[]): Part[] {
  return repairLinks(
    parts.slice(0, MAX_PART_COUNT).map((part, order) => {
      const defaults = createPart({ id: '', creationId: '', objectId: '', order });
      const repairs = getInvalidFields(part).map((field) => [field, defaults[field]]);
      return { ...part, ...Object.fromEntries(repairs) };
    }),
  );
}

/** Clears each `parentPartId` that is unknown or closes a cycle, and each one-sided `twinPartId`. */
export function repairLinks(parts: readonly Part[]): Part[] {
  const parentIds = new Map<string, string>();

  function isInSubtree(partId: string | undefined, rootId: string): boolean {
    return (
      partId !== undefined && (partId === rootId || isInSubtree(parentIds.get(partId), rootId))
    );
  }

  for (const { id, parentPartId } of parts) {
    const parent = findById(parts, parentPartId);
    if (parent && !isInSubtree(parent.id, id)) {
      parentIds.set(id, parent.id);
    }
  }
  return parts.map((part) => {
    const twin = findById(parts, part.twinPartId);
    const twinPartId = twin !== part && twin?.twinPartId === part.id ? twin.id : null;
    const parentPartId = parentIds.get(part.id) ?? null;
    const isUnchanged = parentPartId === part.parentPartId && twinPartId === part.twinPartId;
    return isUnchanged ? part : { ...part, parentPartId, twinPartId };
  });
}

/** Replaces an invalid date of a stored `creation` with another of its dates. */
export function repairCreation(creation: Creation): Creation {
  const { createdAt, builtAt, updatedAt, copyNumber, frontAzimuthRad } = creation;
  const parseText = (value: unknown): string | null => (typeof value === 'string' ? value : null);
  return {
    ...creation,
    title: parseText(creation.title),
    artistName: parseText(creation.artistName),
    thumbnailPath: parseText(creation.thumbnailPath),
    createdAt: pickTimestamp(createdAt, builtAt, updatedAt),
    builtAt: pickTimestamp(builtAt, updatedAt, createdAt),
    updatedAt: pickTimestamp(updatedAt, builtAt, createdAt),
    copyNumber: Number.isSafeInteger(copyNumber) ? copyNumber : null,
    frontAzimuthRad: Number.isFinite(frontAzimuthRad) ? frontAzimuthRad : 0,
  };
}
