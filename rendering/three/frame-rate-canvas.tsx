import { useFrame } from '@react-three/fiber';
import { useMemo, useRef, type ReactElement } from 'react';
import type { Box3 } from 'three';

import type { Part } from '@/domain/creation';
import { frameBounds, getCameraPose } from '@/domain/orbit-camera';
import type { ModelLibrary } from '@/services/model-library';

import { getExhibitAngles, getExhibitBounds } from './scene/exhibit-framing';
import { createFigureScene, type FigureScene } from './scene/figure-scene';
import { SceneCanvas } from './scene-canvas';

/** These frames compile the shaders and upload the textures, and are not measured. */
const WARM_UP_FRAME_COUNT = 5;
const FRAMES_PER_SAMPLE = 5;
const MEASUREMENT_MS = 2000;
const TURN_RAD_PER_FRAME = 0.02;

interface FrameRateCanvasProps {
  modelLibrary: ModelLibrary;
  parts: readonly Part[];
  getMonotonicTime: () => number;
  /** Called once. Drawing stops afterwards. */
  onMeasure: (framesPerSecond: number) => void;
}

/** Turns `parts` for two seconds, and counts the frames that are drawn. */
export function FrameRateCanvas({
  modelLibrary,
  parts,
  ...meterProps
}: FrameRateCanvasProps): ReactElement {
  const bounds = useMemo(() => getExhibitBounds(parts, modelLibrary), [parts, modelLibrary]);
  const figureScene = useMemo(() => {
    const scene = createFigureScene(modelLibrary, 'tall');
    scene.setParts(parts);
    return scene;
  }, [modelLibrary, parts]);

  return (
    <SceneCanvas scene={figureScene.scene} camera={figureScene.camera}>
      <FrameRateMeter figureScene={figureScene} bounds={bounds} {...meterProps} />
    </SceneCanvas>
  );
}

interface FrameRateMeterProps extends Pick<FrameRateCanvasProps, 'getMonotonicTime' | 'onMeasure'> {
  figureScene: FigureScene;
  bounds: Box3;
}

function FrameRateMeter({
  figureScene,
  bounds,
  getMonotonicTime,
  onMeasure,
}: FrameRateMeterProps): null {
  const meterRef = useRef({ frameCount: -WARM_UP_FRAME_COUNT, startedAt: 0, isDone: false });

  useFrame(({ gl, size, invalidate }) => {
    const meter = meterRef.current;
    if (meter.isDone) {
      return;
    }
    if (meter.frameCount >= 0 && meter.frameCount % FRAMES_PER_SAMPLE === 0) {
      // GL calls are queued. getError blocks until they have run, so only drawn frames count.
      gl.getContext().getError();
      if (meter.frameCount === 0) {
        meter.startedAt = getMonotonicTime();
      }
      const elapsedMs = getMonotonicTime() - meter.startedAt;
      if (elapsedMs >= MEASUREMENT_MS) {
        meter.isDone = true;
        onMeasure((1000 * meter.frameCount) / elapsedMs);
        return;
      }
    }
    const aspectRatio = size.width / size.height;
    const angles = getExhibitAngles(meter.frameCount * TURN_RAD_PER_FRAME);
    figureScene.setCameraPose(getCameraPose(frameBounds(bounds, aspectRatio, angles)), aspectRatio);
    meter.frameCount += 1;
    invalidate();
  });

  return null;
}
