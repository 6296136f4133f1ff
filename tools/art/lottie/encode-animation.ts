import {
  encodeConstant,
  encodeProperty,
  type Animated,
  type LottieProperty,
  type Point,
} from './properties';
import type { Shape } from './shapes';

const FRAME_RATE = 30;
const LAYER_TYPES = { image: 2, empty: 3, shape: 4 };

export interface Sprite {
  webp: Buffer;
  widthPx: number;
  heightPx: number;
  pixelsPerUnit: number;
}

/** Draws `sprite` or `shapes` around its position, then `children`. Lists run back to front. */
export interface SceneNode {
  position?: Animated<Point>;
  /** A pair scales x and y separately. */
  scale?: Animated<number | Point>;
  /** Clockwise degrees. */
  rotation?: Animated<number>;
  /** From 0 to 1. Defaults to the opacity of the parent, and replaces it when given. */
  opacity?: Animated<number>;
  sprite?: Sprite;
  shapes?: Shape[];
  children?: SceneNode[];
}

export interface Scene {
  width: number;
  height: number;
  frameCount: number;
  nodes: SceneNode[];
}

interface FlatNode extends SceneNode {
  parent?: FlatNode;
}

/** Lottie layers inherit the transform of their parent but not its opacity. */
function flattenNodes(nodes: SceneNode[], parent?: FlatNode): FlatNode[] {
  return nodes.flatMap((node) => {
    const flatNode = { ...node, opacity: node.opacity ?? parent?.opacity, parent };
    return [flatNode, ...flattenNodes(node.children ?? [], flatNode)];
  });
}

function encodeTransform(node: SceneNode): Record<string, LottieProperty> {
  const { position = [0, 0], scale = 1, rotation = 0, opacity = 1, sprite } = node;
  const percentPerScale = 100 / (sprite?.pixelsPerUnit ?? 1);
  return {
    a: encodeConstant(sprite ? [sprite.widthPx / 2, sprite.heightPx / 2, 0] : [0, 0, 0]),
    p: encodeProperty<Point>(position, (point) => [...point, 0]),
    s: encodeProperty<number | Point>(scale, (value) => {
      const [x, y] = Array.isArray(value) ? value : [value, value];
      return [x * percentPerScale, y * percentPerScale, 100];
    }),
    r: encodeProperty(rotation),
    o: encodeProperty(opacity, (value) => value * 100),
  };
}

function encodeContent({ sprite, shapes }: SceneNode, sprites: Sprite[]): object {
  if (sprite) {
    return { ty: LAYER_TYPES.image, refId: `image_${sprites.indexOf(sprite)}` };
  }
  return shapes
    ? { ty: LAYER_TYPES.shape, shapes: shapes.toReversed() }
    : { ty: LAYER_TYPES.empty };
}

/** `w` and `h` are the true pixel size, because lottie-android resamples the bitmap to them. */
function encodeSprite({ webp, widthPx, heightPx }: Sprite, index: number): object {
  const dataUri = `data:image/webp;base64,${webp.toString('base64')}`;
  return { id: `image_${index}`, w: widthPx, h: heightPx, u: '', p: dataUri, e: 1 };
}

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(3)) : value;
}

/** Returns Lottie JSON that embeds each sprite once. */
export function encodeAnimation(name: string, { width, height, frameCount, nodes }: Scene): string {
  const flatNodes = flattenNodes(nodes);
  const sprites = [...new Set(flatNodes.flatMap(({ sprite }) => sprite ?? []))];
  const layers = flatNodes.map((node, index) => ({
    ...encodeContent(node, sprites),
    nm: String(index),
    ind: index + 1,
    parent: node.parent && flatNodes.indexOf(node.parent) + 1,
    ks: encodeTransform(node),
    ip: 0,
    op: frameCount,
    st: 0,
  }));
  const animation = {
    v: '5.7.0',
    nm: name,
    fr: FRAME_RATE,
    ip: 0,
    op: frameCount,
    w: width,
    h: height,
    assets: sprites.map(encodeSprite),
    layers: layers.toReversed(),
  };
  return `${JSON.stringify(animation, roundNumber)}\n`;
}
