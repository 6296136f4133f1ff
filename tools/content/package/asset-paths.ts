import { createHash } from 'node:crypto';

const ASSET_KINDS = {
  photo: { directory: 'photos', extension: 'webp' },
  closeup: { directory: 'close-ups', extension: 'webp' },
  plan: { directory: 'plans', extension: 'webp' },
  logo: { directory: 'logos', extension: 'webp' },
  marker: { directory: 'markers', extension: 'jpg' },
  model: { directory: 'models', extension: 'glb' },
  texture: { directory: 'textures', extension: 'jpg' },
  image: { directory: 'images', extension: 'webp' },
  silhouette: { directory: 'silhouettes', extension: 'webp' },
  swatch: { directory: 'swatches', extension: 'webp' },
};

export type AssetKind = keyof typeof ASSET_KINDS;

const MAX_SLUG_LENGTH = 40;
const HASH_LENGTH = 10;

export const ASSET_DIRECTORIES = Object.values(ASSET_KINDS).map(({ directory }) => directory);

const ASSET_PATH_PATTERNS = Object.entries(ASSET_KINDS).map(
  ([kind, { directory }]) =>
    new RegExp(`^${directory}/${kind}_\\w*_[0-9a-f]{${HASH_LENGTH}}\\.\\w+$`),
);

/**
 * Android derives a resource name from the [a-z0-9_] characters of a path, so the hash keeps ids
 * apart that differ only in other characters or in letter case.
 */
export function createFileStem(id: string, inputHash = ''): string {
  const slug = id
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '_')
    .slice(0, MAX_SLUG_LENGTH);
  const hash = createHash('sha256').update(`${inputHash}${id}`).digest('hex').slice(0, HASH_LENGTH);
  return `${slug}_${hash}`;
}

/** `inputHash` gives an asset a new path whenever its input changes. */
export function getAssetPath(kind: AssetKind, id: string, inputHash: string): string {
  const { directory, extension } = ASSET_KINDS[kind];
  return `${directory}/${kind}_${createFileStem(id, inputHash)}.${extension}`;
}

export function isAssetPath(path: string): boolean {
  return ASSET_PATH_PATTERNS.some((pattern) => pattern.test(path));
}
