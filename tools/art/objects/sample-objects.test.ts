import { WebIO } from '@gltf-transform/core';
import { validateBytes } from 'gltf-validator';
import { Box3, Triangle, Vector3, type BufferGeometry } from 'three';

import { encodeModel } from '@/tools/content/models/encode-model';

import { TILE_SIZE_CM } from '../mesh/patch';
import { getObjectGeometry, SAMPLE_OBJECTS } from './sample-objects';

function readTriangles(geometry: BufferGeometry, attributeName: 'position' | 'uv'): Triangle[] {
  const attribute = geometry.toNonIndexed().getAttribute(attributeName);
  const readCorner = (index: number) =>
    new Vector3(
      attribute.getX(index),
      attribute.getY(index),
      attribute.itemSize === 3 ? attribute.getZ(index) : 0,
    );
  return Array.from(
    { length: attribute.count / 3 },
    (_, index) =>
      new Triangle(readCorner(3 * index), readCorner(3 * index + 1), readCorner(3 * index + 2)),
  );
}

function getEdges({ a, b, c }: Triangle): Vector3[][] {
  return [
    [a, b],
    [b, c],
    [c, a],
  ];
}

function getEdgeKey(start: Vector3, end: Vector3): string {
  return [...start, ...end].map((component) => Math.round(component * 1e6)).join();
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

describe.each(Object.entries(SAMPLE_OBJECTS))('%s', (_id, object) => {
  const geometry = getObjectGeometry(object);
  const bounds = new Box3().setFromArray(geometry.getAttribute('position').array);
  const triangles = readTriangles(geometry, 'position');
  const uvTriangles = readTriangles(geometry, 'uv');

  /** `edgeScales` holds the texture length of each edge divided by its length on the model. */
  function getAreaFraction(isIncluded: (edgeScales: number[]) => boolean): number {
    const includedTriangles = triangles.filter((triangle, index) => {
      const [lengths, uvLengths] = [triangle, uvTriangles[index]].map((corners) =>
        getEdges(corners).map(([start, end]) => start.distanceTo(end)),
      );
      return isIncluded(
        lengths.map((length, edge) => (uvLengths[edge] * TILE_SIZE_CM) / (100 * length)),
      );
    });
    const [includedArea, totalArea] = [includedTriangles, triangles].map((group) =>
      sumValues(group.map((triangle) => triangle.getArea())),
    );
    return includedArea / totalArea;
  }

  test('has at most 3,000 triangles', () => {
    expect(triangles.length).toBeLessThanOrEqual(3000);
  });

  test('is centred on its bounding box', () => {
    expect(bounds.getCenter(new Vector3()).length()).toBeCloseTo(0, 6);
  });

  test('measures sizeCm on its longest side', () => {
    expect(Math.max(...bounds.getSize(new Vector3()))).toBeCloseTo(object.sizeCm / 100, 6);
  });

  test('is closed: every edge is also traversed in the opposite direction', () => {
    const edges = triangles.flatMap(getEdges);
    const edgeKeys = new Set(edges.map(([start, end]) => getEdgeKey(start, end)));

    expect(edges.filter(([start, end]) => !edgeKeys.has(getEdgeKey(end, start)))).toEqual([]);
  });

  test('is manifold: no edge is traversed twice in one direction', () => {
    const edgeKeys = triangles.flatMap(getEdges).map(([start, end]) => getEdgeKey(start, end));

    expect(new Set(edgeKeys).size).toBe(edgeKeys.length);
  });

  test('faces outward', () => {
    const signedVolume = sumValues(triangles.map(({ a, b, c }) => a.dot(b.clone().cross(c)) / 6));

    expect(signedVolume).toBeGreaterThan(0);
  });

  test('stretches the texture by less than 2:1 on 90% of its area', () => {
    expect(
      getAreaFraction((scales) => Math.max(...scales) < 2 * Math.min(...scales)),
    ).toBeGreaterThan(0.9);
  });

  test('keeps within a factor of 2 of the shared texel density on 85% of its area', () => {
    expect(
      getAreaFraction((scales) => Math.abs(Math.log2(sumValues(scales) / 3)) < 1),
    ).toBeGreaterThan(0.85);
  });

  test('encodes to a GLB without validator errors or warnings', async () => {
    const { issues } = await validateBytes(await encodeModel(geometry));

    expect(issues).toMatchObject({ numErrors: 0, numWarnings: 0 });
  });
});

test('encodes a GLB with one material and without textures or extensions, as Viro requires', async () => {
  const glb = await encodeModel(getObjectGeometry(SAMPLE_OBJECTS.ring));

  const { materials, textures, extensionsUsed } = (await new WebIO().binaryToJSON(glb)).json;

  expect([materials?.length, textures, extensionsUsed]).toEqual([1, undefined, undefined]);
});
