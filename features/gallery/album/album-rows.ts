import type { AlbumSection } from '@/domain/album';
import type { Sculpture } from '@/domain/content';

/** The cover is this many tiles wide and high. */
export const COVER_SPAN = 2;
/** A larger room shows its remaining count instead of pages of empty plinths. */
const MAX_UNSEEN_TILE_COUNT = 12;

export type AlbumTile =
  | { type: 'seen'; sculpture: Sculpture }
  /** `count` is above 1 on a last tile that stands for all the remaining sculptures. */
  | { type: 'unseen'; count: number };

export type AlbumRow = { key: string } & (
  | { type: 'heading'; section: AlbumSection }
  /** With a cover, `tiles` wrap beside it in `COVER_SPAN` lines. */
  | { type: 'tiles'; cover: AlbumTile | null; tiles: AlbumTile[] }
);

/** Flattens `sections` into rows of a bounded size, so that a list can virtualize any room. */
export function getAlbumRows(sections: readonly AlbumSection[], columnCount: number): AlbumRow[] {
  const coverRowTileCount = (columnCount - COVER_SPAN) * COVER_SPAN;

  return sections.flatMap((section, sectionIndex) => {
    const [cover, ...tiles] = getTiles(section);
    const rows: AlbumRow[] = [
      { key: `${sectionIndex}/heading`, type: 'heading', section },
      { key: `${sectionIndex}/0`, type: 'tiles', cover, tiles: tiles.slice(0, coverRowTileCount) },
    ];
    for (let index = coverRowTileCount; index < tiles.length; index += columnCount) {
      rows.push({
        key: `${sectionIndex}/${index}`,
        type: 'tiles',
        cover: null,
        tiles: tiles.slice(index, index + columnCount),
      });
    }
    return rows;
  });
}

function getTiles({ sculptures, seenCount, totalCount }: AlbumSection): AlbumTile[] {
  const unseenCount = totalCount - seenCount;
  const unseenTileCount = Math.min(unseenCount, MAX_UNSEEN_TILE_COUNT);
  return [
    ...sculptures.map((sculpture): AlbumTile => ({ type: 'seen', sculpture })),
    ...Array.from({ length: unseenTileCount }, (_, index): AlbumTile => ({
      type: 'unseen',
      count: index === unseenTileCount - 1 ? unseenCount - index : 1,
    })),
  ];
}
