import { Box3, BufferGeometry, Float32BufferAttribute, Vector3, type Vector2 } from 'three';

/** Both members are in centimetres; `texturePoint` lies in the plane of the tiled texture. */
export interface PatchVertex {
  position: Vector3;
  texturePoint: Vector2;
}

/** Rows of equal length. Seen from outside, columns run to the right and rows run upward. */
export type Patch = PatchVertex[][];

/** The side of the square that one repeat of a texture covers on a model at its default size. */
export const TILE_SIZE_CM = 20;
/** A prime, so that no round coordinate lies on the border between two weld keys. */
const WELD_STEPS_PER_CM = 9973;

/** Calls `getSample` with `stepCount + 1` evenly spaced fractions from 0 to 1. */
export function sampleRange<Sample>(
  stepCount: number,
  getSample: (fraction: number) => Sample,
): Sample[] {
  return Array.from({ length: stepCount + 1 }, (_, index) => getSample(index / stepCount));
}

function getWeldKey(vector: Vector2 | Vector3): string {
  return [...vector].map((component) => Math.round(component * WELD_STEPS_PER_CM)).join();
}

/** Omits the triangles that collapse where a row shrinks to a pole. */
function triangulatePatch(rows: Patch): PatchVertex[][] {
  return rows
    .slice(1)
    .flatMap((upper, rowIndex) => {
      const lower = rows[rowIndex];
      return upper.slice(1).flatMap((_, column) => [
        [lower[column], lower[column + 1], upper[column + 1]],
        [lower[column], upper[column + 1], upper[column]],
      ]);
    })
    .filter((corners) => new Set(corners.map(({ position }) => getWeldKey(position))).size === 3);
}

/** Sums area-weighted normals by position, so that shading is smooth across patch borders. */
function sumNormals(triangles: PatchVertex[][]): Record<string, Vector3> {
  const normals: Record<string, Vector3> = {};
  for (const corners of triangles) {
    const [a, b, c] = corners.map(({ position }) => position);
    const faceNormal = b.clone().sub(a).cross(c.clone().sub(a));
    for (const key of [a, b, c].map(getWeldKey)) {
      normals[key] = (normals[key] ?? new Vector3()).add(faceNormal);
    }
  }
  return normals;
}

/** Returns an indexed geometry in metres, centred, whose longest side is `sizeCm`. */
export function mergePatches(patches: Patch[], sizeCm: number): BufferGeometry {
  const triangles = patches.flatMap(triangulatePatch);
  const normalSums = sumNormals(triangles);
  const indexByKey: Record<string, number> = {};
  const positions: number[] = [];
  const normals: number[] = [];
  const uvs: number[] = [];
  const indices = triangles.flat().map(({ position, texturePoint }) => {
    const key = `${getWeldKey(position)}/${getWeldKey(texturePoint)}`;
    if (!(key in indexByKey)) {
      indexByKey[key] = positions.length / 3;
      positions.push(...position);
      normals.push(...normalSums[getWeldKey(position)].normalize());
      uvs.push(...texturePoint.clone().divideScalar(TILE_SIZE_CM).addScalar(0.5));
    }
    return indexByKey[key];
  });

  const geometry = new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('normal', new Float32BufferAttribute(normals, 3))
    .setAttribute('uv', new Float32BufferAttribute(uvs, 2))
    .setIndex(indices);
  const size = new Box3().setFromArray(positions).getSize(new Vector3());
  const scale = sizeCm / 100 / Math.max(...size);
  return geometry.center().scale(scale, scale, scale);
}
