import { Color, Vector3 } from 'three';

import type { Finish } from '@/domain/content';

import { getPulse, getRamp, rasterizeImage } from '../texture/paint';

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

// Both reach below the horizon, so that upright cylinders seen from above reflect them too.
const KEY_SOFTBOX: Softbox = { azimuth: -0.85, elevation: 0.42, halfWidth: 0.24, halfHeight: 0.55 };
const RIM_SOFTBOX: Softbox = { azimuth: 1.7, elevation: 0.1, halfWidth: 0.22, halfHeight: 0.7 };

function getSoftboxCoverage(direction: Vector3, softbox: Softbox, blur: number): number {
  const horizontal = Math.abs(Math.atan2(direction.x, direction.z) - softbox.azimuth);
  const vertical = Math.abs(Math.asin(direction.y) - softbox.elevation);
  return (
    getRamp(horizontal - softbox.halfWidth, blur, -blur) *
    getRamp(vertical - softbox.halfHeight, 2 * blur, -2 * blur)
  );
}

function getMatteLight(normal: Vector3): number {
  const key = getRamp(normal.dot(KEY_LIGHT), -0.35, 1.15);
  const ceiling = Math.max(0, normal.y) ** 2;
  const fill = Math.max(0, normal.dot(FILL_LIGHT)) ** 2;
  const floorBounce = Math.max(0, -normal.y) ** 2;
  return 0.2 + 0.86 * key + 0.15 * ceiling + 0.12 * fill + 0.08 * floorBounce;
}

function getGlossyLight(normal: Vector3): number {
  const reflection = getReflection(normal);
  const glow = getSoftboxCoverage(reflection, KEY_SOFTBOX, 0.5);
  const rim = getSoftboxCoverage(reflection, RIM_SOFTBOX, 0.2);
  const key = getSoftboxCoverage(reflection, KEY_SOFTBOX, 0.14);
  const fresnel = (1 - normal.z) ** 3;
  return 0.95 * getMatteLight(normal) + 0.15 * glow + 0.5 * rim + 0.7 * key + 0.3 * fresnel;
}

function getMetalLight(normal: Vector3): number {
  const reflection = getReflection(normal);
  const ceiling = getRamp(reflection.y, -0.2, 0.9);
  const floor = getPulse(reflection.y, -0.9, 0.5);
  const front = getRamp(reflection.z, 0.3, 1);
  const glow = getSoftboxCoverage(reflection, KEY_SOFTBOX, 0.7);
  const key = getSoftboxCoverage(reflection, KEY_SOFTBOX, 0.25);
  const rim = getSoftboxCoverage(reflection, RIM_SOFTBOX, 0.35);
  return 0.1 + 0.5 * ceiling + 0.26 * floor + 0.3 * front + 0.8 * glow + 0.6 * key + 0.8 * rim;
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
