import type { Part } from '@/domain/creation';

export function buildPart(overrides: Partial<Part> = {}): Part {
  return {
    id: 'part',
    creationId: 'creation',
    objectId: 'sphere',
    surfaceId: null,
    parentPartId: null,
    position: [0, 0, 0],
    rotation: [0, 0, 0, 1],
    scale: 1,
    order: 0,
    ...overrides,
  };
}
