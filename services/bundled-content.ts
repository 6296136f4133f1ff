import { assetIdsByPath } from '@/content/generated/assets';
import contentJson from '@/content/generated/content.json';
import type { ContentPackage } from '@/domain/content';

// The content tool writes this type; a JSON import widens its string unions.
const content = contentJson as ContentPackage<string>;

/** content.json with each asset path replaced by the bundled file's id. */
export const bundledContent: ContentPackage = {
  ...content,
  sculptures: content.sculptures.map((sculpture) => ({
    ...sculpture,
    photo: assetIdsByPath[sculpture.photo],
    markerImage: sculpture.markerImage === null ? null : assetIdsByPath[sculpture.markerImage],
  })),
  objects: content.objects.map((object) => ({
    ...object,
    model: assetIdsByPath[object.model],
    texture: assetIdsByPath[object.texture],
    image: assetIdsByPath[object.image],
    silhouette: assetIdsByPath[object.silhouette],
  })),
  surfaces: content.surfaces.map((surface) => ({
    ...surface,
    texture: assetIdsByPath[surface.texture],
    swatch: assetIdsByPath[surface.swatch],
  })),
};
