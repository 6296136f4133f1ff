import type { Finish, Museum, ObjectKind, PhotoRegion, RoomPlan } from '@/domain/content';
import type { Language, Localized } from '@/domain/language';

import type { ModelOrientation } from '../models/orient-model';
import type { ProblemLocation } from '../problem';

// The editor's sheets after parsing. Every `…Path` is absolute. While a source has problems, a
// field whose cell is invalid holds an empty string or NaN, so that the other checks can go on.

export interface SourceRow {
  location: ProblemLocation;
}

export interface IdentifiedRow extends SourceRow {
  id: string;
  /** An id, `NO_FORMER_ID` or an empty string. */
  formerId: string;
}

type MarkerOrigin = 'generated' | 'supplied' | 'none';

export interface SourceSculpture
  extends IdentifiedRow, Localized<'title' | 'date' | 'room' | 'altText' | 'material'> {
  isOnDisplay: boolean;
  dimensions: string;
  shapeIds: string[];
  photoPath: string;
  photoCredit: string;
  markerOrigin: MarkerOrigin;
  /** Empty unless `markerOrigin` is "supplied". */
  suppliedMarkerPath: string;
  markerWidthM: number;
  facts: Localized<'text'>[];
}

export interface SourceObject extends IdentifiedRow, Localized<'name' | 'hint' | 'clue'> {
  defaultOrder: number;
  kind: ObjectKind;
  modelPath: string;
  orientation: ModelOrientation;
  /** Empty for the model's own colours. */
  texturePath: string;
  finish: Finish;
  sizeM: number;
  sculptureId: string;
  photoRegion: PhotoRegion | null;
}

export interface SourceQuiz extends SourceRow, Localized<'question' | 'explanation'> {
  sculptureId: string;
  answers: Record<Language, string>[];
  correctIndex: number;
}

export interface SourceSurface extends IdentifiedRow, Localized<'name'> {
  texturePath: string;
  finish: Finish;
}

export interface SourceRoom extends SourceRow, Localized<'label' | 'name'> {
  id: string;
  plan: (Omit<RoomPlan, 'image' | 'aspectRatio'> & { imagePath: string }) | null;
}

export interface SourcePicture extends SourceRow {
  path: string;
}

export type SourceMuseum = Museum<SourcePicture>;

export interface ContentSource<Sculpture = SourceSculpture> {
  sculptures: Sculpture[];
  /** Sorted by `defaultOrder`. */
  objects: SourceObject[];
  quizzes: SourceQuiz[];
  surfaces: SourceSurface[];
  /** Empty when the source has no rooms sheet. */
  rooms: SourceRoom[];
  museum: SourceMuseum;
}

/** A sculpture with everything that its plaque shows. */
export interface PlaqueSculpture extends SourceSculpture {
  plaqueCode: string;
  /** The supplied or generated image at print resolution; null for a plaque with only a code. */
  markerPath: string | null;
}
