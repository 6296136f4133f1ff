import { Color, Vector3 } from 'three';

import type { Finish } from '@/domain/content';

import { rasterizeImage } from '../texture/encode-texture';
import { getRamp } from '../texture/paint';

const MATCAP_SIZE_PX = 256;
/** A light of 1 shows the texture as it is, and MAX_LIGHT is a white highlight. */
const MAX_LIGHT = 2;

const KEY_LIGHT = new Vector3(-0.5, 0.62, 0.6).normalize();
const FILL_LIGHT = new Vector3(0.85, 0.05, 0.3).normalize();

function getReflection(normal: Vector3): Vector3 {
  return new Vector3(0, 0, -1).reflect(normal);
}

interface Softbox {
  azimuth: number;
  elevation: number;
  halfWidth: number;
  halfHeight: number;
}

const KEY_SOFTBOX: Softbox = { azimuth: -0.85, elevation: 0.55, halfWidth: 0.3, halfHeight: 0.34 };
// The strips reach below the horizon, so that upright cylinders seen from above reflect them too.
const KEY_STRIP: Softbox = { azimuth: -0.85, elevation: -0.05, halfWidth: 0.26, halfHeight: 0.8 };
const RIM_STRIP: Softbox = { azimuth: 2, elevation: 0.1, halfWidth: 0.22, halfHeight: 0.7 };

function getSoftboxCoverage(direction: Vector3, softbox: Softbox, blur: number): number {
  const horizontal = Math.abs(Math.atan2(direction.x, direction.z) - softbox.azimuth);
  const vertical = Math.abs(Math.asin(direction.y) - softbox.elevation);
  return (
    getRamp(horizontal - softbox.halfWidth, blur, -blur) *
    getRamp(vertical - softbox.halfHeight, 2 * blur, -2 * blur)
  );
}

function getMatteLight(normal: Vector3): number {
  const key = getRamp(normal.dot(KEY_LIGHT), -0.2, 1.15);
  const ceiling = Math.max(0, normal.y) ** 2;
  const fill = Math.max(0, normal.dot(FILL_LIGHT)) ** 2;
  const floorBounce = Math.max(0, -normal.y) ** 2;
  return 0.18 + 0.95 * key + 0.15 * ceiling + 0.12 * fill + 0.08 * floorBounce;
}

function getKeyCoverage(direction: Vector3, blur: number): number {
  const softbox = getSoftboxCoverage(direction, KEY_SOFTBOX, blur);
  return softbox + 0.62 * (1 - softbox) * getSoftboxCoverage(direction, KEY_STRIP, blur);
}

function getGlossyLight(normal: Vector3): number {
  const reflection = getReflection(normal);
  const rim = getSoftboxCoverage(reflection, RIM_STRIP, 0.2);
  const fresnel = (1 - normal.z) ** 3;
  return (
    1.04 * getMatteLight(normal) +
    0.82 * getKeyCoverage(reflection, 0.14) +
    0.5 * rim +
    0.25 * fresnel
  );
}

/** The sharp horizon between a bright ceiling and a dark floor distinguishes metal from gloss. */
function getMetalLight(normal: Vector3): number {
  const reflection = getReflection(normal);
  const ceiling = getRamp(reflection.y, -0.15, 0.2) * getRamp(reflection.z, -0.8, 0.5);
  const skylight = getRamp(reflection.y, 0.72, 0.92);
  const floor = getRamp(reflection.y, -0.8, -0.98);
  const front = getRamp(reflection.z, 0.45, 0.9);
  const rim = getSoftboxCoverage(reflection, RIM_STRIP, 0.3);
  const key = 0.5 * getKeyCoverage(reflection, 0.6) + 0.8 * getKeyCoverage(reflection, 0.22);
  return 0.13 + 0.36 * ceiling + 0.6 * skylight + 0.34 * floor + 0.42 * front + 0.95 * rim + key;
}

const LIGHT_FUNCTIONS: Record<Finish, (normal: Vector3) => number> = {
  matte: getMatteLight,
  glossy: getGlossyLight,
  metal: getMetalLight,
};

/** Shadows are warmer than lit areas, as in a room with a pale wooden floor. */
function encodeLight(light: number): Color {
  return new Color(light ** 0.96, light, light ** 1.05).multiplyScalar(1 / MAX_LIGHT);
}

export function encodeMatcap(finish: Finish): Promise<Buffer> {
  return rasterizeImage(MATCAP_SIZE_PX, (point) => {
    const { x, y } = point.clampLength(0, 0.999);
    return encodeLight(LIGHT_FUNCTIONS[finish](new Vector3(x, -y, Math.sqrt(1 - x * x - y * y))));
  })
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toBuffer();
}
