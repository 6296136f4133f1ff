import { FloatType } from 'three';
import { HDRLoader } from 'three/addons/loaders/HDRLoader.js';

import { encodeEnvironment } from './environment';

function decodeEnvironment() {
  return new HDRLoader().setDataType(FloatType).parse(Uint8Array.from(encodeEnvironment()).buffer);
}

test('decodes as an equirectangular Radiance image', () => {
  expect(decodeEnvironment()).toMatchObject({ width: 128, height: 64 });
});

test('stores lamps with a radiance above 4', () => {
  expect(Math.max(...decodeEnvironment().data)).toBeGreaterThan(4);
});
