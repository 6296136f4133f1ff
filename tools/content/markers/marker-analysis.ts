import sharp from 'sharp';

import { createSeededRandom } from '@/tools/seeded-random';

import { renderCameraFrame, type CameraView } from './camera-frame';
import {
  countOccupiedCells,
  detectFeatures,
  matchFeatures,
  MAX_FEATURE_COUNT,
  MAX_REPROJECTION_ERROR_PX,
  type Features,
} from './features';
import { decodeGrayImage, type GrayImage, type ImageSize } from './gray-image';
import { transformPoint, type Point } from './homography';

/** Plain JSON that depends only on the image's bytes, so it can be cached by their hash. */
export interface MarkerAnalysis extends ImageSize {
  /** An integer from 0 to 100. */
  score: number;
  /** The size of the scaled copy that was analysed: the coordinate system of all points. */
  analysisSize: ImageSize;
  featurePoints: Point[];
  featureDescriptors: number[];
  /** The feature points that were matched correctly in a simulated camera frame. */
  stablePoints: Point[];
}

export const MIN_MARKER_SCORE = 75;
export const ANALYSIS_CELL_SIDE_PX = 16;

const ANALYSIS_LONG_SIDE_PX = 320;
const REGION_GRID_SIZE = 6;
const FULL_SCORE_CELL_COUNT = 75;
const FULL_SCORE_REGION_COUNT = 30;

const SCORE_VIEWS: CameraView[] = [
  { scale: 0.85, tiltDegrees: 30, tiltDirectionDegrees: 10, rollDegrees: 12, exposure: 0.9 },
  { scale: 0.75, tiltDegrees: 35, tiltDirectionDegrees: 100, rollDegrees: -20, exposure: 0.6 },
].map((view) => ({
  ...view,
  frameSize: { widthPx: 400, heightPx: 400 },
  blurSigmaPx: 1,
  noiseSigma: 4,
}));

function detectOrbFeatures(image: GrayImage): Promise<Features> {
  return detectFeatures(image, (cv) => new cv.ORB(MAX_FEATURE_COUNT));
}

async function findStablePoints(marker: GrayImage, features: Features): Promise<Point[]> {
  const random = createSeededRandom('marker score');
  const stablePoints = new Set<Point>();
  for (const view of SCORE_VIEWS) {
    const frame = await renderCameraFrame(marker, view, random);
    const matches = await matchFeatures(features, await detectOrbFeatures(frame));
    for (const { firstPoint, secondPoint } of matches) {
      const [expectedX, expectedY] = transformPoint(frame.markerToFrame, firstPoint);
      const errorPx = Math.hypot(secondPoint[0] - expectedX, secondPoint[1] - expectedY);
      if (errorPx <= MAX_REPROJECTION_ERROR_PX) {
        stablePoints.add(firstPoint);
      }
    }
  }
  return [...stablePoints];
}

/** The geometric mean of how many stable points there are and how evenly they are spread. */
function calculateScore(stablePoints: Point[], { widthPx, heightPx }: ImageSize): number {
  const cellCount = countOccupiedCells(stablePoints, ANALYSIS_CELL_SIDE_PX);
  const regionCount = countOccupiedCells(
    stablePoints,
    widthPx / REGION_GRID_SIZE,
    heightPx / REGION_GRID_SIZE,
  );
  const density = Math.min(1, cellCount / FULL_SCORE_CELL_COUNT);
  const coverage = Math.min(1, regionCount / FULL_SCORE_REGION_COUNT);
  return Math.round(100 * Math.sqrt(density * coverage));
}

/** Estimates how reliably a camera recognises `bundledImage`, a result of `encodeBundledMarker`. */
export async function analyzeMarker(bundledImage: Buffer): Promise<MarkerAnalysis> {
  const { width, height } = await sharp(bundledImage).metadata();
  const marker = await decodeGrayImage(bundledImage, ANALYSIS_LONG_SIDE_PX);
  const features = await detectOrbFeatures(marker);
  const stablePoints = await findStablePoints(marker, features);
  return {
    score: calculateScore(stablePoints, marker),
    widthPx: width,
    heightPx: height,
    analysisSize: { widthPx: marker.widthPx, heightPx: marker.heightPx },
    featurePoints: features.points,
    featureDescriptors: [...features.descriptors],
    stablePoints,
  };
}
