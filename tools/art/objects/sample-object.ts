import type { Patch } from '../mesh/patch';
import type { TexturePainter } from '../texture/paint';

export interface SampleObject {
  /** The longest side of the bounding box. */
  sizeCm: number;
  /** Y is up and the most recognisable side faces +Z. */
  createPatches(): Patch[];
  paintTexture: TexturePainter;
}
