import { useFrame, useThree } from '@react-three/fiber';
import { memo, useLayoutEffect, useMemo, type ReactElement } from 'react';

import type { ModelLibrary } from '@/services/model-library';

import { createFigureScene, type FigureScene } from './scene/figure-scene';
import { applyStageFrame, type StageFrame } from './scene/stage-frame';
import { SceneCanvas } from './scene-canvas';

interface StageFrameSource {
  getFrame: () => StageFrame;
  /** Calls `onChange` whenever `getFrame` changes. Returns a function that unsubscribes. */
  subscribe: (onChange: () => void) => () => void;
}

interface StageCanvasProps {
  modelLibrary: ModelLibrary;
  frameSource: StageFrameSource;
}

/**
 * Reads `frameSource` once for each frame that it draws, so a drag renders no React component.
 * Mount it only while its screen is visible.
 */
export const StageCanvas = memo(function StageCanvas({
  modelLibrary,
  frameSource,
}: StageCanvasProps): ReactElement {
  const figureScene = useMemo(() => createFigureScene(modelLibrary, 'low'), [modelLibrary]);

  return (
    <SceneCanvas scene={figureScene.scene} camera={figureScene.camera}>
      <StageSceneUpdater figureScene={figureScene} frameSource={frameSource} />
    </SceneCanvas>
  );
});

interface StageSceneUpdaterProps extends Pick<StageCanvasProps, 'frameSource'> {
  figureScene: FigureScene;
}

function StageSceneUpdater({ figureScene, frameSource }: StageSceneUpdaterProps): null {
  const invalidate = useThree((state) => state.invalidate);

  useLayoutEffect(() => {
    invalidate();
    return frameSource.subscribe(() => invalidate());
  }, [frameSource, invalidate]);

  useFrame(({ size }) =>
    applyStageFrame(figureScene, frameSource.getFrame(), size.width / size.height),
  );

  return null;
}
