import { basename } from 'node:path';

import type { CommandContext } from '../command-context';
import { countMegapixels, MAX_MEGAPIXELS } from '../images/convert-image';
import type { BuildStep } from '../pipeline/build-cache';
import {
  createLogoStep,
  createMarkerStep,
  createModelStep,
  createPhotoStep,
  createPlanStep,
  createTextureStep,
} from '../pipeline/build-steps';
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

function listFileReferences(source: ContentSource): FileReference[] {
  const {
    sculptures,
    objects,
    surfaces,
    rooms,
    museum: { artistPhoto, logo },
  } = source;
  const createReference = (row: SourceRow, column: string, step: BuildStep): FileReference => ({
    location: { column, ...row.location },
    path: step.inputPaths[0],
    step,
  });
  return [
    ...sculptures.map((row) => createReference(row, 'photo', createPhotoStep(row))),
    ...sculptures.map((row) =>
      createReference(row, 'marker', createMarkerStep(row.suppliedMarkerPath)),
    ),
    // A model is checked even when its size_cm cell is invalid.
    ...objects.map((row) =>
      createReference(row, 'model', createModelStep({ ...row, sizeM: row.sizeM || 1 })),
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
    listFileReferences(source).map(async ({ location, path }) => {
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

/** Converts every file, which is the only proof that it can be. A build reuses the results. */
export async function checkFiles(
  source: ContentSource,
  { cache, onProgress }: CommandContext,
): Promise<FileCheckResult> {
  const invalidPaths = new Set<string>();
  const problems = await mapWithProgress(
    listFileReferences(source),
    'Reading pictures and models',
    onProgress,
    async ({ location, path, step }) => {
      try {
        await cache.getResultPath(step);
        return [];
      } catch (error) {
        if (!(error instanceof InvalidFileError)) {
          throw error;
        }
        invalidPaths.add(path);
        return {
          ...location,
          message: `"${basename(path)}" ${error.predicate}`,
          remedy: error.remedy,
        };
      }
    },
  );
  return { problems: problems.flat(), invalidPaths };
}
