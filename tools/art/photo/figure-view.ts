import type { PlinthVariant } from '@/domain/figure/plinth';

import type { PlacedPart } from './placed-part';

export interface FigureView {
  parts: PlacedPart[];
  widthPx: number;
  heightPx: number;
  plinth: PlinthVariant;
  /** Positive values move the camera to the viewer's right. */
  azimuthDegrees: number;
  elevationDegrees: number;
}

/** The functions that browser-entry.ts exposes to figure-renderer.ts. */
interface BrowserApi {
  /** `textureUrls` is keyed by the `texture` of each of `MATERIALS`. */
  loadMaterials(textureUrls: Record<string, string>): Promise<void>;
  /** Returns a PNG data URL. */
  drawFigure(view: FigureView): string;
}

declare global {
  interface Window {
    figureApi: BrowserApi;
  }
}
