import { Box3, Group, Mesh, PerspectiveCamera, Scene, Vector3 } from 'three';

import type { CameraPose } from '@/domain/camera-pose';
import type { Part } from '@/domain/creation';
import { getPartMatrix } from '@/domain/figure/part-matrix';
import type { ModelLibrary } from '@/services/model-library';

import { createContactShadow } from './contact-shadow';
import { estimatePartBounds } from './part-bounds';
import { createPlinth, getPlinthRadius, type PlinthVariant } from './plinth';
import { createSceneResources } from './scene-resources';

const MIN_NEAR_M = 0.02;

export interface FigureScene {
  /** Holds one mesh for each part, named by the part's id. */
  scene: Scene;
  camera: PerspectiveCamera;
  /** Keeps the mesh of every part that is the same object as in the previous call. */
  setParts: (parts: readonly Part[]) => void;
  /** Call after `setParts`: the clipping planes enclose the current parts. */
  setCameraPose: (cameraPose: CameraPose, aspectRatio: number) => void;
}

interface DrawnPart {
  mesh: Mesh;
  bounds: Box3;
}

/** The figure on its plinth. Canvases and thumbnails both draw this scene. */
export function createFigureScene(
  modelLibrary: ModelLibrary,
  plinthVariant: PlinthVariant,
): FigureScene {
  const { getGeometry, getMaterial } = createSceneResources(modelLibrary);
  const shadow = createContactShadow();
  const ground = new Group().add(createPlinth(plinthVariant), shadow.mesh);
  const scene = new Scene().add(ground);
  const camera = new PerspectiveCamera();
  const drawnParts = new Map<Part, DrawnPart>();
  const sceneBounds = new Box3();

  function addPart(part: Part): void {
    const mesh = new Mesh(getGeometry(part.objectId), getMaterial(part.objectId, part.surfaceId));
    mesh.name = part.id;
    mesh.matrix = getPartMatrix(part);
    mesh.matrixAutoUpdate = false;
    mesh.matrixWorldNeedsUpdate = true;
    scene.add(mesh);
    drawnParts.set(part, { mesh, bounds: estimatePartBounds(part, mesh.geometry) });
  }

  function setParts(parts: readonly Part[]): void {
    drawnParts.forEach(({ mesh }, part) => {
      if (!parts.includes(part)) {
        scene.remove(mesh);
        drawnParts.delete(part);
      }
    });
    parts.filter((part) => !drawnParts.has(part)).forEach(addPart);

    const partBounds = [...drawnParts.values()].map(({ bounds }) => bounds);
    shadow.setPartBounds(partBounds);
    ground.scale.setScalar(getPlinthRadius(partBounds, plinthVariant));
    sceneBounds.setFromObject(scene);
  }

  function setCameraPose(cameraPose: CameraPose, aspectRatio: number): void {
    camera.position.fromArray(cameraPose.position);
    camera.up.fromArray(cameraPose.up);
    camera.lookAt(new Vector3(...cameraPose.forward).add(camera.position));
    camera.updateMatrixWorld();

    // Android's depth buffer has 16 bits, so the clipping planes enclose the scene tightly.
    const viewBounds = sceneBounds.clone().applyMatrix4(camera.matrixWorldInverse);
    camera.near = Math.max(-viewBounds.max.z, MIN_NEAR_M);
    camera.far = Math.max(-viewBounds.min.z, camera.near) + MIN_NEAR_M;
    camera.fov = cameraPose.verticalFovDegrees;
    camera.aspect = aspectRatio;
    camera.updateProjectionMatrix();
  }

  return { scene, camera, setParts, setCameraPose };
}
