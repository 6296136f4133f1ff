import { useThree } from '@react-three/fiber';
import { memo, useLayoutEffect, useMemo, type ReactElement } from 'react';

import type { CameraPose } from '@/domain/camera-pose';
import type { Part } from '@/domain/creation';
import type { ModelLibrary } from '@/services/model-library';

import { createFigureScene, type FigureScene } from './scene/figure-scene';
import type { PlinthVariant } from '@/domain/figure/plinth';
import { SceneCanvas } from './scene-canvas';

interface FigureCanvasProps {
  modelLibrary: ModelLibrary;
  parts: readonly Part[];
  cameraPose: CameraPose;
  plinth: PlinthVariant;
  /** Drawn translucent, in addition to `parts`. */
  ghostParts?: readonly Part[];
}

/** Draws one frame for each change of its props. Mount it only while its screen is visible. */
export const FigureCanvas = memo(function FigureCanvas({
  modelLibrary,
  plinth,
  ...updaterProps
}: FigureCanvasProps): ReactElement {
  const figureScene = useMemo(
    () => createFigureScene(modelLibrary, plinth),
    [modelLibrary, plinth],
  );

  return (
    <SceneCanvas scene={figureScene.scene} camera={figureScene.camera}>
      <FigureSceneUpdater figureScene={figureScene} {...updaterProps} />
    </SceneCanvas>
  );
});

interface FigureSceneUpdaterProps extends Omit<FigureCanvasProps, 'modelLibrary' | 'plinth'> {
  figureScene: FigureScene;
}

function FigureSceneUpdater({
  figureScene,
  parts,
  cameraPose,
  ghostParts,
}: FigureSceneUpdaterProps): null {
  const invalidate = useThree((state) => state.invalidate);
  const aspectRatio = useThree(({ size }) => size.width / size.height);

  useLayoutEffect(() => {
    figureScene.setParts(parts);
    figureScene.setMarks({ ghostParts: ghostParts ?? [] });
    figureScene.setCameraPose(cameraPose, aspectRatio);
    invalidate();
  }, [figureScene, parts, ghostParts, cameraPose, aspectRatio, invalidate]);

  return null;
}
