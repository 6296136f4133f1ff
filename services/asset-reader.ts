import type { AssetId } from '@/domain/content';

/** An image in the form that the host's `gl.texSubImage2D` accepts. */
export interface TextureImage {
  width: number | null;
  height: number | null;
}

/** Reads bundled assets. */
export interface AssetReader {
  readBytes(assetId: AssetId): Promise<ArrayBuffer>;
  readImage(assetId: AssetId): Promise<TextureImage>;
}
