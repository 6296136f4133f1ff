import { readFile } from 'node:fs/promises';
import { crc32, deflateSync } from 'node:zlib';

import decodeHeic from 'heic-decode';
import sharp, { type Sharp } from 'sharp';

// sharp's binaries read the header of a HEIC file but lack its codec. libheif decodes the pixels
// and leaves them in the file's colour space.

// A colour box that names the Display P3 primaries (number 12 in ITU-T H.273), without a profile.
const DISPLAY_P3_BOX = Buffer.from('colrnclx\x00\x0c', 'latin1');
// The signature and the IHDR chunk.
const PNG_HEADER_BYTE_COUNT = 33;

interface HeicImage {
  image: Sharp;
  /** The ICC profile of the pixels, unless they are sRGB. */
  profile: Buffer | undefined;
}

export async function openHeic(path: string, embeddedProfile?: Buffer): Promise<HeicImage> {
  const buffer = await readFile(path);
  const { data, width, height } = await decodeHeic({ buffer });
  return {
    image: sharp(data, { raw: { width, height, channels: 4 } }),
    profile:
      embeddedProfile ?? (buffer.includes(DISPLAY_P3_BOX) ? await getP3Profile() : undefined),
  };
}

async function getP3Profile(): Promise<Buffer | undefined> {
  const create = { width: 1, height: 1, channels: 3, background: 'black' } as const;
  const png = await sharp({ create }).withIccProfile('p3').png().toBuffer();
  return (await sharp(png).metadata()).icc;
}

/** sharp converts only from a profile that its input embeds, so this embeds `profile` in a PNG. */
export async function convertFromProfile(image: Sharp, profile: Buffer): Promise<Sharp> {
  const png = await image.png({ compressionLevel: 0 }).toBuffer();
  const typeAndData = Buffer.concat([Buffer.from('iCCPicc\0\0'), deflateSync(profile)]);
  const chunk = Buffer.alloc(typeAndData.length + 8);
  chunk.writeUInt32BE(typeAndData.length - 4);
  typeAndData.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(typeAndData), chunk.length - 4);
  return sharp(
    Buffer.concat([
      png.subarray(0, PNG_HEADER_BYTE_COUNT),
      chunk,
      png.subarray(PNG_HEADER_BYTE_COUNT),
    ]),
  );
}
