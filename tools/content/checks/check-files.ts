import { statSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import type { CommandContext } from '../command-context';
import { countMegapixels, MAX_MEGAPIXELS } from '../images/convert-image';
import { listLinkableFiles } from '../models/linked-files';
import { MAX_MODEL_FILE_MB, REDUCE_REMEDY } from '../models/model-limits';
import type { BuildStep } from '../pipeline/build-cache';
import {
  createLogoStep,
  createMarkerStep,
  createPhotoStep,
  createPlanStep,
  createTextureStep,
} from '../pipeline/build-steps';
import { createPreparationStep } from '../pipeline/model-steps';
import { InvalidFileError, type Problem, type ProblemLocation } from '../problem';
import { mapWithProgress } from '../progress';
import type { ContentSource, SourceRow } from '../source/content-source';

interface FileReference {
  location: ProblemLocation;
  path: string;
  step: BuildStep;
}

interface FileCheckResult {
  problems: Problem[];
  invalidPaths: Set<string>;
}

function createReference(row: SourceRow, column: string, step: BuildStep): FileReference {
  return { location: { column, ...row.location }, path: step.inputPaths[0], step };
}

function listPictureReferences(source: ContentSource): FileReference[] {
  const {
    sculptures,
    objects,
    surfaces,
    rooms,
    museum: { artistPhoto, logo },
  } = source;
  return [
    ...sculptures.map((row) => createReference(row, 'photo', createPhotoStep(row))),
    ...sculptures.map((row) =>
      createReference(row, 'marker', createMarkerStep(row.suppliedMarkerPath)),
    ),
    ...[...objects, ...surfaces].map((row) =>
      createReference(row, 'texture', createTextureStep(row)),
    ),
    ...rooms.flatMap((row) =>
      row.plan ? createReference(row, 'plan', createPlanStep(row.plan.imagePath)) : [],
    ),
    ...(artistPhoto
      ? [createReference(artistPhoto, 'text_de', createPhotoStep({ photoPath: artistPhoto.path }))]
      : []),
    ...(logo ? [createReference(logo, 'text_de', createLogoStep(logo.path))] : []),
  ].filter(({ path }) => path);
}

/** Reads headers only, so that an oversized image is refused before any is decoded. */
export async function findOversizedImages(source: ContentSource): Promise<Problem[]> {
  const problems = await Promise.all(
    listPictureReferences(source).map(async ({ location, path }) => {
      const megapixels = await countMegapixels(path);
      if (megapixels <= MAX_MEGAPIXELS) {
        return [];
      }
      return {
        ...location,
        message: `"${basename(path)}" has ${Math.ceil(megapixels)} megapixels. The limit is ${MAX_MEGAPIXELS}.`,
        remedy: 'Save a smaller copy. 3000 pixels on the longer side are plenty.',
      };
    }),
  );
  return problems.flat();
}

/** Reads sizes only. An oversized file that several models could link is reported once. */
export function findOversizedModels({ objects }: ContentSource): Problem[] {
  const rows = objects.filter(({ modelPath }) => modelPath);
  const rowsByPath = new Map(
    rows.flatMap((row) => {
      const directory = dirname(row.modelPath);
      const linkablePaths = listLinkableFiles(row.modelPath).map((name) => join(directory, name));
      return [row.modelPath, ...linkablePaths].map((path) => [path, row] as const);
    }),
  );
  return [...rowsByPath].flatMap(([path, { location, modelPath }]) => {
    const sizeMb = Math.ceil(statSync(path).size / 1e6);
    if (sizeMb <= MAX_MODEL_FILE_MB) {
      return [];
    }
    return {
      ...(path === modelPath ? { ...location, column: 'model' } : { file: 'models' }),
      message: `"${basename(path)}" has ${sizeMb} MB. The limit is ${MAX_MODEL_FILE_MB}.`,
      remedy: `${REDUCE_REMEDY} A binary format, such as .glb, is also smaller.`,
    };
  });
}

/** Converts every file, which is the only proof that it can be. A build reuses the results. */
export async function checkFiles(
  source: ContentSource,
  { cache, onProgress }: CommandContext,
): Promise<FileCheckResult> {
  const invalidPaths = new Set<string>();
  async function checkFile({ location, path, step }: FileReference): Promise<Problem[]> {
    try {
      await cache.getResultPath(step);
      return [];
    } catch (error) {
      if (!(error instanceof InvalidFileError)) {
        throw error;
      }
      invalidPaths.add(path);
      const message = `"${basename(path)}" ${error.predicate}`;
      return [{ ...location, message, remedy: error.remedy }];
    }
  }

  const pictures = listPictureReferences(source);
  const pictureProblems = await mapWithProgress(
    pictures,
    'Reading pictures',
    onProgress,
    checkFile,
  );
  // A model is prepared with its texture, whose problem would be reported a second time.
  const models = source.objects
    .filter(({ modelPath, texturePath }) => modelPath && !invalidPaths.has(texturePath))
    .map((object) => createReference(object, 'model', createPreparationStep(object)));
  const modelProblems = await mapWithProgress(models, 'Reading models', onProgress, checkFile);
  return { problems: [...pictureProblems, ...modelProblems].flat(), invalidPaths };
}
