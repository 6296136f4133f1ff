import { FINISHES, OBJECT_COUNT, OBJECT_KINDS, type PhotoRegion } from '@/domain/content';
import { LANGUAGES } from '@/domain/language';

import { MODEL_SIDES } from '../models/orient-model';
import type {
  IdentifiedRow,
  SourceObject,
  SourceQuiz,
  SourceSculpture,
  SourceSurface,
} from './content-source';
import { NO_FORMER_ID } from './row-ids';
import type { RowReader } from './row-reader';
import { MOVE_OBJECT_REMEDY } from './sheet-rules';
import { ANSWER_FIELDS, FACT_FIELDS, PHOTO_REGION_COLUMNS } from './sheet-schemas';
import { findMatchingNames } from './source-files';

const DEFAULT_MARKER_WIDTH_M = 0.15;
// The ranges exclude a usual size that was entered in metres or millimetres.
const MARKER_WIDTH_RANGE_CM = { min: 5, max: 99 };
const OBJECT_SIZE_RANGE_CM = { min: 2, max: 99 };
// The minimum excludes a radius that was entered as a fraction.
const PHOTO_RADIUS_RANGE_PERCENT = { min: 1, max: 50 };
const MIN_ANSWER_COUNT = 3;

function parseIds(row: RowReader, remedyIfEmpty: string): IdentifiedRow {
  const formerId = row.readText('former_id');
  return {
    location: row.location,
    id: row.readText('id', remedyIfEmpty),
    formerId: formerId.toLowerCase() === NO_FORMER_ID ? NO_FORMER_ID : formerId,
  };
}

export function parseSculpture(row: RowReader): SourceSculpture {
  const isOnDisplay = row.readBoolean('on_display');
  return {
    ...parseIds(row, 'Enter the inventory number.'),
    isOnDisplay,
    ...row.readLocalized('title'),
    ...row.readLocalized('date'),
    ...(isOnDisplay ? row.readLocalized('room') : { roomDe: '', roomEn: '' }),
    ...row.readLocalized('material'),
    dimensions: row.readText('dimensions'),
    shapeIds: row
      .readText('shapes')
      .split(/[,;\n]/)
      .map((id) => id.trim())
      .filter(Boolean),
    photoPath: row.readFilePath('photo', 'photos'),
    photoCredit: row.readText('photo_credit'),
    ...row.readLocalized('altText', 'alt_text'),
    ...parseMarker(row),
    markerWidthM: row.getCell('marker_width_cm')
      ? row.readLength('marker_width_cm', MARKER_WIDTH_RANGE_CM)
      : DEFAULT_MARKER_WIDTH_M,
    facts: FACT_FIELDS.map((field) => row.readLocalized('text', field)).filter(
      (fact) => fact.textDe || fact.textEn,
    ),
  };
}

function parseMarker(row: RowReader): Pick<SourceSculpture, 'markerOrigin' | 'suppliedMarkerPath'> {
  switch (row.getCell('marker').toLowerCase()) {
    case '':
      return { markerOrigin: 'generated', suppliedMarkerPath: '' };
    case 'none':
      return { markerOrigin: 'none', suppliedMarkerPath: '' };
    default:
      return {
        markerOrigin: 'supplied',
        suppliedMarkerPath: row.readFilePath('marker', 'markers'),
      };
  }
}

/** `sculptureIds` is undefined when the sculptures sheet is unreadable, and then any id passes. */
function parseSculptureId(
  row: RowReader,
  sculptureIds: string[] | undefined,
  remedyIfGone: string,
): string {
  const id = row.readText('sculpture_id', 'Copy the id from the sculptures sheet.');
  if (!id || !sculptureIds) {
    return id;
  }
  const matches = findMatchingNames(sculptureIds, id);
  if (matches.length !== 1) {
    const remedy = `Copy the id from the sculptures sheet. If that work has gone, ${remedyIfGone}`;
    row.reportProblem('sculpture_id', `No sculpture has the id "${id}".`, remedy);
    return '';
  }
  return matches[0];
}

export function parseObject(row: RowReader, sculptureIds: string[] | undefined): SourceObject {
  return {
    ...parseIds(row, 'Enter a short name, such as "spoon".'),
    defaultOrder: row.readInteger('default_order', { min: 1, max: OBJECT_COUNT }),
    ...row.readLocalized('name'),
    kind: row.readChoice('kind', OBJECT_KINDS) ?? 'everyday',
    modelPath: row.readFilePath('model', 'models'),
    orientation: {
      upSide: row.readChoice('up', MODEL_SIDES) ?? 'top',
      turnDegrees: row.readInteger('turn', { min: 0, max: 360 }) || 0,
    },
    ...parseMaterial(row),
    sizeM: row.readLength('size_cm', OBJECT_SIZE_RANGE_CM),
    sculptureId: parseSculptureId(row, sculptureIds, MOVE_OBJECT_REMEDY),
    ...row.readLocalized('hint'),
    ...row.readLocalized('clue'),
    photoRegion: parsePhotoRegion(row),
  };
}

function parsePhotoRegion(row: RowReader): PhotoRegion | null {
  if (!row.hasCompleteGroup(PHOTO_REGION_COLUMNS)) {
    return null;
  }
  return {
    x: row.readFraction('photo_x', { min: 0, max: 100 }),
    y: row.readFraction('photo_y', { min: 0, max: 100 }),
    radius: row.readFraction('photo_radius', PHOTO_RADIUS_RANGE_PERCENT),
  };
}

export function parseSurface(row: RowReader): SourceSurface {
  return {
    ...parseIds(row, 'Enter a short name, such as "bronze".'),
    ...row.readLocalized('name'),
    ...parseMaterial(row),
  };
}

function parseMaterial(row: RowReader): Pick<SourceSurface, 'texturePath' | 'finish'> {
  return {
    texturePath: row.readFilePath('texture', 'textures'),
    finish: row.readChoice('finish', FINISHES) ?? 'matte',
  };
}

export function parseQuiz(row: RowReader, sculptureIds: string[] | undefined): SourceQuiz {
  const sculptureId = parseSculptureId(row, sculptureIds, 'delete this row.');
  const question = row.readLocalized('question');
  const answers = ANSWER_FIELDS.map((field) => row.readTranslations(field)).filter(
    (answer, index) => index < MIN_ANSWER_COUNT || answer.de || answer.en,
  );
  for (const language of LANGUAGES) {
    const texts = answers.map((answer) => answer[language]);
    texts.forEach((text, index) => {
      if (text && texts.indexOf(text) < index) {
        const message = `"${text}" is already answer ${texts.indexOf(text) + 1}.`;
        row.reportProblem(`${ANSWER_FIELDS[index]}_${language}`, message, 'Write another answer.');
      }
    });
  }
  return {
    location: row.location,
    sculptureId,
    ...question,
    answers,
    correctIndex: row.readInteger('correct_answer', { min: 1, max: answers.length }) - 1,
    ...row.readLocalized('explanation'),
  };
}
