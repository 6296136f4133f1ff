import type { Part } from '@/domain/creation';

export interface PartRow extends Omit<Part, 'position' | 'rotation'> {
  positionX: number;
  positionY: number;
  positionZ: number;
  rotationX: number;
  rotationY: number;
  rotationZ: number;
  rotationW: number;
}

export const PART_COLUMNS: readonly (keyof PartRow)[] = [
  'creationId',
  'id',
  'objectId',
  'surfaceId',
  'parentPartId',
  'twinPartId',
  'positionX',
  'positionY',
  'positionZ',
  'rotationX',
  'rotationY',
  'rotationZ',
  'rotationW',
  'scale',
  'order',
];

export function serializePart({ position, rotation, ...fields }: Part): PartRow {
  const [positionX, positionY, positionZ] = position;
  const [rotationX, rotationY, rotationZ, rotationW] = rotation;
  return { ...fields, positionX, positionY, positionZ, rotationX, rotationY, rotationZ, rotationW };
}

export function deserializePart(row: PartRow): Part {
  const { positionX, positionY, positionZ, rotationX, rotationY, rotationZ, rotationW, ...fields } =
    row;
  return {
    ...fields,
    position: [positionX, positionY, positionZ],
    rotation: [rotationX, rotationY, rotationZ, rotationW],
  };
}
