import { SphereGeometry, Triangle, Vector3 } from 'three';

import { createCollisionIndices, MAX_COLLISION_ERROR_M } from './collision-mesh';

const RADIUS_M = 0.05;
const sphere = new SphereGeometry(RADIUS_M, 64, 32);
const vertexIndices = [...sphere.index!.array];

test('has far fewer triangles than the drawn mesh', async () => {
  const indices = await createCollisionIndices(sphere, vertexIndices);

  expect(indices.length).toBeLessThan(vertexIndices.length / 4);
});

test('stays close to the drawn surface', async () => {
  const indices = await createCollisionIndices(sphere, vertexIndices);

  const depths = Array.from({ length: indices.length / 3 }, (_, index) => {
    const [a, b, c] = indices.slice(3 * index);
    const triangle = new Triangle().setFromAttributeAndIndices(sphere.attributes.position, a, b, c);
    return RADIUS_M - triangle.getMidpoint(new Vector3()).length();
  });
  expect(Math.max(...depths)).toBeLessThan(2 * MAX_COLLISION_ERROR_M);
});
