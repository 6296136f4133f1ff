import { findById, type Sculpture } from '@/domain/content';
import type { SeenSculptures } from '@/domain/seen-sculptures';

/**
 * Returns the ids of the sculptures that have a marker, those that the visitor is likeliest to scan
 * next first. `lockedSculptureIds` are the sculptures of the locked objects, in hint order.
 */
export function getMarkerOrder<Asset>(
  sculptures: readonly Sculpture<Asset>[],
  lockedSculptureIds: readonly string[],
  seenSculptures: SeenSculptures,
): string[] {
  const [latestSeen] = Object.values(seenSculptures).sort(
    (first, second) => second.seenAt - first.seenAt,
  );
  const hintedSculpture = findById(sculptures, lockedSculptureIds[0] ?? null);
  // A visit begins in the room of the first sculpture.
  const latestSculpture = latestSeen ? findById(sculptures, latestSeen.sculptureId) : sculptures[0];

  const isLocked = ({ id }: Sculpture<Asset>): boolean => lockedSculptureIds.includes(id);
  const isUnseen = ({ id }: Sculpture<Asset>): boolean => !(id in seenSculptures);
  const isInLatestRoom = ({ roomId }: Sculpture<Asset>): boolean =>
    roomId !== null && roomId === latestSculpture?.roomId;
  const groups: ((sculpture: Sculpture<Asset>) => boolean)[] = [
    (sculpture) => sculpture === hintedSculpture,
    (sculpture) => isInLatestRoom(sculpture) && isLocked(sculpture),
    (sculpture) => isInLatestRoom(sculpture) && isUnseen(sculpture),
    isLocked,
    (sculpture) => sculpture.roomId === hintedSculpture?.roomId && isUnseen(sculpture),
    isUnseen,
    () => true,
  ];

  const markedSculptures = sculptures.filter(({ markerImage }) => markerImage !== null);
  const orderedSculptures = new Set(
    groups.flatMap((isInGroup) => markedSculptures.filter(isInGroup)),
  );
  return [...orderedSculptures].map(({ id }) => id);
}
