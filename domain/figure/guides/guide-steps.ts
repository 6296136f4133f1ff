import type { Vector3 } from 'three';

import { findById } from '@/domain/content';
import { createPart, type Part } from '@/domain/creation';
import {
  createNewPart,
  getAddError,
  type EditContext,
  type EditResult,
} from '@/domain/figure/edit-context';
import type { Figure, GetGeometry } from '@/domain/figure/figure';
import { findJoint } from '@/domain/figure/joint';
import { levelLegs } from '@/domain/figure/legs';
import { getModelShape } from '@/domain/figure/model-shape';
import { moveSubtree } from '@/domain/figure/part-tree';
import { settleTrees } from '@/domain/figure/standing';

import { GUIDES, type GuideId, type Slot, type SlotName } from './guides';
import { findBestObject, getSlotScale, poseInSlot } from './slot-fitting';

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
  progress: GuideProgress,
  objectIds: readonly string[],
): GuideStep | null {
  const slotCount = GUIDES[progress.guideId].length;
  const emptySlots = getEmptySlots(figure, progress);
  if (emptySlots.length === 0) {
    return null;
  }
  const [slot] = emptySlots;
  const ghosts = createSuggestedParts(figure, progress, slot, objectIds);
  const parts = insertIntoSlot(figure, progress, slot, ghosts);
  return {
    slotName: slot.name,
    filledSlotCount: slotCount - emptySlots.length,
    slotCount,
    suggestedObjectId: ghosts[0].objectId,
    ghostParts: parts.slice(figure.parts.length),
    jointPoint: findJoint({ ...figure, parts }, ghosts[0].id)?.point ?? null,
  };
}

/** Puts any object into the first empty slot. The guide must have one. */
export function fillGuideSlot(
  context: EditContext,
  progress: GuideProgress,
  objectId: string,
): { result: EditResult; progress: GuideProgress } {
  const [slot] = getEmptySlots(context, progress);
  const newParts = createSlotParts(slot, () => createNewPart(context, objectId));
  const error = getAddError(
    context,
    newParts.map((part) => part.objectId),
  );
  if (error) {
    return { result: { isApplied: false, error }, progress };
  }
  const parts = insertIntoSlot(context, progress, slot, newParts);
  return {
    result: { isApplied: true, parts, selectedPartId: newParts[0].id },
    progress: recordSlot(progress, slot, newParts),
  };
}

/** Returns the figure that results from accepting every suggestion. */
export function buildGuideFigure(
  guideId: GuideId,
  objectIds: readonly string[],
  getGeometry: GetGeometry,
): readonly Part[] {
  let figure: Figure = { parts: [], getGeometry };
  let progress: GuideProgress = { guideId, slotPartIds: {} };
  for (const slot of GUIDES[guideId]) {
    const newParts = createSuggestedParts(figure, progress, slot, objectIds);
    figure = { parts: insertIntoSlot(figure, progress, slot, newParts), getGeometry };
    progress = recordSlot(progress, slot, newParts);
  }
  return figure.parts;
}

function getSlotParts(
  { parts }: Figure,
  { slotPartIds }: GuideProgress,
  name: SlotName | undefined,
): Part[] {
  const partIds = (name && slotPartIds[name]) ?? [];
  return partIds.flatMap((id) => findById(parts, id) ?? []);
}

function getEmptySlots(figure: Figure, progress: GuideProgress): Slot[] {
  return GUIDES[progress.guideId].filter(
    ({ name }) => getSlotParts(figure, progress, name).length === 0,
  );
}

function recordSlot(
  progress: GuideProgress,
  { name }: Slot,
  parts: readonly Part[],
): GuideProgress {
  return {
    ...progress,
    slotPartIds: { ...progress.slotPartIds, [name]: parts.map(({ id }) => id) },
  };
}

function createSlotParts(slot: Slot, createSlotPart: (index: number) => Part): Part[] {
  const part = createSlotPart(0);
  if (!slot.pairAxis) {
    return [part];
  }
  const twin = createSlotPart(1);
  return [
    { ...part, twinPartId: twin.id },
    { ...twin, twinPartId: part.id, order: part.order + 1 },
  ];
}

function createSuggestedParts(
  figure: Figure,
  progress: GuideProgress,
  slot: Slot,
  objectIds: readonly string[],
): Part[] {
  const parent = getSlotParts(figure, progress, slot.parent).at(0);
  const objectId = findBestObject(slot, objectIds, parent?.objectId, figure.getGeometry);
  return createSlotParts(slot, (index) =>
    createPart({
      id: `${slot.name}-${index}`,
      creationId: progress.guideId,
      objectId,
      order: figure.parts.length,
    }),
  );
}

/** Appends `newParts`. Parts that stood on the plinth while this slot was empty then join it. */
function insertIntoSlot(
  figure: Figure,
  progress: GuideProgress,
  slot: Slot,
  newParts: readonly Part[],
): readonly Part[] {
  const slots = GUIDES[progress.guideId];
  const scale = getSlotScale(slot, getModelShape(figure.getGeometry(newParts[0].objectId)));
  const parentPartId = getSlotParts(figure, progress, slot.parent).at(0)?.id ?? null;
  const sizedParts = newParts.map((part) => ({ ...part, scale }));
  let parts: readonly Part[] = [
    ...figure.parts,
    ...poseInSlot(figure, slots, slot, sizedParts, parentPartId),
  ];

  for (const childSlot of slots.filter(({ parent }) => parent === slot.name)) {
    const unjoinedParts = getSlotParts(figure, progress, childSlot.name).filter(
      (part) => part.parentPartId === null,
    );
    if (unjoinedParts.length > 0) {
      parts = poseInSlot(
        { ...figure, parts },
        slots,
        childSlot,
        unjoinedParts,
        newParts[0].id,
      ).reduce(moveSubtree, parts);
      parts = levelLegs({ ...figure, parts }, unjoinedParts[0].id);
    }
  }
  parts = levelLegs({ ...figure, parts }, newParts[0].id);
  return settleTrees(
    { ...figure, parts },
    newParts.map(({ id }) => id),
  );
}
