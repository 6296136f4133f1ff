import type { CameraPose } from '@/domain/camera-pose';
import type { Part } from '@/domain/creation';

import type { FigureScene } from './figure-scene';
import type { PartMarks } from './part-marks';

/** Everything that the Workshop's stage draws. */
export interface StageFrame extends PartMarks {
  parts: readonly Part[];
  cameraPose: CameraPose;
  frontAzimuthRad: number;
}

export function applyStageFrame(scene: FigureScene, frame: StageFrame, aspectRatio: number): void {
  scene.setParts(frame.parts);
  scene.setMarks(frame);
  scene.setFrontAzimuth(frame.frontAzimuthRad);
  scene.setCameraPose(frame.cameraPose, aspectRatio);
}
