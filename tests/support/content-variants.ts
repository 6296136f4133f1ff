import type { ContentPackage } from '@/domain/content';

/** Adds copies of a sculpture up to `sculptureCount`, and spreads all of them over `roomCount` rooms. */
export function resizeCollection(
  content: ContentPackage,
  sculptureCount: number,
  roomCount: number,
): ContentPackage {
  const rooms = content.rooms.slice(0, roomCount);
  const sculptures = Array.from({ length: sculptureCount }, (_, index) => ({
    ...(content.sculptures[index] ?? {
      ...content.sculptures[0],
      id: `copy_${index}`,
      titleEn: `Copy ${index}`,
      hiddenObjectId: null,
    }),
    roomId: roomCount > 0 ? rooms[Math.floor((index * roomCount) / sculptureCount)].id : null,
  }));
  return { ...content, rooms, sculptures };
}

/** Returns `content` as a source without rooms, labels, regions or an artist would build it. */
export function removeOptionalContent(content: ContentPackage): ContentPackage {
  return {
    ...content,
    rooms: [],
    sculptures: content.sculptures.map((sculpture) => ({
      ...sculpture,
      roomId: null,
      materialEn: '',
      dimensions: '',
      shapeIds: [],
    })),
    objects: content.objects.map((object) => ({ ...object, photoRegion: null, closeUp: null })),
    museum: { ...content.museum, artistNameEn: '', artistAboutEn: '', artistPhoto: null },
  };
}
