import { getById } from '@/domain/content';
import type { Part } from '@/domain/creation';

import { createNewPart, getAddError, type EditContext, type EditResult } from './edit-context';
import { addReflection, isReflectionHidden } from './mirroring';
import { deletePart } from './part-tree';
import { addPart, stackPart } from './placement';
import { getSteppedScale, scalePart } from './scaling';
import { applyStep, type StepAxis } from './steps';
import { applySurface } from './surfaces';

/** A side of a part, as the visitor sees it. */
export type Side = 'top' | 'bottom' | 'left' | 'right' | 'front' | 'back';

/** An edit that one press of a button makes. */
export type Edit =
  | { type: 'add'; objectId: string; supportPartId: string | null }
  | { type: 'duplicate' | 'mirror' | 'delete'; partId: string }
  | { type: 'scaleStep'; partId: string; stepCount: number }
  | { type: 'step'; partId: string; axis: StepAxis | 'spin'; stepCount: number }
  /** `parentPartId` is one of `getJoinCandidates`. */
  | { type: 'join'; partId: string; parentPartId: string; side: Side }
  /** A null `partId` selects the whole figure. */
  | { type: 'surface'; partId: string | null; surfaceId: string | null };

export function applyEdit(context: EditContext, edit: Edit): EditResult {
  const select = (parts: readonly Part[], selectedPartId: string | null): EditResult => ({
    isApplied: true,
    parts,
    selectedPartId,
  });
  if (edit.type === 'surface') {
    return select(applySurface(context.parts, edit.partId, edit.surfaceId), edit.partId);
  }
  if (edit.type === 'add') {
    const error = getAddError(context, [edit.objectId]);
    const part = createNewPart(context, edit.objectId);
    return error
      ? { isApplied: false, error }
      : select(addPart(context, part, edit.supportPartId), part.id);
  }
  const part = getById(context.parts, edit.partId);
  switch (edit.type) {
    case 'duplicate':
    case 'mirror': {
      const isOccupied = edit.type === 'mirror' && isReflectionHidden(context.parts, part);
      const error = getAddError(context, [part.objectId]) ?? (isOccupied ? 'mirrorOccupied' : null);
      if (error) {
        return { isApplied: false, error };
      }
      const { id, order } = createNewPart(context, part.objectId);
      const copy = { ...part, id, order };
      return select(
        edit.type === 'mirror' ? addReflection(context, copy) : addPart(context, copy, part.id),
        id,
      );
    }
    case 'delete':
      return select(deletePart(context.parts, part.id), null);
    case 'scaleStep': {
      const scale = getSteppedScale(part.scale, edit.stepCount);
      return scale === part.scale
        ? { isApplied: false, error: edit.stepCount > 0 ? 'maxScale' : 'minScale' }
        : select(scalePart(context, part.id, scale), part.id);
    }
    case 'step': {
      const axis = edit.axis === 'spin' ? 'yaw' : edit.axis;
      const parts = applyStep(context, part.id, { ...edit, axis, cameraPose: context.cameraPose });
      return parts === context.parts
        ? { isApplied: false, error: 'moveBlocked' }
        : select(parts, part.id);
    }
    case 'join':
      return select(stackPart(context, part.id, edit.parentPartId), part.id);
  }
}
