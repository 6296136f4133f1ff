import type { MaterialId } from '../../photo/materials';
import type { PartDefinition, Point } from '../composition';

type EyeOptions = Pick<PartDefinition, 'material' | 'mirror'>;

/** A black sphere in a ring of `material`. It also serves as a nostril or an open mouth. */
export function createRingEye(
  on: [x: number, y: number],
  size: number,
  options: EyeOptions = {},
): PartDefinition[] {
  return [
    { shape: 'ring', on, size: [size, size, size * 0.4], ...options },
    { shape: 'sphere', on, size: size * 0.56, ...options, material: 'iron' },
  ];
}

/** A white ball with a pupil, which `gaze` moves off centre by a fraction of the ball's radius. */
export function createBallEye(
  [x, y]: [x: number, y: number],
  size: number,
  { gaze = [0, 0], ...options }: EyeOptions & { gaze?: [x: number, y: number] } = {},
): PartDefinition[] {
  const pupilX = x + (gaze[0] * size) / 2;
  const pupilY = y + (gaze[1] * size) / 2;
  return [
    { shape: 'sphere', on: [x, y], size, material: 'plaster', ...options },
    {
      shape: 'sphere',
      on: [pupilX, pupilY],
      size: [size * 0.48, size * 0.48, size * 0.3],
      ...options,
      material: 'iron',
    },
  ];
}

/** Three whiskers on each side of a centred face; those on the right start at the given point. */
export function createWhiskers(
  [x, y, z = 0]: Point,
  length: number,
  material: MaterialId,
): PartDefinition {
  return {
    shape: 'cone',
    from: [x, y, z],
    to: [x + length, y - length / 4, z + 1],
    width: 1,
    fan: [3, 14, x, y],
    mirror: 'x',
    material,
  };
}
