import type { WallColors } from '@/tools/art/photo/wall';
import type { Composition } from '@/tools/art/sculptures/composition';

export interface Room {
  wall: WallColors;
  /** Keyed by the `id` in content/source/sculptures.csv, which is also the photo's base name. */
  compositions: Record<string, Composition>;
}
