import { formatList, type Problem } from '../problem';
import type { IdentifiedRow } from './content-source';

// Visitors' saved data and printed plaques refer to ids. A row whose id the editor corrects keeps
// its first id in the package, so the app never sees the change.

/** In a former_id cell, this says that the row is new and continues no other. */
export const NO_FORMER_ID = 'none';

export interface IdRecord {
  /** As the sheet last had it. */
  id: string;
  packageId: string;
  isRemoved: boolean;
  /** What identifies a row besides its id, such as its photo's hash. */
  fingerprints: string[];
}

interface IdRules<Row> {
  /** What the editor loses when an id changes. Completes a sentence after "so". */
  consequence: string;
  getFingerprints: (row: Row) => string[];
  isPossibleRename: (newRecord: IdRecord, removedRecord: IdRecord) => boolean;
}

export interface ResolvedIds {
  /** One for each row, followed by those of removed rows. */
  records: IdRecord[];
  /** The ids that have left the sheet since `savedRecords`. */
  removedIds: string[];
  problems: Problem[];
}

/** Ignores what spreadsheet programs change: letter case, punctuation and a number's outer zeros. */
export function isSameInventoryNumber(firstId: string, secondId: string): boolean {
  const normalizeId = (id: string): string =>
    id
      .toLowerCase()
      .replace(/[^\p{L}\d]/gu, '')
      .replace(/^0*(\d+?)0*$/, '$1');
  // 12 and 120 are two numbers that no program confuses.
  const arePlainNumbers = [firstId, secondId].every((id) => /^[1-9]\d*$/.test(id));
  return arePlainNumbers ? firstId === secondId : normalizeId(firstId) === normalizeId(secondId);
}

export function resolveIds<Row extends IdentifiedRow>(
  sheetRows: Row[],
  savedRecords: IdRecord[],
  rules: IdRules<Row>,
): ResolvedIds {
  // An empty or duplicate id is already a problem of the sheet.
  const rows = [...new Map(sheetRows.map((row) => [row.id, row])).values()].filter(({ id }) => id);
  const rowIds = new Set(rows.map(({ id }) => id));
  const unmatchedRecords = savedRecords.filter(({ id }) => !rowIds.has(id));
  const findUnmatchedRecord = (id: string): IdRecord | undefined =>
    unmatchedRecords.find((record) => record.id === id || record.packageId === id);
  const findRecord = (id: string): IdRecord | undefined =>
    savedRecords.find((record) => record.id === id);
  const fingerprintsById = new Map(rows.map((row) => [row.id, rules.getFingerprints(row)]));
  const countMatches = (id: string, record: IdRecord): number =>
    record.fingerprints.filter((text) => fingerprintsById.get(id)?.includes(text)).length;

  function findSavedRecord({ id, formerId }: Row): IdRecord | undefined {
    const [ownRecord, formerRecord] = [findRecord(id), findRecord(formerId)];
    // Rows may swap ids. former_id then stays in the sheet, and must not swap them back.
    const isSwapped =
      ownRecord && formerRecord && countMatches(id, formerRecord) > countMatches(id, ownRecord);
    return isSwapped
      ? formerRecord
      : (findUnmatchedRecord(formerId) ?? ownRecord ?? formerRecord ?? findUnmatchedRecord(id));
  }

  /** The saved rows that `row` may be, although neither its id nor its former_id says so. */
  function findRenameCandidates(row: Row, record: IdRecord): IdRecord[] {
    const savedRecord = findSavedRecord(row);
    if (!savedRecord) {
      return newlyRemovedRecords.filter((removed) => rules.isPossibleRename(record, removed));
    }
    const isIdReassigned = (other: IdRecord): boolean =>
      !other.isRemoved && countMatches(other.id, other) === 0;
    return countMatches(row.id, savedRecord) === 0
      ? savedRecords.filter((other) => countMatches(row.id, other) > 0 && isIdReassigned(other))
      : [];
  }

  const records = rows.map((row) => ({
    id: row.id,
    packageId: findSavedRecord(row)?.packageId ?? (hasFormerId(row) ? row.formerId : row.id),
    isRemoved: false,
    fingerprints: fingerprintsById.get(row.id) ?? [],
  }));
  const packageIds = records.map(({ packageId }) => packageId);
  const unusedRecords = unmatchedRecords.filter(({ packageId }) => !packageIds.includes(packageId));
  const newlyRemovedRecords = unusedRecords.filter(({ isRemoved }) => !isRemoved);

  const problems = rows.flatMap((row, index) => {
    const otherRow = rows.find(
      (_, other) => other < index && packageIds[other] === packageIds[index],
    );
    if (otherRow) {
      return describeSharedId(row, otherRow, packageIds[index]);
    }
    const candidateIds =
      row.formerId === NO_FORMER_ID
        ? []
        : findRenameCandidates(row, records[index]).map(({ id }) => id);
    return candidateIds.length > 0 ? describeRename(row, candidateIds, rules.consequence) : [];
  });
  return {
    records: [...records, ...unusedRecords.map((record) => ({ ...record, isRemoved: true }))],
    removedIds: newlyRemovedRecords.map(({ id }) => id),
    problems,
  };
}

export function getPackageId(records: IdRecord[], id: string): string {
  return records.find((record) => record.id === id)?.packageId ?? id;
}

function hasFormerId({ formerId }: IdentifiedRow): boolean {
  return formerId !== '' && formerId !== NO_FORMER_ID;
}

function describeSharedId(row: IdentifiedRow, otherRow: IdentifiedRow, packageId: string): Problem {
  return {
    ...row.location,
    column: hasFormerId(row) ? 'former_id' : 'id',
    message: `This row and row ${otherRow.location.row} both have or had the id "${packageId}".`,
    remedy: 'An id can belong to one row only. Correct the id or former_id of the newer row.',
  };
}

function describeRename(row: IdentifiedRow, candidateIds: string[], consequence: string): Problem {
  const candidates = formatList(candidateIds, 'disjunction');
  return {
    ...row.location,
    column: 'id',
    message: `The id ${candidates} seems to have become "${row.id}", so ${consequence}.`,
    remedy: `Enter ${candidates} in the column former_id, or as the id again in a column formatted as text. If that is not what happened, enter "${NO_FORMER_ID}" in former_id.`,
  };
}
