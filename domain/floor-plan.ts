import {
  getById,
  type AssetId,
  type CollectibleObject,
  type ContentPackage,
  type Room,
} from './content';
import type { ObjectStates } from './progress';

type MuseumContent = Pick<ContentPackage, 'rooms' | 'objects' | 'sculptures'>;

export interface RoomProgress {
  room: Room;
  /** The objects hidden in `room` that the visitor has found. */
  foundObjects: CollectibleObject[];
  lockedCount: number;
  /** Set when the next hint leads to `room`. */
  nextObject: CollectibleObject | null;
}

export interface Floor {
  image: AssetId;
  aspectRatio: number;
  rooms: Room[];
}

function getObjectRoomId(content: MuseumContent, objectId: string): string | null {
  return getById(content.sculptures, getById(content.objects, objectId).sculptureId).roomId;
}

export function getRoomProgress(
  content: MuseumContent,
  objectStates: ObjectStates,
  nextObject: CollectibleObject | null,
): RoomProgress[] {
  return content.rooms.map((room) => {
    const objects = content.objects.filter(({ id }) => getObjectRoomId(content, id) === room.id);
    const foundObjects = objects.filter(({ id }) => objectStates[id].status !== 'locked');
    return {
      room,
      foundObjects,
      lockedCount: objects.length - foundObjects.length,
      nextObject: objects.find(({ id }) => id === nextObject?.id) ?? null,
    };
  });
}

/** True when starting in the room would change the next hint. */
export function canStartInRoom({ lockedCount, nextObject }: RoomProgress): boolean {
  return lockedCount > 0 && nextObject === null;
}

/** Groups `rooms` by their plan image, in order of first use. Omits rooms without a plan. */
export function getFloors(rooms: readonly Room[]): Floor[] {
  const floors = new Map<AssetId, Floor>();
  for (const room of rooms) {
    if (room.plan) {
      const { image, aspectRatio } = room.plan;
      floors.set(image, { image, aspectRatio, rooms: [...(floors.get(image)?.rooms ?? []), room] });
    }
  }
  return [...floors.values()];
}

/**
 * Sorts `hintOrder` by room: `startRoomId`, the rooms after it, the rooms before it, and last the
 * objects without a room. Objects of one room keep their relative order.
 */
export function sortHintsFromRoom(
  content: MuseumContent,
  hintOrder: readonly string[],
  startRoomId: string,
): string[] {
  const roomIds = content.rooms.map(({ id }) => id);
  const startIndex = content.rooms.indexOf(getById(content.rooms, startRoomId));
  return [...roomIds.slice(startIndex), ...roomIds.slice(0, startIndex), null].flatMap((roomId) =>
    hintOrder.filter((objectId) => getObjectRoomId(content, objectId) === roomId),
  );
}
