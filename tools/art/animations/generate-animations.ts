import path from 'node:path';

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

// Both extensions hold Lottie JSON. Metro compiles `.json` into the bundle and ships `.lot` as a file.
const SCENES: Record<string, (renderer: CutoutRenderer) => Scene | Promise<Scene>> = {
  'found_glow.json': createFoundGlowScene,
  'collect_burst.json': createCollectBurstScene,
  'celebration.lot': createCelebrationScene,
  'tutorial_search_1.lot': createHiddenObjectScene,
  'tutorial_search_2.lot': createHintScene,
  'tutorial_search_3.lot': createScanScene,
  'tutorial_search_4.lot': createCollectScene,
  'tutorial_build_1.lot': createAddScene,
  'tutorial_build_2.lot': createJoinScene,
  'tutorial_build_3.lot': createTransformScene,
  'tutorial_build_4.lot': createFinishScene,
};

export function generateAnimations(): Promise<void> {
  return runWithCutoutRenderer(async (renderer) => {
    for (const [fileName, createScene] of Object.entries(SCENES)) {
      const json = encodeAnimation(path.parse(fileName).name, await createScene(renderer));
      await writeProjectFile(`assets/lottie/${fileName}`, json);
    }
  });
}
