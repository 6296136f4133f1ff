import type { Part } from '@/domain/creation';
import { getChildren } from '@/domain/figure/part-tree';
import { findDetachedParts, findUngroundedRoots } from '@/tests/figure/true-geometry';
import { buildFigure, getTestGeometry } from '@/tests/support/build-figure';
import { buildContext, getEditedParts, matchNear } from '@/tests/support/edit-figure';

import { buildGuideFigure, fillGuideSlot, getGuideStep, type GuideProgress } from './guide-steps';
import { GUIDE_IDS, GUIDES, type GuideId } from './guides';

const OBJECT_IDS = ['cube', 'rod', 'ring', 'sphere'];

function fillSlots(
  guideId: GuideId,
  objectIds: readonly string[],
  parts: readonly Part[] = [],
  progress: GuideProgress = { guideId, slotPartIds: {} },
) {
  return objectIds.reduce(
    (state, objectId) => {
      const { result, progress } = fillGuideSlot(
        buildContext(state.parts),
        state.progress,
        objectId,
      );
      return { parts: result.isApplied ? result.parts : state.parts, progress };
    },
    { parts, progress },
  );
}

test('suggests the object whose proportions fit the slot', () => {
  const { parts, progress } = fillSlots('person', ['cube', 'cube']);

  expect(getGuideStep(buildFigure(parts), progress, OBJECT_IDS)).toMatchObject({
    slotName: 'neck',
    filledSlotCount: 2,
    suggestedObjectId: 'rod',
  });
});

test('puts the suggested object where its ghost was', () => {
  const { parts, progress } = fillSlots('face', ['cube']);
  const { ghostParts, suggestedObjectId } = getGuideStep(buildFigure(parts), progress, OBJECT_IDS)!;

  const filled = fillSlots('face', [suggestedObjectId], parts, progress);

  expect(filled.parts[1].position).toEqual(matchNear(ghostParts[0].position));
});

test('fills a paired slot with twins', () => {
  const [first, second] = fillSlots('fourLegs', ['rod']).parts;

  expect([first.twinPartId, second.twinPartId]).toEqual([second.id, first.id]);
});

test('joins the legs on the plinth to a body that is added later', () => {
  const { parts } = fillSlots('fourLegs', ['rod', 'rod', 'sphere']);

  expect(getChildren(parts, parts[4].id)).toHaveLength(4);
});

test('offers a slot again after its part is deleted', () => {
  const { parts, progress } = fillSlots('face', ['cube', 'sphere', 'ring']);

  const remainingParts = getEditedParts(buildContext(parts), {
    type: 'delete',
    partId: parts[1].id,
  });

  expect(getGuideStep(buildFigure(remainingParts), progress, OBJECT_IDS)?.slotName).toBe('head');
});

test('has no step once every slot is filled', () => {
  const { parts, progress } = fillSlots(
    'face',
    GUIDES.face.map(() => 'cube'),
  );

  expect(getGuideStep(buildFigure(parts), progress, OBJECT_IDS)).toBeNull();
});

test('rejects an object that is not collected', () => {
  const context = buildContext([], { isObjectCollected: () => false });

  expect(fillGuideSlot(context, { guideId: 'bird', slotPartIds: {} }, 'rod').result).toEqual({
    isApplied: false,
    error: 'objectLocked',
  });
});

describe.each(GUIDE_IDS)('%s', (guideId) => {
  test.each(OBJECT_IDS)('stands in one piece with only a %s', (objectId) => {
    const figure = buildFigure(buildGuideFigure(guideId, [objectId], getTestGeometry));

    expect([
      getChildren(figure.parts, null).length,
      findDetachedParts(figure),
      findUngroundedRoots(figure),
    ]).toEqual([1, [], []]);
  });
});
