import type { Problem } from '../problem';
import type { SourceRoom, SourceSculpture } from './content-source';
import type { RowReader } from './row-reader';
import { findDuplicates, type ParsedSheet } from './sheet-rules';
import { PLAN_COLUMNS } from './sheet-schemas';

const OFFSET_RANGE_PERCENT = { min: 0, max: 99 };
// The minimum excludes a size that was entered as a fraction.
const SIZE_RANGE_PERCENT = { min: 1, max: 100 };
/** Rounded percentages may add up to slightly more than 100. */
const MAX_EDGE_FRACTION = 1.01;

function normalizeLabel(label: string): string {
  return label.toLowerCase().replace(/\s+/g, ' ');
}

/** The German label identifies a room. Null for a sculpture without one. */
export function getRoomId({ roomDe }: Pick<SourceSculpture, 'roomDe'>): string | null {
  return normalizeLabel(roomDe) || null;
}

export function parseRoom(row: RowReader): SourceRoom {
  const label = row.readLocalized('label', 'room');
  return {
    location: row.location,
    id: normalizeLabel(label.labelDe),
    ...label,
    ...row.readLocalized('name'),
    plan: row.hasCompleteGroup(PLAN_COLUMNS) ? parsePlan(row) : null,
  };
}

function parsePlan(row: RowReader): SourceRoom['plan'] {
  const plan = {
    imagePath: row.readFilePath('plan', 'plans'),
    x: row.readFraction('plan_x', OFFSET_RANGE_PERCENT),
    y: row.readFraction('plan_y', OFFSET_RANGE_PERCENT),
    width: row.readFraction('plan_width', SIZE_RANGE_PERCENT),
    height: row.readFraction('plan_height', SIZE_RANGE_PERCENT),
  };
  const message = 'The room reaches beyond the edge of the picture.';
  if (plan.x + plan.width > MAX_EDGE_FRACTION) {
    row.reportProblem('plan_width', message, 'Keep plan_x plus plan_width within 100.');
  }
  if (plan.y + plan.height > MAX_EDGE_FRACTION) {
    row.reportProblem('plan_height', message, 'Keep plan_y plus plan_height within 100.');
  }
  return plan;
}

export function checkRooms(
  { file, rows }: ParsedSheet<SourceRoom>,
  sculptures: SourceSculpture[],
): Problem[] {
  if (rows.length === 0) {
    return [];
  }
  const roomsById = new Map(rows.map((room) => [room.id, room]));
  const sculptureProblems = sculptures.flatMap((sculpture) => {
    const { location, roomDe, roomEn } = sculpture;
    const room = roomsById.get(normalizeLabel(roomDe));
    if (roomDe && !room) {
      const message = `${file} has no room "${roomDe}".`;
      const remedy = 'Correct the spelling, or add a row for this room there.';
      return { ...location, column: 'room_de', message, remedy };
    }
    if (roomEn && room?.labelEn && normalizeLabel(roomEn) !== normalizeLabel(room.labelEn)) {
      const message = `In ${file}, "${roomDe}" is "${room.labelEn}" and not "${roomEn}".`;
      return { ...location, column: 'room_en', message, remedy: 'Write it the same way in both.' };
    }
    return [];
  });
  return [
    ...findDuplicates(rows, 'id', 'room_de', 'Keep one row for each room.'),
    ...sculptureProblems,
  ];
}

/** The rooms that hold a sculpture: in the order of `sheetRooms`, or without those by label. */
export function listOccupiedRooms(
  sheetRooms: SourceRoom[],
  sculptures: SourceSculpture[],
): SourceRoom[] {
  const roomsById = new Map<string, SourceRoom>();
  for (const sculpture of sculptures) {
    const id = getRoomId(sculpture);
    if (id && !roomsById.has(id)) {
      const { location, roomDe: labelDe, roomEn: labelEn } = sculpture;
      roomsById.set(id, { location, id, labelDe, labelEn, nameDe: '', nameEn: '', plan: null });
    }
  }
  return sheetRooms.length > 0
    ? sheetRooms.filter(({ id }) => roomsById.has(id))
    : [...roomsById.values()].sort((first, second) =>
        first.id.localeCompare(second.id, 'de', { numeric: true }),
      );
}
