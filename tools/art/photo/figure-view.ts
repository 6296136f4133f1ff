import type { PlinthVariant } from '@/rendering/three/scene/plinth';

/** A figure part in centimetres. Y is up, +Z faces the viewer and the plinth's top is y = 0. */
export interface PlacedPart {
  objectId: string;
  /** A key of `MATERIALS`. */
  materialId: string;
  /** Column-major transform of the object's mesh in content/source/models. */
  matrix: number[];
}

export interface FigureView {
  parts: PlacedPart[];
  widthPx: number;
  heightPx: number;
  plinth: PlinthVariant;
  /** Positive values move the camera to the viewer's right. */
  azimuthDegrees: number;
  elevationDegrees: number;
}

export interface MeshData {
  positions: number[];
  normals: number[];
  uvs: number[];
  indices: number[];
}

/** The functions that browser-entry.ts exposes to figure-renderer.ts. */
interface BrowserApi {
  loadAssets(meshes: Record<string, MeshData>, textureUrls: Record<string, string>): Promise<void>;
  /** Returns a PNG data URL. */
  drawFigure(view: FigureView): string;
}

declare global {
  interface Window {
    figureApi: BrowserApi;
  }
}
