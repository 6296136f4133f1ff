import type { RandomSource } from '@/tools/seeded-random';

import { PAPER_LUMINANCE, type GrayImage, type ImageSize } from './gray-image';
import { transformPoint, type Homography, type Point } from './homography';
import { runOpenCv } from './opencv';

export interface CameraView {
  frameSize: ImageSize;
  /** Frame pixels per marker pixel at the marker's centre, before tilt. */
  scale: number;
  tiltDegrees: number;
  /** The direction, in the marker's plane, that tilts away from the camera. */
  tiltDirectionDegrees: number;
  rollDegrees: number;
  blurSigmaPx: number;
  /** Multiplies luminance: 1 is a well-lit room. */
  exposure: number;
  /** The standard deviation of sensor noise, in 8-bit levels. */
  noiseSigma: number;
  /** A lamp's reflection, centred on a marker pixel, with a Gaussian falloff in frame pixels. */
  glare?: { center: Point; sigmaPx: number };
}

export interface CameraFrame extends GrayImage {
  markerToFrame: Homography;
}

const CAMERA_DISTANCE_IN_MARKER_SIDES = 3;

function getCosineAndSine(degrees: number): [number, number] {
  const radians = (degrees * Math.PI) / 180;
  return [Math.cos(radians), Math.sin(radians)];
}

/** Projects a marker pixel through a pinhole camera that is aimed at the marker's centre. */
function projectPoint(point: Point, marker: ImageSize, view: CameraView): Point {
  const [directionX, directionY] = getCosineAndSine(view.tiltDirectionDegrees);
  const [tiltCosine, tiltSine] = getCosineAndSine(view.tiltDegrees);
  const [rollCosine, rollSine] = getCosineAndSine(view.rollDegrees);
  const distance = CAMERA_DISTANCE_IN_MARKER_SIDES * Math.max(marker.widthPx, marker.heightPx);

  const centeredX = point[0] - marker.widthPx / 2;
  const centeredY = point[1] - marker.heightPx / 2;
  const axisOffset = centeredX * directionX + centeredY * directionY;
  const scale = (view.scale * distance) / (distance + axisOffset * tiltSine);
  const x = scale * (centeredX + axisOffset * (tiltCosine - 1) * directionX);
  const y = scale * (centeredY + axisOffset * (tiltCosine - 1) * directionY);
  return [
    view.frameSize.widthPx / 2 + x * rollCosine - y * rollSine,
    view.frameSize.heightPx / 2 + x * rollSine + y * rollCosine,
  ];
}

function warpAndBlurMarker(marker: GrayImage, view: CameraView): Promise<CameraFrame> {
  const corners: Point[] = [
    [0, 0],
    [marker.widthPx, 0],
    [marker.widthPx, marker.heightPx],
    [0, marker.heightPx],
  ];
  const projectedCorners = corners.map((corner) => projectPoint(corner, marker, view));
  return runOpenCv((cv, track) => {
    const transform = track(
      cv.getPerspectiveTransform(
        track(cv.matFromArray(4, 1, cv.CV_32FC2, corners.flat())),
        track(cv.matFromArray(4, 1, cv.CV_32FC2, projectedCorners.flat())),
      ),
    );
    const frame = track(new cv.Mat());
    cv.warpPerspective(
      track(cv.matFromArray(marker.heightPx, marker.widthPx, cv.CV_8UC1, marker.pixels)),
      frame,
      transform,
      new cv.Size(view.frameSize.widthPx, view.frameSize.heightPx),
      cv.INTER_LINEAR,
      cv.BORDER_CONSTANT,
      new cv.Scalar(PAPER_LUMINANCE),
    );
    cv.GaussianBlur(frame, frame, new cv.Size(0, 0), view.blurSigmaPx);
    return { ...view.frameSize, pixels: frame.data.slice(), markerToFrame: [...transform.data64F] };
  });
}

/** Simulates a photograph of the printed `marker`. `random` supplies the sensor noise. */
export async function renderCameraFrame(
  marker: GrayImage,
  view: CameraView,
  random: RandomSource,
): Promise<CameraFrame> {
  const frame = await warpAndBlurMarker(marker, view);
  const luminances = Float32Array.from(frame.pixels).map((value) => value * view.exposure);

  if (view.glare) {
    const [glareX, glareY] = transformPoint(frame.markerToFrame, view.glare.center);
    for (let index = 0; index < luminances.length; index += 1) {
      const x = (index % frame.widthPx) - glareX;
      const y = Math.floor(index / frame.widthPx) - glareY;
      luminances[index] += 255 * Math.exp(-(x * x + y * y) / (2 * view.glare.sigmaPx ** 2));
    }
  }

  const maxNoise = view.noiseSigma * Math.sqrt(3);
  const noisyLuminances = luminances.map((value) => value + random(-maxNoise, maxNoise));
  return { ...frame, pixels: new Uint8Array(new Uint8ClampedArray(noisyLuminances)) };
}
