import { Argument, program } from 'commander';

import { generateAnimations } from './animations/generate-animations';
import { generateLighting } from './lighting/generate-lighting';
import { generateObjects } from './objects/generate-objects';
import { generateIcons } from './pictures/generate-icons';
import { generatePictures } from './pictures/generate-pictures';
import { generateFloorPlan } from './plan/generate-floor-plan';
import { generatePhotos } from './sculptures/generate-photos';
import { generateSurfaces } from './texture/generate-surfaces';

/** In dependency order: later steps render the files that earlier steps write. */
const STEPS: Record<string, () => Promise<void>> = {
  objects: generateObjects,
  surfaces: generateSurfaces,
  lighting: generateLighting,
  photos: generatePhotos,
  plan: generateFloorPlan,
  icons: generateIcons,
  pictures: generatePictures,
  animations: generateAnimations,
};

async function runSteps(selectedNames: string[]): Promise<void> {
  for (const [name, runStep] of Object.entries(STEPS)) {
    if (selectedNames.length === 0 || selectedNames.includes(name)) {
      console.log(`Generating ${name}`);
      await runStep();
    }
  }
}

void program
  .name('npm run generate:assets --')
  .description('Generates the sample collection and the artwork of the app.')
  .addArgument(
    new Argument('[steps...]', 'steps to run; all when omitted').choices(Object.keys(STEPS)),
  )
  .action(runSteps)
  .parseAsync();
