import type {
  CollectibleObject,
  ContentPackage,
  Fact,
  Quiz,
  Sculpture,
  Surface,
} from '@/domain/content';

import type { BuildCache, BuildStep } from '../pipeline/build-cache';
import {
  createMarkerStep,
  createModelStep,
  createObjectImageStep,
  createPhotoStep,
  createSilhouetteStep,
  createSwatchStep,
  createTextureStep,
} from '../pipeline/build-steps';
import type {
  ContentSource,
  PlaqueSculpture,
  SourceObject,
  SourceQuiz,
  SourceSculpture,
  SourceSurface,
} from '../source/content-source';
import { getAssetPath, type AssetKind } from './asset-paths';

export interface PackagePlan {
  content: ContentPackage<string>;
  /** The step that produces each asset, by its path in the package. */
  assetSteps: Map<string, BuildStep>;
}

type AssetRegistrar = (kind: AssetKind, id: string, step: BuildStep) => string;

/** Describes the package for a source without problems. It runs no step. */
export function planPackage(
  source: ContentSource<PlaqueSculpture>,
  cache: BuildCache,
): PackagePlan {
  const assetSteps = new Map<string, BuildStep>();
  const registerAsset: AssetRegistrar = (kind, id, step) => {
    const path = getAssetPath(kind, id, cache.hashInputs(step));
    assetSteps.set(path, step);
    return path;
  };

  const content = {
    sculptures: source.sculptures.map((sculpture) =>
      createSculpture(sculpture, source, registerAsset),
    ),
    objects: source.objects.map((object) => createObject(object, registerAsset)),
    facts: source.sculptures.flatMap(createFacts),
    quizzes: source.quizzes.map(createQuiz),
    surfaces: source.surfaces.map((surface) => createSurface(surface, registerAsset)),
    museum: source.museum,
  };
  return { content, assetSteps };
}

/** The first number of exactly four digits, as 1911 in "c. 1911, cast 1966". */
export function parseYear(date: string): number | null {
  const match = /(?<!\d)\d{4}(?!\d)/.exec(date);
  return match ? Number(match[0]) : null;
}

// Saved quiz results refer to this id, so it must not depend on the row order.
function getQuizId({ sculptureId }: SourceQuiz): string {
  return `${sculptureId}/quiz`;
}

function createFacts({ id, facts }: SourceSculpture): Fact[] {
  return facts.map((fact, index) => ({ id: `${id}/fact_${index + 1}`, ...fact }));
}

function createQuiz(quiz: SourceQuiz): Quiz {
  const { location, sculptureId, ...fields } = quiz;
  return { id: getQuizId(quiz), ...fields };
}

function createSculpture(
  sculpture: PlaqueSculpture,
  { objects, quizzes }: ContentSource,
  registerAsset: AssetRegistrar,
): Sculpture<string> {
  const { location, photoPath, markerOrigin, suppliedMarkerPath, markerPath, facts, ...fields } =
    sculpture;
  const { id } = sculpture;
  const quiz = quizzes.find(({ sculptureId }) => sculptureId === id);
  return {
    ...fields,
    year: parseYear(sculpture.dateEn) ?? parseYear(sculpture.dateDe),
    photo: registerAsset('photo', id, createPhotoStep(sculpture)),
    markerImage: markerPath ? registerAsset('marker', id, createMarkerStep(markerPath)) : null,
    factIds: createFacts(sculpture).map((fact) => fact.id),
    quizId: quiz ? getQuizId(quiz) : null,
    hiddenObjectId: objects.find(({ sculptureId }) => sculptureId === id)?.id ?? null,
  };
}

function createObject(
  object: SourceObject,
  registerAsset: AssetRegistrar,
): CollectibleObject<string> {
  const { location, modelPath, texturePath, ...fields } = object;
  return {
    ...fields,
    model: registerAsset('model', object.id, createModelStep(object)),
    texture: registerAsset('texture', object.id, createTextureStep(object)),
    image: registerAsset('image', object.id, createObjectImageStep(object)),
    silhouette: registerAsset('silhouette', object.id, createSilhouetteStep(object)),
  };
}

function createSurface(surface: SourceSurface, registerAsset: AssetRegistrar): Surface<string> {
  const { location, texturePath, ...fields } = surface;
  return {
    ...fields,
    texture: registerAsset('texture', surface.id, createTextureStep(surface)),
    swatch: registerAsset('swatch', surface.id, createSwatchStep(surface)),
  };
}
