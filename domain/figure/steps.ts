import type { CameraPose } from '@/domain/camera-pose';
import type { Part } from '@/domain/creation';

import type { Figure } from './figure';
import { getLevelAxes, type ViewAxes } from './projection';
import { getViewRotation, rotatePart, type ViewAngles } from './rotation';
import { translatePart } from './translation';

const MOVE_STEP_M = 0.01;
const ROTATION_STEP_DEGREES = 15;

export type StepAxis = keyof ViewAxes | keyof ViewAngles;

interface Step {
  /** As seen from `cameraPose`. */
  axis: StepAxis;
  stepCount: number;
  cameraPose: CameraPose;
}

/** Moves or rotates the part `partId`. Returns `figure.parts` itself when it cannot go further. */
export function applyStep(
  figure: Figure,
  partId: string,
  { axis, stepCount, cameraPose }: Step,
): readonly Part[] {
  if (axis === 'right' || axis === 'up' || axis === 'forward') {
    const offset = getLevelAxes(cameraPose)[axis].multiplyScalar(stepCount * MOVE_STEP_M);
    return translatePart(figure, partId, offset);
  }
  const rotation = getViewRotation(cameraPose, { [axis]: stepCount * ROTATION_STEP_DEGREES });
  return rotatePart(figure, partId, rotation);
}
