import type { WallColors } from '../../photo/wall';
import type { Composition } from '../composition';

export interface Room {
  wall: WallColors;
  /** Keyed by the `id` in content/source/sculptures.csv, which is also the photo's base name. */
  compositions: Record<string, Composition>;
}
