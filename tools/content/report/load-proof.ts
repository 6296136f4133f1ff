import { findById } from '@/domain/content';

import type { CommandContext } from '../command-context';
import { MODEL_SIDES, type ModelSide } from '../models/orient-model';
import type { BuildCache, BuildStep } from '../pipeline/build-cache';
import {
  createCloseUpStep,
  createLogoStep,
  createPhotoStep,
  createPlanStep,
  createSwatchStep,
} from '../pipeline/build-steps';
import {
  createObjectImageStep,
  createPreviewStep,
  createSilhouetteStep,
} from '../pipeline/model-steps';
import { InvalidFileError } from '../problem';
import { mapWithProgress } from '../progress';
import type {
  ContentSource,
  PlaqueSculpture,
  SourceObject,
  SourceSurface,
} from '../source/content-source';
import { indexMediaFiles } from '../source/source-files';
import type { ProofImage } from './report-elements';

export interface ObjectProof {
  object: SourceObject;
  image: ProofImage;
  silhouette: ProofImage;
  closeUp: ProofImage;
  /** The object with the first surface. */
  surfacePreview: ProofImage;
  upPreviews: { upSide: ModelSide; image: ProofImage }[];
}

/** A source with the pictures that visitors will see. */
export interface Proof {
  source: ContentSource<PlaqueSculpture>;
  photos: Map<PlaqueSculpture, ProofImage>;
  objects: ObjectProof[];
  surfaces: { surface: SourceSurface; swatch: ProofImage }[];
  /** Every picture in `plans`, because a room can name one only with its rectangle. */
  plans: { name: string; path: string; image: ProofImage }[];
  logo: ProofImage;
  artistPhoto: ProofImage;
}

/** Works on a source with problems. It uses the steps of the build, which then finds them cached. */
export async function loadProof(
  source: ContentSource<PlaqueSculpture>,
  { sourceDirectory, cache, onProgress }: CommandContext,
): Promise<Proof> {
  const { logo, artistPhoto } = source.museum;
  const planPaths = [...indexMediaFiles(sourceDirectory).plans];
  return {
    source,
    photos: new Map(
      await mapWithProgress(source.sculptures, 'Adding photos', onProgress, async (sculpture) => [
        sculpture,
        await loadImage(createPhotoStep(sculpture), cache),
      ]),
    ),
    objects: await mapWithProgress(source.objects, 'Drawing objects', onProgress, (object) =>
      loadObjectProof(object, source, cache),
    ),
    surfaces: await Promise.all(
      source.surfaces.map(async (surface) => ({
        surface,
        swatch: await loadImage(createSwatchStep(surface), cache),
      })),
    ),
    plans: await Promise.all(
      planPaths.map(async ([name, path]) => ({
        name,
        path,
        image: await loadImage(createPlanStep(path), cache),
      })),
    ),
    logo: logo && (await loadImage(createLogoStep(logo.path), cache)),
    artistPhoto:
      artistPhoto && (await loadImage(createPhotoStep({ photoPath: artistPhoto.path }), cache)),
  };
}

async function loadObjectProof(
  object: SourceObject,
  { sculptures, surfaces }: ContentSource,
  cache: BuildCache,
): Promise<ObjectProof> {
  const sculpture = findById(sculptures, object.sculptureId);
  const { photoRegion, orientation } = object;
  const hasCloseUp = sculpture && photoRegion && Object.values(photoRegion).every(Number.isFinite);
  const loadModelImage = async (createStep: () => BuildStep): Promise<ProofImage> =>
    object.modelPath ? loadImage(createStep(), cache) : null;
  return {
    object,
    image: await loadModelImage(() => createObjectImageStep(object)),
    silhouette: await loadModelImage(() => createSilhouetteStep(object)),
    closeUp: hasCloseUp ? await loadImage(createCloseUpStep(sculpture, photoRegion), cache) : null,
    surfacePreview: await loadModelImage(() => createPreviewStep(object, surfaces.at(0))),
    upPreviews: await Promise.all(
      MODEL_SIDES.map(async (upSide) => ({
        upSide,
        image: await loadModelImage(() =>
          createPreviewStep({ ...object, orientation: { ...orientation, upSide } }),
        ),
      })),
    ),
  };
}

/** Returns null for a file that is missing or invalid, which the check reports as a problem. */
async function loadImage(step: BuildStep, cache: BuildCache): Promise<ProofImage> {
  if (step.inputPaths.includes('')) {
    return null;
  }
  return cache.getResult(step).catch((error: unknown) => {
    if (error instanceof InvalidFileError) {
      return null;
    }
    throw error;
  });
}
