export type Point = [x: number, y: number];

/** Values by frame number. The animation eases in and out between neighbouring entries. */
export type Keyframes<Value> = Record<number, Value>;
export type Animated<Value> = Value | Keyframes<Value>;

export interface LottieProperty {
  a: 0 | 1;
  k: unknown;
}

const EASING = { o: { x: 0.4, y: 0 }, i: { x: 0.3, y: 1 } };

export function encodeConstant(value: unknown): LottieProperty {
  return { a: 0, k: value };
}

function isConstant<Value>(property: Animated<Value>): property is Value {
  return typeof property === 'number' || Array.isArray(property);
}

export function encodeProperty<Value extends number | Point>(
  property: Animated<Value>,
  convertValue: (value: Value) => number | number[] = (value) => value,
): LottieProperty {
  if (isConstant(property)) {
    return encodeConstant(convertValue(property));
  }
  const keyframes = Object.entries(property).map(([frame, value], index, entries) => ({
    t: Number(frame),
    s: [convertValue(value)].flat(),
    ...(index < entries.length - 1 && EASING),
  }));
  return { a: 1, k: keyframes };
}
