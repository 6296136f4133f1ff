import { encodeAnimation, type SceneNode, type Sprite } from './encode-animation';

const sprite: Sprite = { webp: Buffer.from('image'), widthPx: 40, heightPx: 20, pixelsPerUnit: 2 };

function encodeNodes(...nodes: SceneNode[]) {
  return JSON.parse(encodeAnimation('sample', { width: 100, height: 100, frameCount: 30, nodes }));
}

test('lists the frontmost node as the first layer', () => {
  const { layers } = encodeNodes({ rotation: 10 }, { rotation: 20 });

  expect(layers[0].ks.r.k).toBe(20);
});

test('links a child layer to its parent', () => {
  const [child, parent] = encodeNodes({ children: [{}] }).layers;

  expect(child.parent).toBe(parent.ind);
});

test('copies the opacity of a node to its descendants', () => {
  const [grandchild] = encodeNodes({ opacity: 0.5, children: [{ children: [{}] }] }).layers;

  expect(grandchild.ks.o.k).toBe(50);
});

test('sorts keyframes by frame number', () => {
  const [layer] = encodeNodes({ rotation: { 20: 90, 5: 0 } }).layers;

  expect(layer.ks.r.k).toMatchObject([
    { t: 5, s: [0] },
    { t: 20, s: [90] },
  ]);
});

test('embeds a sprite once when two nodes draw it', () => {
  expect(encodeNodes({ sprite }, { sprite }).assets).toHaveLength(1);
});

test('scales a sprite from pixels to animation units', () => {
  const [layer] = encodeNodes({ sprite }).layers;

  expect(layer.ks.s.k).toEqual([50, 50, 100]);
});
