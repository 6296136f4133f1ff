import { createPart, type Part } from '@/domain/creation';

interface SampleFigure {
  title: string;
  parts: Part[];
}

type SamplePart = Pick<Part, 'objectId' | 'position'> &
  Partial<Pick<Part, 'rotation' | 'scale' | 'surfaceId'>> & { parentIndex?: number };

function createParts(sampleParts: SamplePart[]): Part[] {
  return sampleParts.map(({ parentIndex, ...fields }, order) =>
    createPart({
      id: `part-${order}`,
      creationId: 'sample',
      parentPartId: parentIndex === undefined ? null : `part-${parentIndex}`,
      order,
      ...fields,
    }),
  );
}

/** The transforms are the results of the Workshop's gestures on the sample objects. */
export const SAMPLE_FIGURES: SampleFigure[] = [
  {
    title: 'Spoon King',
    parts: createParts([
      { objectId: 'flowerpot', position: [0, 0.084, 0], scale: 1.2, rotation: [0, 0, -1, 0] },
      { objectId: 'bottle', position: [0, 0.232, 0], parentIndex: 0, scale: 0.84 },
      { objectId: 'plate', position: [0, 0.368, -0.006], parentIndex: 1 },
      { objectId: 'crescent', position: [0, 0.491, 0], parentIndex: 2 },
      { objectId: 'pebble', position: [0, 0.208, 0.007], parentIndex: 1, scale: 1.1 },
      {
        objectId: 'spoon',
        position: [-0.105, 0.302, -0.006],
        parentIndex: 4,
        scale: 1.19,
        rotation: [0, 0, 0.2588, 0.9659],
      },
      {
        objectId: 'spoon',
        position: [0.12, 0.17, 0],
        parentIndex: 4,
        scale: 1.19,
        rotation: [0, 0, -0.866, 0.5],
      },
      { objectId: 'ring', position: [-0.026, 0.391, -0.003], parentIndex: 2, scale: 0.35 },
      { objectId: 'ring', position: [0.026, 0.391, -0.003], parentIndex: 2, scale: 0.35 },
      { objectId: 'sphere', position: [-0.026, 0.392, 0], parentIndex: 2, scale: 0.28 },
      { objectId: 'sphere', position: [0.026, 0.392, 0], parentIndex: 2, scale: 0.28 },
      {
        objectId: 'cone',
        position: [0, 0.364, 0.011],
        parentIndex: 2,
        scale: 0.35,
        rotation: [0.8128, 0, 0, 0.5825],
      },
      { objectId: 'crescent', position: [0, 0.33, -0.004], parentIndex: 2, scale: 0.25 },
    ]),
  },
  {
    title: 'Early Bird',
    parts: createParts([
      { objectId: 'plate', position: [0, 0.008, 0], rotation: [-0.7071, 0, 0, 0.7071] },
      {
        objectId: 'branch',
        position: [0.007, 0.093, 0.001],
        parentIndex: 0,
        rotation: [0, 0, -1, 0],
      },
      {
        objectId: 'pebble',
        position: [0.018, 0.239, -0.005],
        parentIndex: 1,
        scale: 1.4,
        rotation: [0, 0, 0.1564, 0.9877],
      },
      {
        objectId: 'scallop_shell',
        position: [-0.093, 0.291, -0.005],
        parentIndex: 2,
        scale: 1.19,
        rotation: [0, 0, 0.5, 0.866],
      },
      {
        objectId: 'bottle',
        position: [0.054, 0.333, -0.005],
        parentIndex: 2,
        scale: 0.75,
        rotation: [0, 0, -0.0872, 0.9962],
      },
      { objectId: 'sphere', position: [0.062, 0.422, -0.005], parentIndex: 4 },
      { objectId: 'crescent', position: [0.062, 0.494, -0.005], parentIndex: 5, scale: 0.55 },
      {
        objectId: 'cone',
        position: [0.132, 0.422, -0.005],
        parentIndex: 5,
        scale: 0.6,
        rotation: [0, 0, -0.7071, 0.7071],
      },
      {
        objectId: 'ring',
        position: [0.065, 0.435, 0.042],
        parentIndex: 5,
        scale: 0.3,
        surfaceId: 'gold',
      },
    ]),
  },
  {
    title: 'Potted Owl',
    parts: createParts([
      { objectId: 'flowerpot', position: [0, 0.07, 0] },
      {
        objectId: 'pebble',
        position: [0.003, 0.194, 0.004],
        parentIndex: 0,
        scale: 1.6,
        rotation: [0, 0, -0.7071, 0.7071],
      },
      { objectId: 'crescent', position: [0, 0.329, 0.004], parentIndex: 1 },
      {
        objectId: 'scallop_shell',
        position: [-0.112, 0.171, 0.004],
        parentIndex: 1,
        rotation: [0, 0, 0.766, 0.6428],
      },
      {
        objectId: 'scallop_shell',
        position: [0.112, 0.171, 0.004],
        parentIndex: 1,
        rotation: [0, 0, -0.766, 0.6428],
      },
      { objectId: 'snail_shell', position: [-0.035, 0.257, 0.064], parentIndex: 1, scale: 0.48 },
      { objectId: 'snail_shell', position: [0.035, 0.257, 0.064], parentIndex: 1, scale: 0.48 },
      {
        objectId: 'cone',
        position: [0, 0.205, 0.083],
        parentIndex: 1,
        scale: 0.42,
        rotation: [0, 0, -1, 0],
        surfaceId: 'gold',
      },
    ]),
  },
];
