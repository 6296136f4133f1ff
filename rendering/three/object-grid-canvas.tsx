import { useFrame, useThree } from '@react-three/fiber';
import { useEffect, useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';

import type { ModelLibrary } from '@/services/model-library';

import {
  createObjectGridScene,
  type ObjectGridScene,
  type ObjectPreview,
} from './scene/object-grid-scene';
import { SceneCanvas } from './scene-canvas';

/** fiber measures a frame's delta from the previous frame, however long the canvas was paused. */
const MAX_FRAME_DELTA_S = 0.1;

interface ObjectGridCanvasProps {
  modelLibrary: ModelLibrary;
  previews: readonly ObjectPreview[];
  /** False keeps the last frame and draws no more. */
  isTurning: boolean;
  /** Called with true once the previews are on screen, and with false when they no longer are. */
  onDrawnChange: (isDrawn: boolean) => void;
}

/** Draws all `previews` in one GL context. Mount it only while its screen is visible. */
export function ObjectGridCanvas({
  modelLibrary,
  ...updaterProps
}: ObjectGridCanvasProps): ReactElement {
  const gridScene = useMemo(() => createObjectGridScene(modelLibrary), [modelLibrary]);

  return (
    <SceneCanvas scene={gridScene.scene} camera={gridScene.camera}>
      <ObjectGridSceneUpdater gridScene={gridScene} {...updaterProps} />
    </SceneCanvas>
  );
}

interface ObjectGridSceneUpdaterProps extends Omit<ObjectGridCanvasProps, 'modelLibrary'> {
  gridScene: ObjectGridScene;
}

function ObjectGridSceneUpdater({
  gridScene,
  previews,
  isTurning,
  onDrawnChange,
}: ObjectGridSceneUpdaterProps): null {
  const invalidate = useThree((state) => state.invalidate);
  const size = useThree((state) => state.size);
  const frameCountRef = useRef(0);

  useLayoutEffect(() => {
    gridScene.setPreviews(previews, size);
    invalidate();
  }, [gridScene, previews, size, isTurning, invalidate]);

  // The callback runs before its frame is drawn, so the first frame is on screen at the second.
  useFrame(() => {
    frameCountRef.current += 1;
    if (frameCountRef.current === 1) {
      invalidate();
    } else if (frameCountRef.current === 2) {
      onDrawnChange(true);
    }
  });

  useFrame((_state, deltaS) => {
    if (isTurning) {
      gridScene.advanceTime(Math.min(deltaS, MAX_FRAME_DELTA_S));
      invalidate();
    }
  });

  useEffect(() => () => onDrawnChange(false), [onDrawnChange]);

  return null;
}
