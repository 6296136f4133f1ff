import { readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { compileFunction } from 'node:vm';

import sharp from 'sharp';

const RGBA32_FORMAT = 13;

interface Ktx2File {
  isValid(): boolean;
  getWidth(): number;
  getHeight(): number;
  startTranscoding(): boolean;
  transcodeImage(
    target: Uint8Array,
    level: number,
    layer: number,
    face: number,
    format: number,
    flags: number,
    firstChannel: number,
    secondChannel: number,
  ): boolean;
  close(): void;
  delete(): void;
}

interface BasisTranscoder {
  initializeBasis(): void;
  KTX2File: new (bytes: Uint8Array) => Ktx2File;
}

/** three ships the Basis Universal transcoder as a classic script, which Node cannot import. */
async function loadTranscoder(): Promise<BasisTranscoder> {
  const path = require.resolve('three/examples/jsm/libs/basis/basis_transcoder.js');
  const script = `${await readFile(path, 'utf8')}; return BASIS();`;
  const runScript = compileFunction(script, ['require', '__dirname']);
  const transcoder: BasisTranscoder = await runScript(require, dirname(path));
  transcoder.initializeBasis();
  return transcoder;
}

/** Returns the largest level of a KTX2 texture as a PNG. */
export async function decodeKtx2(bytes: Uint8Array): Promise<Buffer> {
  const file = new (await loadTranscoder()).KTX2File(bytes);
  try {
    if (!file.isValid() || !file.startTranscoding()) {
      throw new Error('the KTX2 texture is not valid Basis Universal data');
    }
    const raw = { width: file.getWidth(), height: file.getHeight(), channels: 4 } as const;
    const pixels = new Uint8Array(raw.width * raw.height * raw.channels);
    if (!file.transcodeImage(pixels, 0, 0, 0, RGBA32_FORMAT, 0, -1, -1)) {
      throw new Error('the KTX2 texture cannot be transcoded to RGBA');
    }
    return await sharp(pixels, { raw }).png({ compressionLevel: 1 }).toBuffer();
  } finally {
    file.close();
    file.delete();
  }
}
