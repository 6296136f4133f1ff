import { InvalidFileError } from '../problem';

/** Keeps a figure of 40 parts within 200,000 triangles. */
export const MAX_BUILT_TRIANGLE_COUNT = 5000;

// These two bound the memory that reading a file needs.
const MAX_SOURCE_TRIANGLE_COUNT = 2_100_000;
export const MAX_MODEL_FILE_MB = 300;

export const EXPORT_REMEDY =
  'Open it in the program that made it, or in Blender, and export it as "glTF Binary (.glb)".';

export const REDUCE_REMEDY =
  'Export it with fewer triangles, or reduce it with "Decimate" in Blender. 200,000 are plenty.';

/** Each reader calls this with a count from the file's header or text, before it decodes a mesh. */
export function assertTriangleCount(triangleCount: number): void {
  if (triangleCount > MAX_SOURCE_TRIANGLE_COUNT) {
    const [count, limit] = [triangleCount, MAX_SOURCE_TRIANGLE_COUNT].map((value) =>
      value.toLocaleString('en'),
    );
    throw new InvalidFileError(`has ${count} triangles. The limit is ${limit}.`, REDUCE_REMEDY);
  }
  if (!(triangleCount > 0)) {
    throw new InvalidFileError(
      'contains no shape made of triangles.',
      `If it is a point cloud, let the scanner's program build a mesh from it. Otherwise: ${EXPORT_REMEDY}`,
    );
  }
}
