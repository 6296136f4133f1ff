import type { AssetId, ContentPackage } from './content';

/** Returns `content` with each asset path replaced by its id. */
export function resolveAssets(
  content: ContentPackage<string>,
  getAssetId: (path: string) => AssetId,
): ContentPackage {
  const getOptionalAssetId = (path: string | null): AssetId | null =>
    path === null ? null : getAssetId(path);

  return {
    ...content,
    sculptures: content.sculptures.map((sculpture) => ({
      ...sculpture,
      photo: getAssetId(sculpture.photo),
      markerImage: getOptionalAssetId(sculpture.markerImage),
    })),
    objects: content.objects.map((object) => ({
      ...object,
      model: getAssetId(object.model),
      texture: getAssetId(object.texture),
      image: getAssetId(object.image),
      silhouette: getAssetId(object.silhouette),
      closeUp: getOptionalAssetId(object.closeUp),
    })),
    surfaces: content.surfaces.map((surface) => ({
      ...surface,
      texture: getAssetId(surface.texture),
      swatch: getAssetId(surface.swatch),
    })),
    rooms: content.rooms.map((room) => ({
      ...room,
      plan: room.plan && { ...room.plan, image: getAssetId(room.plan.image) },
    })),
    museum: {
      ...content.museum,
      artistPhoto: getOptionalAssetId(content.museum.artistPhoto),
      logo: getOptionalAssetId(content.museum.logo),
    },
  };
}
