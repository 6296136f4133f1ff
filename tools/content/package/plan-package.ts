import {
  getById,
  type CollectibleObject,
  type ContentPackage,
  type Fact,
  type Museum,
  type Quiz,
  type Room,
  type Sculpture,
  type Surface,
} from '@/domain/content';

import { readAspectRatio } from '../images/convert-image';
import type { BuildCache, BuildStep } from '../pipeline/build-cache';
import {
  createCloseUpStep,
  createLogoStep,
  createMarkerStep,
  createPhotoStep,
  createPlanStep,
  createSwatchStep,
  createTextureStep,
} from '../pipeline/build-steps';
import {
  createModelStep,
  createObjectImageStep,
  createObjectTextureStep,
  createSilhouetteStep,
} from '../pipeline/model-steps';
import type {
  ContentSource,
  PlaqueSculpture,
  SourceMuseum,
  SourceObject,
  SourceQuiz,
  SourceRoom,
  SourceSculpture,
  SourceSurface,
} from '../source/content-source';
import { getRoomId, listOccupiedRooms } from '../source/rooms-sheet';
import { getAssetPath, type AssetKind } from './asset-paths';

export interface PackagePlan {
  content: ContentPackage<string>;
  /** The step that produces each asset, by its path in the package. */
  assetSteps: Map<string, BuildStep>;
}

type AssetRegistrar = (kind: AssetKind, id: string, step: BuildStep) => string;

/** Describes the package for a source without problems. It runs no step. */
export async function planPackage(
  source: ContentSource<PlaqueSculpture>,
  cache: BuildCache,
): Promise<PackagePlan> {
  const assetSteps = new Map<string, BuildStep>();
  const registerAsset: AssetRegistrar = (kind, id, step) => {
    const path = getAssetPath(kind, id, cache.hashInputs(step));
    assetSteps.set(path, step);
    return path;
  };

  const content = {
    sculptures: await Promise.all(
      source.sculptures.map((sculpture) => createSculpture(sculpture, source, registerAsset)),
    ),
    objects: source.objects.map((object) =>
      createObject(object, getById(source.sculptures, object.sculptureId), registerAsset),
    ),
    facts: source.sculptures.flatMap(createFacts),
    quizzes: source.quizzes.map(createQuiz),
    surfaces: source.surfaces.map((surface) => createSurface(surface, registerAsset)),
    rooms: await Promise.all(
      listOccupiedRooms(source.rooms, source.sculptures).map((room) =>
        createRoom(room, registerAsset),
      ),
    ),
    museum: createMuseum(source.museum, registerAsset),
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

async function createSculpture(
  sculpture: PlaqueSculpture,
  { objects, quizzes }: ContentSource,
  registerAsset: AssetRegistrar,
): Promise<Sculpture<string>> {
  const {
    location,
    formerId,
    photoPath,
    markerOrigin,
    suppliedMarkerPath,
    markerPath,
    facts,
    ...fields
  } = sculpture;
  const { id } = sculpture;
  const quiz = quizzes.find(({ sculptureId }) => sculptureId === id);
  return {
    ...fields,
    year: parseYear(sculpture.dateEn) ?? parseYear(sculpture.dateDe),
    roomId: getRoomId(sculpture),
    photo: registerAsset('photo', id, createPhotoStep(sculpture)),
    markerImage: markerPath ? registerAsset('marker', id, createMarkerStep(markerPath)) : null,
    photoAspectRatio: await readAspectRatio(photoPath),
    factIds: createFacts(sculpture).map((fact) => fact.id),
    quizId: quiz ? getQuizId(quiz) : null,
    hiddenObjectId: objects.find(({ sculptureId }) => sculptureId === id)?.id ?? null,
  };
}

function createObject(
  object: SourceObject,
  sculpture: SourceSculpture,
  registerAsset: AssetRegistrar,
): CollectibleObject<string> {
  const { location, formerId, modelPath, texturePath, orientation, ...fields } = object;
  return {
    ...fields,
    model: registerAsset('model', object.id, createModelStep(object)),
    texture: registerAsset('texture', object.id, createObjectTextureStep(object)),
    image: registerAsset('image', object.id, createObjectImageStep(object)),
    silhouette: registerAsset('silhouette', object.id, createSilhouetteStep(object)),
    closeUp:
      object.photoRegion &&
      registerAsset('closeup', object.id, createCloseUpStep(sculpture, object.photoRegion)),
  };
}

function createSurface(surface: SourceSurface, registerAsset: AssetRegistrar): Surface<string> {
  const { location, formerId, texturePath, ...fields } = surface;
  return {
    ...fields,
    texture: registerAsset('texture', surface.id, createTextureStep(surface)),
    swatch: registerAsset('swatch', surface.id, createSwatchStep(surface)),
  };
}

async function createRoom(room: SourceRoom, registerAsset: AssetRegistrar): Promise<Room<string>> {
  const { location, plan, ...fields } = room;
  if (!plan) {
    return { ...fields, plan };
  }
  const { imagePath, ...rectangle } = plan;
  // The path does not depend on the room, so the rooms of one floor share an asset.
  const image = registerAsset('plan', 'floor', createPlanStep(imagePath));
  return {
    ...fields,
    plan: { image, aspectRatio: await readAspectRatio(imagePath), ...rectangle },
  };
}

function createMuseum(museum: SourceMuseum, registerAsset: AssetRegistrar): Museum<string> {
  const { artistPhoto, logo } = museum;
  return {
    ...museum,
    artistPhoto:
      artistPhoto &&
      registerAsset('photo', 'artist', createPhotoStep({ photoPath: artistPhoto.path })),
    logo: logo && registerAsset('logo', 'museum', createLogoStep(logo.path)),
  };
}
