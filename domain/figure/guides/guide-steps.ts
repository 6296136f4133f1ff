import type { Vector3 } from 'three';

import { findById } from '@/domain/content';
import { createPart, type Part } from '@/domain/creation';
import type { EditContext, EditResult } from '@/domain/figure/edit-context';
import { applyEdit } from '@/domain/figure/edits';
import type { Figure, GetGeometry } from '@/domain/figure/figure';
import { addPart } from '@/domain/figure/placement';

import { GUIDES, type GuideId, type SlotName } from './guides';

/** A slot counts as filled while one of its parts exists, so Undo and Redo need no guide state. */
export interface GuideProgress {
  guideId: GuideId;
  slotPartIds: Partial<Record<SlotName, readonly string[]>>;
}

export interface GuideStep {
  slotName: SlotName;
  filledSlotCount: number;
  slotCount: number;
  suggestedObjectId: string;
  /** The suggested object in the slot: one part, or a pair. They are not in the figure. */
  ghostParts: readonly Part[];
  jointPoint: Vector3 | null;
}

/** Returns the first empty slot, or null when all are filled. `objectIds` must not be empty. */
export function getGuideStep(
  figure: Figure,
  { guideId, slotPartIds }: GuideProgress,
  objectIds: readonly string[],
): GuideStep | null {
  const slots = GUIDES[guideId];
  const emptySlots = slots.filter(
    ({ name }) => !slotPartIds[name]?.some((id) => findById(figure.parts, id)),
  );
  if (emptySlots.length === 0) {
    return null;
  }
  const ghost = createPart({ id: 'ghost', creationId: 'guide', objectId: objectIds[0], order: 0 });
  return {
    slotName: emptySlots[0].name,
    filledSlotCount: slots.length - emptySlots.length,
    slotCount: slots.length,
    suggestedObjectId: objectIds[0],
    ghostParts: addPart(figure, ghost, null).slice(-1),
    jointPoint: null,
  };
}

/** Puts any object into the first empty slot. */
export function fillGuideSlot(
  context: EditContext,
  progress: GuideProgress,
  objectId: string,
): { result: EditResult; progress: GuideProgress } {
  const step = getGuideStep(context, progress, [objectId]);
  const result = applyEdit(context, { type: 'add', objectId, supportPartId: null });
  if (!step || !result.isApplied) {
    return { result, progress };
  }
  const slotPartIds = { ...progress.slotPartIds, [step.slotName]: [result.selectedPartId] };
  return { result, progress: { ...progress, slotPartIds } };
}

/** Returns the figure that results from accepting every suggestion. */
export function buildGuideFigure(
  guideId: GuideId,
  objectIds: readonly string[],
  getGeometry: GetGeometry,
): readonly Part[] {
  return GUIDES[guideId].reduce<readonly Part[]>((parts, { name }, order) => {
    const objectId = objectIds[order % objectIds.length];
    const part = createPart({ id: name, creationId: guideId, objectId, order });
    return addPart({ parts, getGeometry }, part, null);
  }, []);
}
