import { getById } from '@/domain/content';
import type { Part } from '@/domain/creation';

import { deletePart } from './deletion';
import {
  createNewPart,
  getAddError,
  type EditContext,
  type EditResult,
  type FigureEditError,
} from './edit-context';
import { beginResize, beginSpin, beginTurn } from './gestures';
import { settlePlacement } from './joining';
import { mirrorSubtree } from './mirroring';
import { getSubtree } from './part-tree';
import { addDuplicate, addPart } from './placement';
import { getSteppedScale } from './scaling';
import { joinPartAtSide, movePartByStep, type Side, type StepAxis } from './steps';
import { applySurface } from './surfaces';
import { getEditedPartIds } from './symmetry';

export type { Side };

const ROTATION_STEP_DEGREES = 15;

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
  switch (edit.type) {
    case 'add':
      return applyAdd(context, edit.objectId, edit.supportPartId);
    case 'duplicate':
      return applyDuplicate(context, edit.partId);
    case 'mirror':
      return applyMirror(context, edit.partId);
    case 'delete':
      return createAppliedResult(
        getEditedPartIds(context, edit.partId).reduce(
          (parts, id) => deletePart({ ...context, parts }, id),
          context.parts,
        ),
        null,
      );
    case 'scaleStep':
      return applyScaleStep(context, edit.partId, edit.stepCount);
    case 'step':
      return applyStep(context, edit.partId, edit.axis, edit.stepCount);
    case 'join':
      return createAppliedResult(
        joinPartAtSide(context, edit.partId, edit.parentPartId, edit.side),
        edit.partId,
      );
    case 'surface': {
      const partIds = edit.partId === null ? null : getEditedPartIds(context, edit.partId);
      return createAppliedResult(applySurface(context.parts, partIds, edit.surfaceId), edit.partId);
    }
  }
}

function createAppliedResult(parts: readonly Part[], selectedPartId: string | null): EditResult {
  return { isApplied: true, parts, selectedPartId };
}

function createErrorResult(error: FigureEditError): EditResult {
  return { isApplied: false, error };
}

function applyAdd(
  context: EditContext,
  objectId: string,
  supportPartId: string | null,
): EditResult {
  const error = getAddError(context, [objectId]);
  if (error) {
    return createErrorResult(error);
  }
  const part = createNewPart(context, objectId);
  return createAppliedResult(addPart(context, part, supportPartId), part.id);
}

function applyDuplicate(context: EditContext, partId: string): EditResult {
  const original = getById(context.parts, partId);
  const error = getAddError(context, [original.objectId]);
  if (error) {
    return createErrorResult(error);
  }
  const { id, order } = createNewPart(context, original.objectId);
  return createAppliedResult(
    addDuplicate(context, { ...original, id, order, twinPartId: null }, partId),
    id,
  );
}

function applyMirror(context: EditContext, partId: string): EditResult {
  const error = getAddError(
    context,
    getSubtree(context.parts, partId).map(({ objectId }) => objectId),
  );
  if (error) {
    return createErrorResult(error);
  }
  const mirrored = mirrorSubtree(context, partId);
  return mirrored
    ? createAppliedResult(
        settlePlacement(context, mirrored.parts, mirrored.copyId),
        mirrored.copyId,
      )
    : createErrorResult('mirrorOccupied');
}

function applyScaleStep(context: EditContext, partId: string, stepCount: number): EditResult {
  const currentScale = getById(context.parts, partId).scale;
  const scale = getSteppedScale(currentScale, stepCount);
  return scale === currentScale
    ? createErrorResult(stepCount > 0 ? 'maxScale' : 'minScale')
    : createAppliedResult(beginResize(context, partId).finish(scale), partId);
}

function applyStep(
  context: EditContext,
  partId: string,
  axis: StepAxis | 'spin',
  stepCount: number,
): EditResult {
  const degrees = stepCount * ROTATION_STEP_DEGREES;
  if (axis === 'spin') {
    return createAppliedResult(beginSpin(context, partId).finish(degrees), partId);
  }
  if (axis === 'roll' || axis === 'pitch' || axis === 'yaw') {
    return createAppliedResult(beginTurn(context, partId).finish({ [axis]: degrees }), partId);
  }
  const parts = movePartByStep(context, partId, axis, stepCount);
  return parts ? createAppliedResult(parts, partId) : createErrorResult('moveBlocked');
}
