import { encodeConstant, encodeProperty, type Animated, type Point } from './properties';

// The short keys are those of the Lottie format: https://lottie.github.io/lottie-spec/

/** `ty` must be the first key: lottie-android skips every key before it. */
export interface Shape {
  ty: string;
  [key: string]: unknown;
}

type GradientStop = [offset: number, hexColor: string, opacity?: number];

const ROUND_LINE_STYLE = 2;

function parseColor(hexColor: string): number[] {
  return [...Buffer.from(hexColor.slice(1), 'hex')].map((channel) => channel / 255);
}

function subtractPoints([x, y]: Point, [originX, originY]: Point): Point {
  return [x - originX, y - originY];
}

/** List geometry first, then a trim, then strokes and fills from front to back. */
export function groupShapes(...shapes: Shape[]): Shape {
  const identityTransform = {
    ty: 'tr',
    a: encodeConstant([0, 0]),
    p: encodeConstant([0, 0]),
    s: encodeConstant([100, 100]),
    r: encodeConstant(0),
    o: encodeConstant(100),
  };
  return { ty: 'gr', it: [...shapes, identityTransform] };
}

export function createEllipse(width: number, height = width, center: Point = [0, 0]): Shape {
  return { ty: 'el', p: encodeConstant(center), s: encodeConstant([width, height]) };
}

export function createRectangle(
  width: number,
  height: number,
  cornerRadius: number,
  center: Point = [0, 0],
): Shape {
  return {
    ty: 'rc',
    p: encodeConstant(center),
    s: encodeConstant([width, height]),
    r: encodeConstant(cornerRadius),
  };
}

/** `tension` 0 joins `points` with straight lines; about 0.2 gives a smooth curve through them. */
export function createPath(points: Point[], tension = 0, isClosed = false): Shape {
  const tangents = points.map((point, index) =>
    subtractPoints(points[index + 1] ?? point, points[index - 1] ?? point),
  );
  const [incoming, outgoing] = [-tension, tension].map((scale) =>
    tangents.map(([x, y]) => [x * scale, y * scale]),
  );
  return { ty: 'sh', ks: encodeConstant({ c: isClosed, v: points, i: incoming, o: outgoing }) };
}

/** A four-pointed star with concave sides. */
export function createStar(radius: number): Shape {
  const tips = [
    [0, -radius],
    [radius, 0],
    [0, radius],
    [-radius, 0],
  ];
  const handles = tips.map(([x, y]) => [-0.72 * x, -0.72 * y]);
  return { ty: 'sh', ks: encodeConstant({ c: true, v: tips, i: handles, o: handles }) };
}

/** Shows the first `fraction` of the preceding geometry. An ellipse starts at its top. */
export function createTrim(fraction: Animated<number>): Shape {
  return {
    ty: 'tm',
    s: encodeConstant(0),
    e: encodeProperty(fraction, (value) => value * 100),
    o: encodeConstant(0),
    m: 1,
  };
}

export function createFill(hexColor: string, opacity = 1): Shape {
  return {
    ty: 'fl',
    c: encodeConstant([...parseColor(hexColor), 1]),
    o: encodeConstant(opacity * 100),
    r: 1,
  };
}

export function createStroke(hexColor: string, width: number): Shape {
  return {
    ty: 'st',
    c: encodeConstant([...parseColor(hexColor), 1]),
    o: encodeConstant(100),
    w: encodeConstant(width),
    lc: ROUND_LINE_STYLE,
    lj: ROUND_LINE_STYLE,
  };
}

export function createDottedStroke(hexColor: string, width: number): Shape {
  return {
    ...createStroke(hexColor, width),
    d: [
      { n: 'd', v: encodeConstant(1) },
      { n: 'g', v: encodeConstant(2.2 * width) },
      { n: 'o', v: encodeConstant(0) },
    ],
  };
}

/** A radial gradient has its centre at `start` and its edge at `end`. */
export function createGradientFill(
  kind: 'linear' | 'radial',
  start: Point,
  end: Point,
  stops: GradientStop[],
): Shape {
  const colors = stops.flatMap(([offset, hexColor]) => [offset, ...parseColor(hexColor)]);
  const opacities = stops.flatMap(([offset, , opacity = 1]) => [offset, opacity]);
  return {
    ty: 'gf',
    t: kind === 'linear' ? 1 : 2,
    s: encodeConstant(start),
    e: encodeConstant(end),
    o: encodeConstant(100),
    r: 1,
    g: { p: stops.length, k: encodeConstant([...colors, ...opacities]) },
  };
}
