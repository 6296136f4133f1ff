// Runs in Chromium: figure-renderer.ts bundles this file and calls `window.figureApi`.
import {
  MathUtils,
  MeshStandardMaterial,
  NeutralToneMapping,
  PMREMGenerator,
  RepeatWrapping,
  Scene,
  Sphere,
  SRGBColorSpace,
  TextureLoader,
  Vector2,
  WebGLRenderer,
} from 'three';
import { RoomEnvironment } from 'three/addons/environments/RoomEnvironment.js';

import type { FigureView } from './figure-view';
import { createFramingCamera } from './framing';
import { createGalleryLights } from './gallery-lights';
import { createGround } from './ground';
import { MATERIALS } from './materials';
import { createPartMesh, getPartVertices } from './placed-part';

const TALL_PLINTH_FILL_RATIO = new Vector2(0.86, 0.8);
const CUTOUT_FILL_RATIO = new Vector2(0.96, 0.96);

const renderer = new WebGLRenderer({ alpha: true, antialias: true });
renderer.toneMapping = NeutralToneMapping;
renderer.shadowMap.enabled = true;

const environment = new PMREMGenerator(renderer).fromScene(new RoomEnvironment(), 0.03, 0.1, 100, {
  size: 64,
}).texture;
const plinthMaterial = new MeshStandardMaterial({
  color: '#e8e7e4',
  envMap: environment,
  envMapIntensity: 0.26,
});
const materials = new Map<string, MeshStandardMaterial>();

async function loadMaterials(textureUrls: Record<string, string>): Promise<void> {
  for (const [materialId, { texture, ...settings }] of Object.entries(MATERIALS)) {
    const map = await new TextureLoader().loadAsync(textureUrls[texture]);
    map.colorSpace = SRGBColorSpace;
    map.wrapS = map.wrapT = RepeatWrapping;
    // glTF texture coordinates start at the top left.
    map.flipY = false;
    // A metal has no diffuse term, so the environment map has to supply most of its light.
    const envMapIntensity = MathUtils.lerp(0.32, 0.72, settings.metalness);
    materials.set(
      materialId,
      new MeshStandardMaterial({ ...settings, map, envMap: environment, envMapIntensity }),
    );
  }
}

function drawFigure(view: FigureView): string {
  const partMeshes = view.parts.map((part) => createPartMesh(part, materials.get(part.materialId)));
  const partVertices = view.parts.map(getPartVertices);
  const ground = createGround(view.plinth, partVertices, plinthMaterial);
  ground.group.visible = view.plinth !== 'none';
  const framedPoints = partVertices
    .flat()
    .concat(view.plinth === 'low' ? ground.plinthVertices : []);
  const fillRatio = view.plinth === 'tall' ? TALL_PLINTH_FILL_RATIO : CUTOUT_FILL_RATIO;
  const lights = createGalleryLights(new Sphere().setFromPoints(framedPoints), view.azimuthDegrees);
  const scene = new Scene().add(...partMeshes, ...lights, ground.group);

  renderer.setSize(view.widthPx, view.heightPx, false);
  renderer.render(scene, createFramingCamera(framedPoints, view, fillRatio));
  const dataUrl = renderer.domElement.toDataURL('image/png');
  lights.forEach((light) => light.dispose());
  return dataUrl;
}

window.figureApi = { loadMaterials, drawFigure };
