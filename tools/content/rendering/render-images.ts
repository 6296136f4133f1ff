import { join } from 'node:path';

import sharp, { type Sharp } from 'sharp';
import { Color, MathUtils, SphereGeometry, Vector3, type BufferGeometry } from 'three';

import type { Finish } from '@/domain/content';
import { getObjectImageRotation, OBJECT_IMAGE_FILL_RATIO } from '@/domain/object-image';

import { measureGeometry } from '../models/orient-model';
import { createOcclusionEstimator } from './ambient-occlusion';
import { createImageSampler } from './image-sampler';
import { rasterizeGeometry, type GeometryBuffer } from './rasterize';

const OBJECT_IMAGE_SIDE_PX = 384;
const SWATCH_SIDE_PX = 192;
const SWATCH_FILL_RATIO = 0.99;
const SUPERSAMPLING_FACTOR = 2;
const CREASE_TRANSPARENCY = 0.55;
const CREASE_SAMPLE_DISTANCE_RATIO = 0.008;
const CREASE_CONCAVITY_RANGE = { min: 0.1, max: 0.16 };
// Just under 0.5, so that a normal at the outline samples inside the matcap's disc.
const MATCAP_RADIUS = 0.495;

export interface Material {
  texture: Buffer;
  finish: Finish;
}

export function getMatcapPath(finish: Finish): string {
  return join(__dirname, `../../../assets/matcaps/matcap_${finish}.png`);
}

export function renderObjectImage(
  geometry: BufferGeometry,
  material: Material,
  sidePx = OBJECT_IMAGE_SIDE_PX,
): Promise<Buffer> {
  return renderShadedImage(rasterizeObject(geometry, sidePx), material);
}

/** Creases are lighter, because a plate, a shell and a sphere have nearly the same outline. */
export function renderSilhouette(geometry: BufferGeometry): Promise<Buffer> {
  const buffer = rasterizeObject(geometry, OBJECT_IMAGE_SIDE_PX);
  const pixels = new Uint8ClampedArray(buffer.depths.length * 4);
  buffer.depths.forEach((depth, pixel) => {
    if (depth > -Infinity) {
      pixels[pixel * 4 + 3] = 255 * (1 - CREASE_TRANSPARENCY * measureCrease(buffer, pixel));
    }
  });
  return downsamplePixels(pixels, buffer.sidePx).webp({ lossless: true }).toBuffer();
}

/** Returns 1 where the normals around `pixel` point at each other, and 0 on a smooth surface. */
function measureCrease({ sidePx, depths, normals }: GeometryBuffer, pixel: number): number {
  const distancePx = Math.round(sidePx * CREASE_SAMPLE_DISTANCE_RATIO);
  const neighbors = [-1, 1, -sidePx, sidePx].map((stride) => pixel + stride * distancePx);
  if (!neighbors.every((neighbor) => Number.isFinite(depths[neighbor]))) {
    return 0;
  }
  const [left, right, above, below] = neighbors;
  const concavity =
    normals[left * 3] - normals[right * 3] + normals[below * 3 + 1] - normals[above * 3 + 1];
  const { min, max } = CREASE_CONCAVITY_RANGE;
  return MathUtils.clamp(MathUtils.inverseLerp(min, max, concavity), 0, 1);
}

export function renderSwatch(material: Material): Promise<Buffer> {
  const hemisphere = new SphereGeometry(SWATCH_FILL_RATIO / 2, 48, 48, 0, Math.PI);
  // A stereographic projection has no poles at which the texture would pinch.
  const { normal, uv } = hemisphere.attributes;
  for (let index = 0; index < uv.count; index++) {
    const scale = 0.5 / (1 + normal.getZ(index));
    uv.setXY(index, 0.5 + normal.getX(index) * scale, 0.5 - normal.getY(index) * scale);
  }
  return renderShadedImage(
    rasterizeGeometry(hemisphere, SWATCH_SIDE_PX * SUPERSAMPLING_FACTOR),
    material,
  );
}

function rasterizeObject(geometry: BufferGeometry, sidePx: number): GeometryBuffer {
  const rotation = getObjectImageRotation(measureGeometry(geometry));
  const posedGeometry = geometry.clone().applyQuaternion(rotation).center();
  const size = measureGeometry(posedGeometry);
  const scale = OBJECT_IMAGE_FILL_RATIO / Math.max(size.x, size.y);
  return rasterizeGeometry(posedGeometry.scale(scale, scale, scale), sidePx * SUPERSAMPLING_FACTOR);
}

function downsamplePixels(pixels: Uint8ClampedArray, sidePx: number): Sharp {
  return sharp(pixels, { raw: { width: sidePx, height: sidePx, channels: 4 } }).resize(
    sidePx / SUPERSAMPLING_FACTOR,
  );
}

/** The formula of the stage's SurfaceMaterial, for one linear colour channel. */
function shadeChannel(texture: number, matcap: number): number {
  const light = 2 * matcap;
  const highlight = Math.max(light - 1, 0);
  return texture * light + highlight * highlight;
}

async function renderShadedImage(buffer: GeometryBuffer, material: Material): Promise<Buffer> {
  const { sidePx, depths, normals, uvs } = buffer;
  const sampleTexture = await createImageSampler(material.texture);
  const sampleMatcap = await createImageSampler(getMatcapPath(material.finish));
  const estimateOcclusion = createOcclusionEstimator(buffer);
  const pixels = new Uint8ClampedArray(depths.length * 4);
  const normal = new Vector3();
  const color = new Color();
  const matcap = new Color();

  for (let pixel = 0; pixel < depths.length; pixel++) {
    if (depths[pixel] === -Infinity) {
      continue;
    }
    normal.fromArray(normals, pixel * 3).normalize();
    sampleTexture(uvs[pixel * 2], uvs[pixel * 2 + 1], color);
    sampleMatcap(0.5 + normal.x * MATCAP_RADIUS, 0.5 - normal.y * MATCAP_RADIUS, matcap);
    color
      .setRGB(
        shadeChannel(color.r, matcap.r),
        shadeChannel(color.g, matcap.g),
        shadeChannel(color.b, matcap.b),
      )
      .multiplyScalar(1 - estimateOcclusion(pixel, normal))
      .convertLinearToSRGB();
    pixels[pixel * 4] = color.r * 255;
    pixels[pixel * 4 + 1] = color.g * 255;
    pixels[pixel * 4 + 2] = color.b * 255;
    pixels[pixel * 4 + 3] = 255;
  }
  return downsamplePixels(pixels, sidePx).webp({ quality: 86, smartSubsample: true }).toBuffer();
}
