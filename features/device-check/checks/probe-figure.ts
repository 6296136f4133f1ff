import type { ContentPackage } from '@/domain/content';
import { createPart, MAX_PART_COUNT, type Part } from '@/domain/creation';

const PARTS_PER_RING = 8;
const RING_RADIUS_M = 0.2;
const RING_HEIGHT_M = 0.13;
const PART_SIZE_M = 0.16;

/** `MAX_PART_COUNT` parts in stacked rings, using the objects and surfaces in turn. Never stored. */
export function createProbeFigure({ objects, surfaces }: ContentPackage): Part[] {
  return Array.from({ length: MAX_PART_COUNT }, (_, index) => {
    const object = objects[index % objects.length];
    const ringIndex = Math.floor(index / PARTS_PER_RING);
    const angleRad = (2 * Math.PI * (index + ringIndex / 2)) / PARTS_PER_RING;
    return createPart({
      id: `probe-${index}`,
      creationId: 'probe',
      objectId: object.id,
      surfaceId: surfaces.at(index)?.id ?? null,
      position: [
        RING_RADIUS_M * Math.sin(angleRad),
        PART_SIZE_M / 2 + RING_HEIGHT_M * ringIndex,
        RING_RADIUS_M * Math.cos(angleRad),
      ],
      scale: PART_SIZE_M / object.sizeM,
      order: index,
    });
  });
}
