import type { Feature2D, KeyPointVector, Mat } from '@techstark/opencv-js';

import { PAPER_LUMINANCE, type GrayImage } from './gray-image';
import type { Point } from './homography';
import { runOpenCv, type OpenCv } from './opencv';

export interface Features {
  points: Point[];
  /** `DESCRIPTOR_WORD_COUNT` words for each point. */
  descriptors: Int32Array;
}

export interface FeatureMatch {
  firstPoint: Point;
  secondPoint: Point;
}

export const DESCRIPTOR_BIT_COUNT = 256;
export const DESCRIPTOR_WORD_COUNT = DESCRIPTOR_BIT_COUNT / 32;
export const MAX_FEATURE_COUNT = 500;
export const MAX_REPROJECTION_ERROR_PX = 4;

// Lowe's ratio test: the nearest descriptor must be clearly nearer than the second nearest.
const MAX_DISTANCE_RATIO = 0.8;
const NEIGHBOR_COUNT = 2;
const MIN_HOMOGRAPHY_MATCH_COUNT = 4;

// Detectors skip the border of an image, which is where a generated marker has its pattern.
const PADDING_PX = 64;
// The outline of the image is the same for all markers, so it must yield no feature.
const OUTLINE_INSET_PX = 3;

function getDescriptor(descriptors: Int32Array, index: number): Int32Array {
  return descriptors.subarray(index * DESCRIPTOR_WORD_COUNT, (index + 1) * DESCRIPTOR_WORD_COUNT);
}

function selectStrongestFeatures(keypoints: KeyPointVector, descriptors: Int32Array): Features {
  const strongest = Array.from({ length: keypoints.size() }, (_, index) => ({
    ...keypoints.get(index),
    descriptor: getDescriptor(descriptors, index),
  }))
    .sort((a, b) => b.response - a.response)
    .slice(0, MAX_FEATURE_COUNT);
  return {
    points: strongest.map(({ pt }) => [
      Math.round(pt.x - PADDING_PX),
      Math.round(pt.y - PADDING_PX),
    ]),
    descriptors: Int32Array.from(strongest.flatMap(({ descriptor }) => [...descriptor])),
  };
}

export async function detectFeatures(
  image: GrayImage,
  createDetector: (cv: OpenCv) => Feature2D,
): Promise<Features> {
  const { widthPx, heightPx } = image;
  if (Math.min(widthPx, heightPx) <= 2 * OUTLINE_INSET_PX) {
    return { points: [], descriptors: new Int32Array() };
  }
  return runOpenCv((cv, track) => {
    const paddedSize = new cv.Size(widthPx + 2 * PADDING_PX, heightPx + 2 * PADDING_PX);
    const getImageRegion = (matrix: Mat, insetPx: number): Mat => {
      const offset = PADDING_PX + insetPx;
      const region = new cv.Rect(offset, offset, widthPx - 2 * insetPx, heightPx - 2 * insetPx);
      return track(matrix.roi(region));
    };

    const paddedImage = track(new cv.Mat(paddedSize, cv.CV_8UC1));
    paddedImage.setTo(new cv.Scalar(PAPER_LUMINANCE));
    const pixels = track(cv.matFromArray(heightPx, widthPx, cv.CV_8UC1, image.pixels));
    pixels.copyTo(getImageRegion(paddedImage, 0));
    const mask = track(cv.Mat.zeros(paddedSize, cv.CV_8UC1));
    getImageRegion(mask, OUTLINE_INSET_PX).setTo(new cv.Scalar(255));

    const keypoints = track(new cv.KeyPointVector());
    const descriptors = track(new cv.Mat());
    track(createDetector(cv)).detectAndCompute(paddedImage, mask, keypoints, descriptors);
    return selectStrongestFeatures(keypoints, new Int32Array(descriptors.data.slice().buffer));
  });
}

/** Pairs each feature of `first` with the most similar one of `second`, where that is unambiguous. */
export async function matchFeatures(first: Features, second: Features): Promise<FeatureMatch[]> {
  if (first.points.length === 0 || second.points.length < NEIGHBOR_COUNT) {
    return [];
  }
  return runOpenCv((cv, track) => {
    const createMatrix = ({ points, descriptors }: Features): Mat => {
      const bytes = new Uint8Array(descriptors.buffer);
      return track(cv.matFromArray(points.length, DESCRIPTOR_BIT_COUNT / 8, cv.CV_8UC1, bytes));
    };
    const neighborLists = track(new cv.DMatchVectorVector());
    const matcher = track(new cv.BFMatcher(cv.NORM_HAMMING, false));
    matcher.knnMatch(createMatrix(first), createMatrix(second), neighborLists, NEIGHBOR_COUNT);

    return first.points.flatMap((firstPoint, index) => {
      const neighbors = track(neighborLists.get(index));
      const [nearest, secondNearest] = [neighbors.get(0), neighbors.get(1)];
      return nearest.distance < MAX_DISTANCE_RATIO * secondNearest.distance
        ? [{ firstPoint, secondPoint: second.points[nearest.trainIdx] }]
        : [];
    });
  });
}

/** Returns the largest subset of `matches` that one perspective transform explains. */
export async function findHomographyInliers(matches: FeatureMatch[]): Promise<FeatureMatch[]> {
  if (matches.length < MIN_HOMOGRAPHY_MATCH_COUNT) {
    return [];
  }
  return runOpenCv((cv, track) => {
    const createMatrix = (points: Point[]): Mat =>
      track(cv.matFromArray(points.length, 1, cv.CV_32FC2, points.flat()));
    const inlierMask = track(new cv.Mat());
    track(
      cv.findHomography(
        createMatrix(matches.map((match) => match.firstPoint)),
        createMatrix(matches.map((match) => match.secondPoint)),
        cv.RHO,
        MAX_REPROJECTION_ERROR_PX,
        inlierMask,
      ),
    );
    return matches.filter((_, index) => inlierMask.data[index] === 1);
  });
}

/** Counts the grid cells that hold a point, so that a cluster of points counts once. */
export function countOccupiedCells(
  points: Point[],
  cellWidthPx: number,
  cellHeightPx = cellWidthPx,
): number {
  const cellKeys = points.map(
    ([x, y]) => `${Math.floor(x / cellWidthPx)},${Math.floor(y / cellHeightPx)}`,
  );
  return new Set(cellKeys).size;
}

/** Takes the lower count of the two images: a degenerate homography maps many cells to one. */
export function countMatchedCells(matches: FeatureMatch[], cellSidePx: number): number {
  const firstPoints = matches.map((match) => match.firstPoint);
  const secondPoints = matches.map((match) => match.secondPoint);
  return Math.min(
    countOccupiedCells(firstPoints, cellSidePx),
    countOccupiedCells(secondPoints, cellSidePx),
  );
}
