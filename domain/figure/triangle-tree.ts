import { Ray, Vector3, type Triangle } from 'three';

// A bounding volume hierarchy for an interpreter such as Hermes, where calls cost more than
// arithmetic. Its box tests are therefore written out, which makes an edit about twice as fast
// there as three-mesh-bvh on the same triangles.

interface Bounds {
  minX: number;
  minY: number;
  minZ: number;
  maxX: number;
  maxY: number;
  maxZ: number;
}

/** A leaf holds one triangle, and any other node two children. */
export type TriangleTree = Bounds &
  (
    | { triangle: Triangle; left: null; right: null }
    | { triangle: null; left: TriangleTree; right: TriangleTree }
  );

export interface TrianglePoint {
  triangle: Triangle;
  point: Vector3;
  distance: number;
}

/** Seams lie in a model's planes of symmetry, and a ray exactly in one passes between triangles. */
const RAY_OFFSET = new Vector3(1e-9, 1.7e-9, 2.3e-9);

const { min, max } = Math;

export function createTriangleTree(triangles: readonly Triangle[]): TriangleTree {
  return mergeLeaves(triangles.map(createLeaf));
}

function createLeaf(triangle: Triangle): TriangleTree {
  const { a, b, c } = triangle;
  return {
    minX: min(a.x, b.x, c.x),
    minY: min(a.y, b.y, c.y),
    minZ: min(a.z, b.z, c.z),
    maxX: max(a.x, b.x, c.x),
    maxY: max(a.y, b.y, c.y),
    maxZ: max(a.z, b.z, c.z),
    triangle,
    left: null,
    right: null,
  };
}

function mergeLeaves(leaves: TriangleTree[]): TriangleTree {
  if (leaves.length === 1) {
    return leaves[0];
  }
  const [left, right] = splitLeaves(leaves).map(mergeLeaves);
  return {
    minX: min(left.minX, right.minX),
    minY: min(left.minY, right.minY),
    minZ: min(left.minZ, right.minZ),
    maxX: max(left.maxX, right.maxX),
    maxY: max(left.maxY, right.maxY),
    maxZ: max(left.maxZ, right.maxZ),
    triangle: null,
    left,
    right,
  };
}

/** Splits at the middle of the axis along which the leaves spread most. */
function splitLeaves(leaves: TriangleTree[]): TriangleTree[][] {
  const { centers, low, high } = [
    leaves.map((leaf) => leaf.minX + leaf.maxX),
    leaves.map((leaf) => leaf.minY + leaf.maxY),
    leaves.map((leaf) => leaf.minZ + leaf.maxZ),
  ]
    .map((values) => ({ centers: values, low: min(...values), high: max(...values) }))
    .reduce((a, b) => (a.high - a.low >= b.high - b.low ? a : b));
  const middle = (low + high) / 2;
  const lower = leaves.filter((_, index) => centers[index] < middle);
  // Nothing lies below the middle when all centres coincide.
  return lower.length === 0
    ? [leaves.slice(0, 1), leaves.slice(1)]
    : [lower, leaves.filter((_, index) => centers[index] >= middle)];
}

/** Returns the triangles in an order in which neighbours are near each other. */
export function listTriangles(node: TriangleTree, triangles: Triangle[] = []): Triangle[] {
  if (node.triangle) {
    triangles.push(node.triangle);
    return triangles;
  }
  return listTriangles(node.right, listTriangles(node.left, triangles));
}

/**
 * Returns the triangle with the lowest cost below `maxCost`, or null. `getBound` returns a cost
 * that no triangle inside its bounds is below.
 */
function findCheapestTriangle(
  root: TriangleTree,
  maxCost: number,
  getBound: (bounds: Bounds) => number,
  getCost: (triangle: Triangle) => number,
): Triangle | null {
  let bestTriangle: Triangle | null = null;
  let bestCost = maxCost;

  function visitNode(node: TriangleTree): void {
    if (node.triangle) {
      const cost = getCost(node.triangle);
      if (cost < bestCost) {
        bestTriangle = node.triangle;
        bestCost = cost;
      }
      return;
    }
    const leftBound = getBound(node.left);
    const rightBound = getBound(node.right);
    if (leftBound <= rightBound) {
      if (leftBound < bestCost) visitNode(node.left);
      if (rightBound < bestCost) visitNode(node.right);
    } else {
      if (rightBound < bestCost) visitNode(node.right);
      if (leftBound < bestCost) visitNode(node.left);
    }
  }

  if (getBound(root) < bestCost) {
    visitNode(root);
  }
  return bestTriangle;
}

