import type { ContentPackage, Room, Sculpture } from './content';
import type { SeenSculptures } from './seen-sculptures';

/** Counts only the sculptures on display. */
export interface SeenCounts {
  seenCount: number;
  totalCount: number;
}

export interface AlbumSection extends SeenCounts {
  /** Null for the sculptures without a room. */
  room: Room | null;
  /** The seen sculptures, on display or not: the cover first, then in content order. */
  sculptures: Sculpture[];
}

export function getSeenCounts(
  sculptures: readonly Sculpture[],
  seenSculptures: SeenSculptures,
): SeenCounts {
  const displayedSculptures = sculptures.filter(({ isOnDisplay }) => isOnDisplay);
  return {
    seenCount: displayedSculptures.filter(({ id }) => seenSculptures[id]).length,
    totalCount: displayedSculptures.length,
  };
}

/** One section for each room that has something to show, then one for the other sculptures. */
export function getAlbumSections(
  { rooms, sculptures }: Pick<ContentPackage, 'rooms' | 'sculptures'>,
  seenSculptures: SeenSculptures,
): AlbumSection[] {
  const sculpturesByRoomId = new Map<string | null, Sculpture[]>(rooms.map(({ id }) => [id, []]));
  const otherSculptures: Sculpture[] = [];
  for (const sculpture of sculptures) {
    (sculpturesByRoomId.get(sculpture.roomId) ?? otherSculptures).push(sculpture);
  }

  return [...rooms, null]
    .map((room) => {
      const roomSculptures = (room && sculpturesByRoomId.get(room.id)) ?? otherSculptures;
      return {
        room,
        sculptures: moveCoverToFront(
          roomSculptures.filter(({ id }) => seenSculptures[id]),
          seenSculptures,
        ),
        ...getSeenCounts(roomSculptures, seenSculptures),
      };
    })
    .filter((section) => section.totalCount > 0 || section.sculptures.length > 0);
}

/** The cover is the latest favourite, else the sculpture last seen. */
function moveCoverToFront(sculptures: Sculpture[], seenSculptures: SeenSculptures): Sculpture[] {
  if (sculptures.length === 0) {
    return sculptures;
  }
  const cover = sculptures.reduce((latest, sculpture) => {
    const candidate = seenSculptures[sculpture.id];
    const current = seenSculptures[latest.id];
    const difference =
      (candidate.favoritedAt ?? 0) - (current.favoritedAt ?? 0) ||
      candidate.seenAt - current.seenAt;
    return difference > 0 ? sculpture : latest;
  });
  return [cover, ...sculptures.filter((sculpture) => sculpture !== cover)];
}
