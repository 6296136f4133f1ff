import { MeshoptSimplifier } from 'meshoptimizer';
import type { BufferGeometry } from 'three';

/** The typical deviation from the drawn surface at scale 1. A joint overlaps by more than this. */
export const MAX_COLLISION_ERROR_M = 0.0006;

/**
 * Returns the vertex indices of a coarse mesh over the vertices of `geometry`. The Workshop indexes
 * and queries it in place of the drawn mesh, whose triangles are `vertexIndices`.
 */
export async function createCollisionIndices(
  geometry: BufferGeometry,
  vertexIndices: Iterable<number>,
): Promise<number[]> {
  await MeshoptSimplifier.ready;
  const positions = Float32Array.from(geometry.attributes.position.array);
  // Vertices that a texture seam splits would otherwise be kept.
  const weldedIndices = MeshoptSimplifier.generatePositionRemap(positions, 3);
  const [indices] = MeshoptSimplifier.simplify(
    Uint32Array.from(vertexIndices, (index) => weldedIndices[index]),
    positions,
    3,
    0,
    MAX_COLLISION_ERROR_M,
    ['ErrorAbsolute'],
  );
  return [...indices];
}
