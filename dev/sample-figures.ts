import type { Part } from '@/domain/creation';

interface SampleFigure {
  title: string;
  parts: Part[];
}

function stackObjects(objectIds: string[], surfaceId: string | null): Part[] {
  return objectIds.map((objectId, order) => ({
    id: `part-${order}`,
    creationId: 'sample',
    objectId,
    surfaceId,
    parentPartId: order === 0 ? null : `part-${order - 1}`,
    position: [0, 0.06 + order * 0.09, 0],
    rotation: [0, 0, 0, 1],
    scale: 1,
    order,
  }));
}

export const SAMPLE_FIGURES: SampleFigure[] = [
  { title: 'Spoon King', parts: stackObjects(['flowerpot', 'pebble', 'plate', 'crescent'], null) },
  { title: 'Early Bird', parts: stackObjects(['branch', 'pebble', 'sphere'], 'patina') },
  { title: 'Potted Owl', parts: stackObjects(['flowerpot', 'pebble'], null) },
];
