import sharp from 'sharp';

export interface WallColors {
  /** Where the spotlight meets the wall. */
  center: string;
  edge: string;
}

const SHADOW_OPACITY = 0.26;
// Fractions of the image width. The offset points away from the key light.
const SHADOW_BLUR_RATIO = 0.022;
const SHADOW_LEFT_RATIO = 0.055;
const SHADOW_TOP_RATIO = 0.05;

function createWallSvg(width: number, height: number, { center, edge }: WallColors): Buffer {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <radialGradient id="light" cx="0.45" cy="0.38" r="0.78">
      <stop offset="0.1" stop-color="${center}"/><stop offset="1" stop-color="${edge}"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="url(#light)"/>
  </svg>`);
}

async function createShadow(figurePng: Buffer, width: number, height: number): Promise<Buffer> {
  const left = Math.round(width * SHADOW_LEFT_RATIO);
  const top = Math.round(width * SHADOW_TOP_RATIO);
  return sharp(figurePng)
    .extract({ left: 0, top: 0, width: width - left, height: height - top })
    .extend({ left, top, background: 'transparent' })
    .blur(width * SHADOW_BLUR_RATIO)
    .linear([0, 0, 0, SHADOW_OPACITY], [0, 0, 0, 0])
    .png({ compressionLevel: 0 })
    .toBuffer();
}

/** Puts a spotlit wall and a soft shadow behind the transparent `figurePng`; returns a JPEG. */
export async function addWall(figurePng: Buffer, colors: WallColors): Promise<Buffer> {
  const { width, height } = await sharp(figurePng).metadata();
  return sharp(createWallSvg(width, height, colors))
    .composite([{ input: await createShadow(figurePng, width, height) }, { input: figurePng }])
    .jpeg({ quality: 90, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
