import { encodeAnimation } from '../lottie/encode-animation';
import type { Scene } from '../lottie/encode-animation';
import { runWithCutoutRenderer } from '../pictures/cutout-renderer';
import type { CutoutRenderer } from '../pictures/cutout-renderer';
import { writeProjectFile } from '../write-project-file';
import { createAddScene } from './build-tutorial/add-scene';
import { createFinishScene } from './build-tutorial/finish-scene';
import { createJoinScene } from './build-tutorial/join-scene';
import { createTransformScene } from './build-tutorial/transform-scene';
import { createCelebrationScene, createCollectBurstScene, createFoundGlowScene } from './effects';
import { createCollectScene } from './search-tutorial/collect-scene';
import { createHiddenObjectScene } from './search-tutorial/hidden-object-scene';
import { createHintScene } from './search-tutorial/hint-scene';
import { createScanScene } from './search-tutorial/scan-scene';

const SCENES: Record<string, (renderer: CutoutRenderer) => Scene | Promise<Scene>> = {
  found_glow: createFoundGlowScene,
  collect_burst: createCollectBurstScene,
  celebration: createCelebrationScene,
  tutorial_search_1: createHiddenObjectScene,
  tutorial_search_2: createHintScene,
  tutorial_search_3: createScanScene,
  tutorial_search_4: createCollectScene,
  tutorial_build_1: createAddScene,
  tutorial_build_2: createJoinScene,
  tutorial_build_3: createTransformScene,
  tutorial_build_4: createFinishScene,
};

export function generateAnimations(): Promise<void> {
  return runWithCutoutRenderer(async (renderer) => {
    for (const [name, createScene] of Object.entries(SCENES)) {
      const json = encodeAnimation(name, await createScene(renderer));
      await writeProjectFile(`assets/lottie/${name}.json`, json);
    }
  });
}
