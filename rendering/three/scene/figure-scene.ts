import { Box3, Group, PerspectiveCamera, Scene, Vector3, type Mesh } from 'three';

import type { CameraPose } from '@/domain/camera-pose';
import type { Part } from '@/domain/creation';
import { getPartMatrix } from '@/domain/figure/part-matrix';
import type { ModelLibrary } from '@/services/model-library';

import { createContactShadow } from './contact-shadow';
import { createFrontMarker } from './front-marker';
import { estimatePartBounds, getModelSize } from '@/domain/figure/part-bounds';
import { createPartMarkLayer, type PartMarks } from './part-marks';
import { getPlinthRadius, type PlinthVariant } from '@/domain/figure/plinth';
import { createPlinth } from './plinth';
import { addPartMesh, createSceneResources } from './scene-resources';

const MIN_NEAR_M = 0.02;

export interface FigureScene {
  /** Holds one mesh for each part, named by the part's id. */
  scene: Scene;
  camera: PerspectiveCamera;
  /** Skips every part that is the same object at the same index as in the previous call. */
  setParts: (parts: readonly Part[]) => void;
  setMarks: (marks: PartMarks) => void;
  /** Shows an arrowhead on the plinth that points at a camera at `azimuthRad`. */
  setFrontAzimuth: (azimuthRad: number) => void;
  /** Call last: the clipping planes enclose the current parts and marks. */
  setCameraPose: (cameraPose: CameraPose, aspectRatio: number) => void;
}

/** The figure on its plinth. Canvases and thumbnails both draw this scene. */
export function createFigureScene(
  modelLibrary: ModelLibrary,
  plinthVariant: PlinthVariant,
): FigureScene {
  const resources = createSceneResources(modelLibrary);
  const shadow = createContactShadow();
  const markLayer = createPartMarkLayer(resources);
  const ground = new Group().add(createPlinth(plinthVariant), shadow.mesh);
  const unitGroundBounds = new Box3().setFromObject(ground);
  const scene = new Scene().add(ground, markLayer.group);
  // Every world matrix is set when its part changes, which saves a traversal in each frame.
  scene.matrixWorldAutoUpdate = false;
  const camera = new PerspectiveCamera();
  let frontMarker: Mesh | undefined;
  let ghostParts: readonly Part[] = [];

  // These four arrays share their indices.
  let drawnParts: readonly Part[] = [];
  const meshes: Mesh[] = [];
  const partBounds: Box3[] = [];
  const partRadii: number[] = [];

  function getPartRadius(part: Part): number {
    return (getModelSize(resources.getGeometry(part.objectId)).length() / 2) * part.scale;
  }

  function updatePart(part: Part, index: number): void {
    const mesh = (meshes[index] ??= addPartMesh(scene));
    mesh.name = part.id;
    mesh.geometry = resources.getGeometry(part.objectId);
    mesh.material = resources.getMaterial(part.objectId, part.surfaceId);
    mesh.matrixWorld = getPartMatrix(part);
    partBounds[index] = estimatePartBounds(part, mesh.geometry);
    partRadii[index] = getPartRadius(part);
    shadow.setPartBounds(index, partBounds[index]);
  }

  function setParts(parts: readonly Part[]): void {
    parts.forEach((part, index) => {
      if (part !== drawnParts[index]) {
        updatePart(part, index);
      }
    });
    meshes.splice(parts.length).forEach((mesh) => mesh.removeFromParent());
    partBounds.length = parts.length;
    drawnParts = parts;

    shadow.setPartCount(parts.length);
    ground.scale.setScalar(getPlinthRadius(partBounds, plinthVariant));
    ground.updateMatrixWorld();
  }

  function setMarks(marks: PartMarks): void {
    ghostParts = marks.ghostParts;
    markLayer.setMarks(marks);
  }

  function setFrontAzimuth(azimuthRad: number): void {
    if (!frontMarker) {
      frontMarker = createFrontMarker();
      ground.add(frontMarker);
    }
    frontMarker.rotation.y = azimuthRad;
    frontMarker.updateMatrixWorld();
  }

  function setCameraPose(cameraPose: CameraPose, aspectRatio: number): void {
    camera.position.fromArray(cameraPose.position);
    camera.up.fromArray(cameraPose.up);
    camera.lookAt(new Vector3(...cameraPose.forward).add(camera.position));
    camera.updateMatrixWorld();

    // Android's depth buffer has 16 bits, so the clipping planes enclose the scene tightly.
    const { min, max } = unitGroundBounds
      .clone()
      .applyMatrix4(ground.matrixWorld.clone().premultiply(camera.matrixWorldInverse));
    let [near, far] = [-max.z, -min.z];
    const center = new Vector3();
    const includePart = ({ position }: Part, radius: number): void => {
      const depth = -center.fromArray(position).applyMatrix4(camera.matrixWorldInverse).z;
      near = Math.min(near, depth - radius);
      far = Math.max(far, depth + radius);
    };
    drawnParts.forEach((part, index) => includePart(part, partRadii[index]));
    ghostParts.forEach((part) => includePart(part, getPartRadius(part)));

    camera.near = Math.max(near, MIN_NEAR_M);
    camera.far = Math.max(far, camera.near) + MIN_NEAR_M;
    camera.fov = cameraPose.verticalFovDegrees;
    camera.aspect = aspectRatio;
    camera.updateProjectionMatrix();
  }

  return { scene, camera, setParts, setMarks, setFrontAzimuth, setCameraPose };
}
