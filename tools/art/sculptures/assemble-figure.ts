import { Mesh, Raycaster, Vector3, type BufferGeometry, type Matrix4 } from 'three';

import type { PlacedPart } from '../photo/figure-view';
import { getVertices, type GeometryLookup } from '../photo/mesh-geometry';
import type { Composition, PartDefinition } from './composition';
import {
  createVector,
  getCenteredMatrix,
  getCopyTransforms,
  getSpanningMatrix,
} from './part-transform';

const VIEWER_Z_CM = 1000;

/** The point on `meshes` that a viewer on the +Z side sees at (x, y). */
function getFrontSurfacePoint(meshes: Mesh[], x: number, y: number): Vector3 {
  const raycaster = new Raycaster(new Vector3(x, y, VIEWER_Z_CM), new Vector3(0, 0, -1));
  const hit = raycaster.intersectObjects(meshes).at(0);
  if (!hit) {
    throw new Error(`on: [${x}, ${y}] lies outside all ${meshes.length} earlier parts`);
  }
  return hit.point;
}

function getPartMatrix(part: PartDefinition, geometry: BufferGeometry, meshes: Mesh[]): Matrix4 {
  const shapeVertices = getVertices(geometry);
  if ('from' in part) {
    return getSpanningMatrix(part, shapeVertices);
  }
  const center = 'on' in part ? getFrontSurfacePoint(meshes, ...part.on) : createVector(part.at);
  return getCenteredMatrix(part, center, shapeVertices);
}

export function assembleFigure(
  composition: Composition,
  getGeometry: GeometryLookup,
): PlacedPart[] {
  const placedParts: PlacedPart[] = [];
  const meshes: Mesh[] = [];
  for (const part of composition.parts) {
    const geometry = getGeometry(part.shape);
    const partMatrix = getPartMatrix(part, geometry, meshes);
    for (const copyTransform of getCopyTransforms(part)) {
      const mesh = new Mesh(geometry);
      mesh.matrixWorld.multiplyMatrices(copyTransform, partMatrix);
      meshes.push(mesh);
      placedParts.push({
        objectId: part.shape,
        materialId: part.material ?? composition.material ?? part.shape,
        matrix: mesh.matrixWorld.toArray(),
      });
    }
  }
  return placedParts;
}
