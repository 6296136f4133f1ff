import { Argument, program } from 'commander';

import { generateLighting } from './lighting/generate-lighting';
import { generateObjects } from './objects/generate-objects';
import { generateSurfaces } from './texture/generate-surfaces';

/** In dependency order: later steps render the files that earlier steps write. */
const STEPS: Record<string, () => Promise<void>> = {
  objects: generateObjects,
  surfaces: generateSurfaces,
  lighting: generateLighting,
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
