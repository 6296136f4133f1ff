import { Box3, Group, Mesh, OrthographicCamera, Scene, Vector3 } from 'three';

import { getObjectImageRotation, OBJECT_IMAGE_FILL_RATIO } from '@/domain/object-image';
import type { Size } from '@/domain/size';
import type { ModelLibrary } from '@/services/model-library';

import { getModelSize } from '@/domain/figure/part-bounds';
import { getCollectPose, getTurnAngle } from './preview-motion';
import { createSceneResources } from './scene-resources';

// three's matcap lookup uses the direction to the camera's position, also when it is orthographic.
// From this far away, every preview is lit alike.
const CAMERA_DISTANCE = 20_000;
const DEPTH_RANGE = 300;
/** The vertical axis of an upright object in the image pose. */
const TURN_AXIS = new Vector3(0, 1, 0).applyQuaternion(
  getObjectImageRotation(new Vector3(1, 1, 1)),
);

/** A square in canvas points, measured from the top left corner. */
export interface ObjectPreview {
  objectId: string;
  centerX: number;
  centerY: number;
  size: number;
}

export interface ObjectGridScene {
  /** Holds one group for each preview, named by its `objectId`. One unit is one point. */
  scene: Scene;
  /** fiber sets the frustum to the size of the canvas. */
  camera: OrthographicCamera;
  setPreviews: (previews: readonly ObjectPreview[], canvasSize: Size) => void;
  advanceTime: (deltaS: number) => void;
}

interface DrawnPreview {
  /** Holds the preview's position and size. */
  square: Group;
  /** Holds the preview's motion. */
  pivot: Group;
  addedAtS: number;
  /** True when the object was collected while the scene was on screen. */
  isNew: boolean;
}

export function createObjectGridScene(modelLibrary: ModelLibrary): ObjectGridScene {
  const { getGeometry, getMaterial } = createSceneResources(modelLibrary);
  const scene = new Scene();
  const camera = new OrthographicCamera();
  camera.position.z = CAMERA_DISTANCE;
  camera.near = CAMERA_DISTANCE - DEPTH_RANGE;
  camera.far = CAMERA_DISTANCE + DEPTH_RANGE;
  let drawnPreviews: Map<string, DrawnPreview> | null = null;
  let elapsedS = 0;

  function createDrawnPreview(objectId: string, isNew: boolean): DrawnPreview {
    const mesh = new Mesh(getGeometry(objectId), getMaterial(objectId, null));
    applyImagePose(mesh);
    const pivot = new Group().add(mesh);
    const square = new Group().add(pivot);
    square.name = objectId;
    return { square, pivot, addedAtS: elapsedS, isNew };
  }

  return {
    scene,
    camera,
    setPreviews(previews, { width, height }) {
      const previousPreviews = drawnPreviews;
      drawnPreviews = new Map();
      scene.clear();
      for (const { objectId, centerX, centerY, size } of previews) {
        const drawnPreview =
          previousPreviews?.get(objectId) ??
          createDrawnPreview(objectId, previousPreviews !== null);
        drawnPreview.square.position.set(centerX - width / 2, height / 2 - centerY, 0);
        drawnPreview.square.scale.setScalar(size);
        drawnPreviews.set(objectId, drawnPreview);
        scene.add(drawnPreview.square);
      }
    },
    advanceTime(deltaS) {
      elapsedS += deltaS;
      drawnPreviews?.forEach(({ square, pivot, addedAtS, isNew }) => {
        const ageS = elapsedS - addedAtS;
        const collectPose = getCollectPose(isNew ? ageS : 0);
        const angle = getTurnAngle(ageS, square.position.x - square.position.y) + collectPose.angle;
        pivot.quaternion.setFromAxisAngle(TURN_AXIS, angle);
        pivot.scale.setScalar(collectPose.scale);
      });
    },
  };
}

/** Poses `mesh` in a unit square as in its object's image, which it replaces without a jump. */
function applyImagePose(mesh: Mesh): void {
  mesh.quaternion.copy(getObjectImageRotation(getModelSize(mesh.geometry)));
  const bounds = new Box3().setFromObject(mesh, true);
  const { x: width, y: height } = bounds.getSize(new Vector3());
  const scale = OBJECT_IMAGE_FILL_RATIO / Math.max(width, height);
  mesh.scale.setScalar(scale);
  bounds.getCenter(mesh.position).multiplyScalar(-scale);
}
