import { assetIdsByPath } from '@/content/generated/assets';
import contentJson from '@/content/generated/content.json';
import type { ContentPackage } from '@/domain/content';
import { resolveAssets } from '@/domain/content-assets';

export const bundledContent: ContentPackage = resolveAssets(
  // The content tool writes this type; a JSON import widens its string unions.
  contentJson as ContentPackage<string>,
  (path) => assetIdsByPath[path],
);
