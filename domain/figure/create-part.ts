import type { Part } from '@/domain/creation';

type RequiredFields = Pick<Part, 'id' | 'creationId' | 'objectId' | 'order'>;

/** Returns an unjoined part at the origin, in its default size, orientation and surface. */
export function createPart(fields: RequiredFields & Partial<Part>): Part {
  return {
    surfaceId: null,
    parentPartId: null,
    twinPartId: null,
    position: [0, 0, 0],
    rotation: [0, 0, 0, 1],
    scale: 1,
    ...fields,
  };
}
