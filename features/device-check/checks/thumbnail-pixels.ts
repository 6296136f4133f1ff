const BYTES_PER_PIXEL = 4;
const MIN_OPAQUE_ALPHA = 128;
/** A prime, so that the samples do not line up in columns. */
const SAMPLE_STRIDE = 31;
const MIN_COVERAGE = 0.02;
/** The background is transparent, so more than this is a filled box. */
const MAX_COVERAGE = 0.95;
const MIN_COLOR_COUNT = 16;

interface ThumbnailInspection {
  /** The opaque share of the upper half. */
  coverage: number;
  showsFigure: boolean;
}

/**
 * `pixels` are RGBA, top row first. Only the upper half counts, because a plinth without a figure
 * would fill the lower one.
 */
export function inspectThumbnail(pixels: Uint8Array): ThumbnailInspection {
  const colors = new Set<number>();
  let sampleCount = 0;
  let opaqueCount = 0;

  for (let offset = 0; offset < pixels.length / 2; offset += SAMPLE_STRIDE * BYTES_PER_PIXEL) {
    sampleCount += 1;
    if (pixels[offset + 3] >= MIN_OPAQUE_ALPHA) {
      opaqueCount += 1;
      colors.add((pixels[offset] << 16) | (pixels[offset + 1] << 8) | pixels[offset + 2]);
    }
  }

  const coverage = opaqueCount / sampleCount;
  return {
    coverage,
    showsFigure:
      coverage >= MIN_COVERAGE && coverage <= MAX_COVERAGE && colors.size >= MIN_COLOR_COUNT,
  };
}
