import { Raycaster, Vector3, type Matrix4 } from 'three';

import { createPartMesh, getShapeVertices, type PlacedPart } from '../photo/placed-part';
import type { Composition, PartDefinition } from './composition';
import {
  createVector,
  getCenteredMatrix,
  getCopyTransforms,
  getSpanningMatrix,
} from './part-transform';

const VIEWER_Z_CM = 1000;

/** The point on `parts` that a viewer on the +Z side sees at (x, y). */
function getFrontSurfacePoint(parts: PlacedPart[], x: number, y: number): Vector3 {
  const raycaster = new Raycaster(new Vector3(x, y, VIEWER_Z_CM), new Vector3(0, 0, -1));
  const hit = raycaster.intersectObjects(parts.map((part) => createPartMesh(part))).at(0);
  if (!hit) {
    throw new Error(`on: [${x}, ${y}] lies outside all ${parts.length} earlier parts`);
  }
  return hit.point;
}

function getPartMatrix(part: PartDefinition, earlierParts: PlacedPart[]): Matrix4 {
  const shapeVertices = getShapeVertices(part.shape);
  if ('from' in part) {
    return getSpanningMatrix(part, shapeVertices);
  }
  const center =
    'on' in part ? getFrontSurfacePoint(earlierParts, ...part.on) : createVector(part.at);
  return getCenteredMatrix(part, center, shapeVertices);
}

export function assembleFigure(composition: Composition): PlacedPart[] {
  const placedParts: PlacedPart[] = [];
  for (const part of composition.parts) {
    const partMatrix = getPartMatrix(part, placedParts);
    for (const copyTransform of getCopyTransforms(part)) {
      placedParts.push({
        objectId: part.shape,
        materialId: part.material ?? composition.material ?? part.shape,
        matrix: copyTransform.multiply(partMatrix).toArray(),
      });
    }
  }
  return placedParts;
}
