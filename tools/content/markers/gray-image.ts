import sharp from 'sharp';

export interface ImageSize {
  widthPx: number;
  heightPx: number;
}

/** One byte of luminance for each pixel, row by row. */
export interface GrayImage extends ImageSize {
  pixels: Uint8Array;
}

/** The luminance of the plaque around a printed marker. */
export const PAPER_LUMINANCE = 245;

export async function decodeGrayImage(image: Buffer, longSidePx: number): Promise<GrayImage> {
  const { data, info } = await sharp(image)
    .resize(longSidePx, longSidePx, { fit: 'inside' })
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, widthPx: info.width, heightPx: info.height };
}
