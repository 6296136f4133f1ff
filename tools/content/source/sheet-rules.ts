import { findById, OBJECT_COUNT } from '@/domain/content';

import { formatCount, type Problem } from '../problem';
import type {
  SourceObject,
  SourceQuiz,
  SourceRow,
  SourceSculpture,
  SourceSurface,
} from './content-source';
import { findMatchingNames } from './source-files';

// The rules that span several rows.

/** ARKit's guidance for one set of detection images. */
export const MAX_MARKER_COUNT = 100;

/** Completes a sentence. */
export const MOVE_OBJECT_REMEDY =
  'hide the object at another sculpture: change its sculpture_id, hint, clue and photo_ cells, and add a quiz for that sculpture. Visitors keep what they have found.';

export interface ParsedSheet<Row> {
  file: string;
  rows: Row[];
}

export function findDuplicates<Row extends SourceRow>(
  rows: Row[],
  key: keyof Row,
  column: string,
  remedy: string,
): Problem[] {
  const firstRows = new Map<unknown, Row>();
  return rows.flatMap((row) => {
    const value = row[key];
    const firstRow = firstRows.get(value);
    if (!value || !firstRow) {
      firstRows.set(value, row);
      return [];
    }
    const message = `"${value}" is already used in row ${firstRow.location.row}.`;
    return { ...row.location, column, message, remedy };
  });
}

export function needsMarker({ isOnDisplay, markerOrigin }: SourceSculpture): boolean {
  return isOnDisplay && markerOrigin !== 'none';
}

export function checkSculptures({ rows }: ParsedSheet<SourceSculpture>): Problem[] {
  const problems = findDuplicates(rows, 'id', 'id', 'Give each sculpture its own id.');
  const rowsWithMarker = rows.filter(needsMarker);
  const excessCount = rowsWithMarker.length - MAX_MARKER_COUNT;
  if (excessCount > 0) {
    problems.push({
      ...rowsWithMarker[MAX_MARKER_COUNT].location,
      column: 'marker',
      message: `${rowsWithMarker.length} sculptures have a marker, but a phone can look for at most ${MAX_MARKER_COUNT}.`,
      remedy: `Enter "none" in this column for ${formatCount(excessCount, 'more sculpture')}. Their plaques then show only a code to type.`,
    });
  }
  return problems;
}

export function checkObjects(
  { file, rows }: ParsedSheet<SourceObject>,
  sculptures: SourceSculpture[],
): Problem[] {
  const orderRemedy = `Use each number from 1 to ${OBJECT_COUNT} once.`;
  const problems = [
    ...findDuplicates(rows, 'id', 'id', 'Give each object its own id.'),
    ...findDuplicates(rows, 'defaultOrder', 'default_order', orderRemedy),
    ...findDuplicates(rows, 'sculptureId', 'sculpture_id', 'Hide only one object at a sculpture.'),
    ...rows
      .filter(({ sculptureId }) => findById(sculptures, sculptureId)?.isOnDisplay === false)
      .map(({ location, sculptureId }) => ({
        ...location,
        column: 'sculpture_id',
        message: `The sculpture "${sculptureId}" is not on display, so nobody could find this object.`,
        remedy: `While it is away, ${MOVE_OBJECT_REMEDY}`,
      })),
  ];
  if (rows.length !== OBJECT_COUNT) {
    const difference = formatCount(Math.abs(rows.length - OBJECT_COUNT), 'row');
    problems.push({
      file,
      message: `The hunt needs exactly ${OBJECT_COUNT} objects, but the sheet has ${rows.length}.`,
      remedy: `${rows.length < OBJECT_COUNT ? 'Add' : 'Delete'} ${difference}.`,
    });
  }
  return problems;
}

export function checkQuizzes(
  { file, rows }: ParsedSheet<SourceQuiz>,
  objects: SourceObject[],
): Problem[] {
  const objectsWithoutQuiz = objects.filter(
    ({ sculptureId }) => sculptureId && !rows.some((quiz) => quiz.sculptureId === sculptureId),
  );
  return [
    ...findDuplicates(rows, 'sculptureId', 'sculpture_id', 'Keep one quiz for each sculpture.'),
    ...objectsWithoutQuiz.map(({ location, sculptureId }) => ({
      ...location,
      column: 'sculpture_id',
      message: `The sculpture "${sculptureId}" hides an object but has no quiz.`,
      remedy: `Add a row for it to ${file}.`,
    })),
  ];
}

export function checkSurfaces({ file, rows }: ParsedSheet<SourceSurface>): Problem[] {
  return rows.length === 0
    ? [{ file, message: 'The Workshop needs at least one surface.', remedy: 'Add a row.' }]
    : findDuplicates(rows, 'id', 'id', 'Give each surface its own id.');
}

/** Replaces each entry of `shapeIds` with the id as the objects sheet spells it. */
export function resolveShapeIds(
  sculptures: SourceSculpture[],
  objects: SourceObject[],
): { sculptures: SourceSculpture[]; problems: Problem[] } {
  const objectIds = objects.map(({ id }) => id);
  const problems: Problem[] = [];
  const resolvedSculptures = sculptures.map((sculpture) => {
    const shapeIds = sculpture.shapeIds.flatMap((shapeId) => {
      const matches = findMatchingNames(objectIds, shapeId);
      if (matches.length !== 1) {
        problems.push({
          ...sculpture.location,
          column: 'shapes',
          message: `No object has the id "${shapeId}".`,
          remedy: 'Copy the ids from the objects sheet, with commas between them.',
        });
      }
      return matches;
    });
    return { ...sculpture, shapeIds: [...new Set(shapeIds)] };
  });
  return { sculptures: resolvedSculptures, problems };
}
