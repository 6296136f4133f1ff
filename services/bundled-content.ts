import { assetIdsByPath } from '@/content/generated/assets';
import contentJson from '@/content/generated/content.json';
import type { AssetId, ContentPackage } from '@/domain/content';

// The content tool writes this type; a JSON import widens its string unions.
const content = contentJson as ContentPackage<string>;

function getOptionalAssetId(path: string | null): AssetId | null {
  return path === null ? null : assetIdsByPath[path];
}

/** content.json with each asset path replaced by the bundled file's id. */
export const bundledContent: ContentPackage = {
  ...content,
  sculptures: content.sculptures.map((sculpture) => ({
    ...sculpture,
    photo: assetIdsByPath[sculpture.photo],
    markerImage: getOptionalAssetId(sculpture.markerImage),
  })),
  objects: content.objects.map((object) => ({
    ...object,
    model: assetIdsByPath[object.model],
    texture: assetIdsByPath[object.texture],
    image: assetIdsByPath[object.image],
    silhouette: assetIdsByPath[object.silhouette],
    closeUp: getOptionalAssetId(object.closeUp),
  })),
  surfaces: content.surfaces.map((surface) => ({
    ...surface,
    texture: assetIdsByPath[surface.texture],
    swatch: assetIdsByPath[surface.swatch],
  })),
  rooms: content.rooms.map((room) => ({
    ...room,
    plan: room.plan && { ...room.plan, image: assetIdsByPath[room.plan.image] },
  })),
  museum: {
    ...content.museum,
    artistPhoto: getOptionalAssetId(content.museum.artistPhoto),
    logo: getOptionalAssetId(content.museum.logo),
  },
};