/** Returns where `ray` first meets either side of a triangle, within `maxDistance`. */
export function findRayHit(
  tree: TriangleTree,
  { origin, direction }: Ray,
  maxDistance: number,
): TrianglePoint | null {
  const ray = new Ray(origin.clone().add(RAY_OFFSET), direction);
  const { x, y, z } = ray.origin;
  // A zero component would give 0 × Infinity for a ray that lies in the plane of a box's face.
  const inverseX = 1 / (ray.direction.x || Number.EPSILON);
  const inverseY = 1 / (ray.direction.y || Number.EPSILON);
  const inverseZ = 1 / (ray.direction.z || Number.EPSILON);
  const point = new Vector3();

  function getEntryDistance(bounds: Bounds): number {
    const entryX = ((inverseX > 0 ? bounds.minX : bounds.maxX) - x) * inverseX;
    const exitX = ((inverseX > 0 ? bounds.maxX : bounds.minX) - x) * inverseX;
    const entryY = ((inverseY > 0 ? bounds.minY : bounds.maxY) - y) * inverseY;
    const exitY = ((inverseY > 0 ? bounds.maxY : bounds.minY) - y) * inverseY;
    if (entryX > exitY || entryY > exitX) {
      return Infinity;
    }
    const entry = max(
      entryX,
      entryY,
      ((inverseZ > 0 ? bounds.minZ : bounds.maxZ) - z) * inverseZ,
      0,
    );
    const exit = min(exitX, exitY, ((inverseZ > 0 ? bounds.maxZ : bounds.minZ) - z) * inverseZ);
    return entry <= exit ? entry : Infinity;
  }
  const getHitDistance = ({ a, b, c }: Triangle): number =>
    ray.intersectTriangle(a, b, c, false, point)?.distanceTo(ray.origin) ?? Infinity;

  const triangle = findCheapestTriangle(tree, maxDistance, getEntryDistance, getHitDistance);
  return triangle && { triangle, distance: getHitDistance(triangle), point };
}

/**
 * The result is at most `errorFactor` times as far as the closest point. A factor above 1 saves
 * most where many triangles are about equally far, as from the middle of a ring.
 */
export function findClosestPoint(
  tree: TriangleTree,
  target: Vector3,
  errorFactor = 1,
): TrianglePoint {
  const { x, y, z } = target;
  const boundFactor = errorFactor ** 2;
  const point = new Vector3();

  function getBoundsDistanceSquared({ minX, minY, minZ, maxX, maxY, maxZ }: Bounds): number {
    const deltaX = x < minX ? minX - x : x > maxX ? x - maxX : 0;
    const deltaY = y < minY ? minY - y : y > maxY ? y - maxY : 0;
    const deltaZ = z < minZ ? minZ - z : z > maxZ ? z - maxZ : 0;
    return boundFactor * (deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ);
  }
  const getDistanceSquared = (triangle: Triangle): number =>
    triangle.closestPointToPoint(target, point).distanceToSquared(target);

  const triangle = findCheapestTriangle(
    tree,
    Infinity,
    getBoundsDistanceSquared,
    getDistanceSquared,
  )!;
  return { triangle, distance: Math.sqrt(getDistanceSquared(triangle)), point };
}

/** Returns the vertex that lies furthest along `direction`, or null if none is beyond `minCoordinate`. */
export function findExtremeVertex(
  tree: TriangleTree,
  direction: Vector3,
  minCoordinate: number,
): Vector3 | null {
  const { x, y, z } = direction;
  const triangle = findCheapestTriangle(
    tree,
    -minCoordinate,
    (bounds) =>
      -(
        x * (x > 0 ? bounds.maxX : bounds.minX) +
        y * (y > 0 ? bounds.maxY : bounds.minY) +
        z * (z > 0 ? bounds.maxZ : bounds.minZ)
      ),
    ({ a, b, c }) =>
      -max(a.x * x + a.y * y + a.z * z, b.x * x + b.y * y + b.z * z, c.x * x + c.y * y + c.z * z),
  );
  return (
    triangle &&
    [triangle.a, triangle.b, triangle.c].reduce((a, b) =>
      a.dot(direction) >= b.dot(direction) ? a : b,
    )
  );
}
