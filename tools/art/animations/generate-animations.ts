import { encodeAnimation, type Scene } from '../lottie/encode-animation';
import { runWithFigureRenderer, type FigureRenderer } from '../photo/figure-renderer';
import { writeProjectFile } from '../write-project-file';
import { createAddScene } from './build-tutorial/add-scene';
import { createFinishScene } from './build-tutorial/finish-scene';
import { createMirrorScene } from './build-tutorial/mirror-scene';
import { createOrbitScene } from './build-tutorial/orbit-scene';
import { createTransformScene } from './build-tutorial/transform-scene';
import { createCelebrationScene, createCollectBurstScene, createFoundGlowScene } from './effects';
import { createCollectScene } from './search-tutorial/collect-scene';
import { createHiddenObjectScene } from './search-tutorial/hidden-object-scene';
import { createHintScene } from './search-tutorial/hint-scene';
import { createScanScene } from './search-tutorial/scan-scene';

const SCENES: Record<string, (renderer: FigureRenderer) => Scene | Promise<Scene>> = {
  found_glow: createFoundGlowScene,
  collect_burst: createCollectBurstScene,
  celebration: createCelebrationScene,
  tutorial_artist: createHiddenObjectScene,
  tutorial_hint: createHintScene,
  tutorial_scan: createScanScene,
  tutorial_collect: createCollectScene,
  tutorial_add: createAddScene,
  tutorial_transform: createTransformScene,
  tutorial_mirror: createMirrorScene,
  tutorial_orbit: createOrbitScene,
  tutorial_sign: createFinishScene,
};

export function generateAnimations(): Promise<void> {
  return runWithFigureRenderer(async (renderer) => {
    for (const [name, createScene] of Object.entries(SCENES)) {
      const json = encodeAnimation(name, await createScene(renderer));
      await writeProjectFile(`assets/lottie/${name}.json`, json);
    }
  });
}
