import { readFile } from 'node:fs/promises';

import { BufferAttribute, BufferGeometry, Color, Mesh, SRGBColorSpace, type Material } from 'three';
import { MTLLoader, type MaterialInfo } from 'three/examples/jsm/loaders/MTLLoader.js';
import { OBJLoader } from 'three/examples/jsm/loaders/OBJLoader.js';

import { resolveLink } from './linked-files';
import { assertTriangleCount } from './model-limits';
import {
  flipUvs,
  getDefaultMaterialLoader,
  type MaterialLoader,
  type SourceMaterial,
  type SourceMesh,
} from './source-mesh';

// Such as "-s 1 1 1" or "-clamp on", before the file name.
const MAP_OPTIONS_PATTERN = /^(-\w+(\s+(-?[\d.]+|on|off))+\s+)+/;

export async function readObj(path: string): Promise<SourceMesh[]> {
  const text = await readFile(path, 'utf8');
  assertTriangleCount(countTriangles(text));
  const libraryLinks = Array.from(text.matchAll(/^mtllib\s+(.*\S)/gm), ([, link]) => link);
  const loaders = new Map<string, MaterialLoader>();

  function getMaterialLoader(name: string, geometry: BufferGeometry): MaterialLoader {
    const loadDefault = getDefaultMaterialLoader(geometry);
    const loader =
      loaders.get(name) ??
      (async () => (await readMaterial(path, libraryLinks, name, geometry)) ?? loadDefault());
    loaders.set(name, loader);
    return name ? loader : loadDefault;
  }

  // OBJLoader would turn a whole object into lines or points if it had a single one.
  const faceText = text.replace(/^[lp][ \t].*/gm, '');
  const meshes = new OBJLoader().parse(faceText).children.filter((child) => child instanceof Mesh);
  return meshes.flatMap(({ geometry, material }: Mesh) => {
    flipUvs(geometry);
    const materials: Material[] = [material].flat();
    const wholeMesh = { start: 0, count: geometry.attributes.position.count, materialIndex: 0 };
    const groups = geometry.groups.length > 0 ? geometry.groups : [wholeMesh];
    return groups.map(({ start, count, materialIndex = 0 }) => ({
      geometry: sliceVertices(geometry, start, count),
      loadMaterial: getMaterialLoader(materials[materialIndex].name, geometry),
    }));
  });
}

function countTriangles(text: string): number {
  let triangleCount = 0;
  for (const [, corners] of text.matchAll(/^[ \t]*f[ \t]+(.*\S)/gm)) {
    triangleCount += corners.split(/\s+/).length - 2;
  }
  return triangleCount;
}

/** Leaves out the normals, because OBJLoader invents flat ones for a file that has none. */
function sliceVertices(geometry: BufferGeometry, start: number, count: number): BufferGeometry {
  const slice = new BufferGeometry();
  for (const [name, { array, itemSize }] of Object.entries(geometry.attributes)) {
    const values = array.subarray(start * itemSize, (start + count) * itemSize);
    slice.setAttribute(name, new BufferAttribute(values, itemSize));
  }
  return slice.deleteAttribute('normal');
}

/** Returns null where the material sets no colour. An image or vertex colours replace `Kd`. */
async function readMaterial(
  modelPath: string,
  libraryLinks: string[],
  name: string,
  geometry: BufferGeometry,
): Promise<SourceMaterial | null> {
  const libraries = await Promise.all(
    libraryLinks.map((link) => readFile(resolveLink(modelPath, link), 'utf8')),
  );
  const info: MaterialInfo | undefined = new MTLLoader().parse(libraries.join('\n'), '')
    .materialsInfo[name];
  if (info?.map_kd) {
    const link = info.map_kd.replace(MAP_OPTIONS_PATTERN, '');
    return { color: new Color(), image: await readFile(resolveLink(modelPath, link)) };
  }
  if (!info?.kd || geometry.hasAttribute('color')) {
    return null;
  }
  const [red, green, blue] = info.kd;
  return { color: new Color().setRGB(red, green, blue, SRGBColorSpace), image: null };
}
