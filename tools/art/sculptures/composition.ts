import type { ShapeId } from '../objects/sample-objects';
import type { MaterialId } from '../photo/materials';

/** Centimetres: x to the right, y up from the plinth, z (default 0) towards the viewer. */
export type Point = [x: number, y: number, z?: number];

/** Angles are in degrees and apply in the order pitch, yaw, roll. */
interface PartOptions {
  shape: ShapeId;
  /** Defaults to the composition's material. */
  material?: MaterialId;
  /** 90 turns the shape's top towards the viewer; -90 turns its front upwards. */
  pitch?: number;
  /** 90 turns the shape's front to the right. */
  yaw?: number;
  /** Anticlockwise, as the viewer sees it. */
  roll?: number;
  /** Repeats the part, each time rolled further around the point (x, y). */
  fan?: [count: number, stepDegrees: number, x: number, y: number];
  /** Repeats the part this many times, evenly around the figure's vertical axis. */
  circle?: number;
  /** Repeats the part, each time moved further by (x, y, z). */
  row?: [count: number, ...step: Point];
  /** Adds a reflected copy: `x` for left and right, `z` for front and back, `xz` for both. */
  mirror?: 'x' | 'z' | 'xz';
}

/** The longest side, or the three sides before rotation. */
export type Size = number | [width: number, height: number, depth: number];

/** Centred on `at`. */
interface CenteredPart extends PartOptions {
  at: Point;
  size: Size;
}

/** Centred on the surface that the viewer sees at `on`, such as an eye on a head. */
interface AttachedPart extends PartOptions {
  on: [x: number, y: number];
  size: Size;
}

/** Its base is at `from` and its top at `to`. Without `width` it keeps its proportions. */
export interface SpanningPart extends PartOptions {
  from: Point;
  to: Point;
  width?: number;
}

export type PartDefinition = CenteredPart | AttachedPart | SpanningPart;

export interface Composition {
  /** Without it, each part keeps the original material of its shape. */
  material?: MaterialId;
  /** The camera's azimuth in the photo, in degrees to the viewer's right. */
  azimuth?: number;
  /** Order matters only to `on`, which looks at the earlier parts. */
  parts: PartDefinition[];
}
