import { Argument, program } from 'commander';

import { generateAnimations } from './animations/generate-animations';
import { generateLighting } from './lighting/generate-lighting';
import { generateObjects } from './objects/generate-objects';
import { generateIcons } from './pictures/generate-icons';
import { generatePictures } from './pictures/generate-pictures';
import { generateFloorPlan } from './plan/generate-floor-plan';
import { findMuseumFiles, SOURCE_DIRECTORY } from './sample-source';
import { generateLabels } from './sculptures/generate-labels';
import { generatePhotos } from './sculptures/generate-photos';
import { generateSurfaces } from './texture/generate-surfaces';

/** In dependency order: later steps render the files that earlier steps write. */
const STEPS: Record<string, () => Promise<void>> = {
  objects: generateObjects,
  surfaces: generateSurfaces,
  lighting: generateLighting,
  photos: generatePhotos,
  labels: generateLabels,
  plan: generateFloorPlan,
  icons: generateIcons,
  pictures: generatePictures,
  animations: generateAnimations,
};

/** The steps that write to content/source, and `animations`, which reads one of the sample's photos. */
const SAMPLE_STEP_NAMES = ['objects', 'surfaces', 'photos', 'labels', 'plan', 'animations'];

async function runSteps(selectedNames: string[]): Promise<void> {
  const names = Object.keys(STEPS).filter(
    (name) => selectedNames.length === 0 || selectedNames.includes(name),
  );
  const sampleStepNames = names.filter((name) => SAMPLE_STEP_NAMES.includes(name));
  const museumFiles = sampleStepNames.length > 0 ? findMuseumFiles(SOURCE_DIRECTORY) : [];
  if (museumFiles.length > 0) {
    program.error(
      `content/source holds a museum's own content (${museumFiles.join(', ')}), so nothing was written. These steps run only on the sample: ${sampleStepNames.join(', ')}.`,
    );
  }
  for (const name of names) {
    console.log(`Generating ${name}`);
    await STEPS[name]();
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
