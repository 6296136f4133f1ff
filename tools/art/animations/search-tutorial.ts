import sharp from 'sharp';

import { colorTokens } from '@/constants/colors';
import { renderTerrazzoSvg } from '@/tools/content/markers/terrazzo';

import type { Scene, SceneNode, Sprite } from '../lottie/encode-animation';
import type { Point } from '../lottie/properties';
import {
  createEllipse,
  createFill,
  createPath,
  createRectangle,
  createStroke,
  createTrim,
  groupShapes,
} from '../lottie/shapes';
import type { PlacedPart } from '../photo/figure-view';
import type { CutoutRenderer } from '../pictures/cutout-renderer';
import { applyMaterial, BIRD, KING, SILHOUETTE_COLOR } from '../pictures/figures';
import { assembleFigure } from '../sculptures/assemble-figure';
import type { ShapeId } from '../sculptures/composition';
import { createHand, createTapRipple } from './hand';
import {
  createCard,
  createCheckBadge,
  createGlow,
  createPlinth,
  createSparkle,
  createTrail,
  createTutorialScene,
  popBetween,
  showBetween,
} from './scene-elements';
import { renderFigureNode, renderObjectSprite } from './sprites';
import type { FigureNode } from './sprites';

function isTail({ objectId }: PlacedPart): boolean {
  return objectId === 'scallop_shell';
}

/** `shell` is `tail` in the colours of the real object. */
async function renderBird(
  renderer: CutoutRenderer,
  unitsPerCm: number,
): Promise<Record<'body' | 'tail' | 'shell', FigureNode>> {
  const parts = assembleFigure(BIRD, renderer.getGeometry);
  const bodyParts = parts.filter((part) => !isTail(part));
  const shellParts = parts.filter(isTail).map((part) => ({ ...part, materialId: part.objectId }));
  return {
    body: await renderFigureNode(renderer, bodyParts, unitsPerCm),
    tail: await renderFigureNode(renderer, parts.filter(isTail), unitsPerCm),
    shell: await renderFigureNode(renderer, shellParts, unitsPerCm),
  };
}

/** A shell lights up in the bronze bird and floats out of it. */
export async function createHiddenObjectScene(renderer: CutoutRenderer): Promise<Scene> {
  const { body, tail, shell } = await renderBird(renderer, 3.6);
  const floatingShell: SceneNode = {
    position: { 26: shell.position, 52: [-108, -322], 76: [-108, -314], 100: [-108, -322] },
    opacity: showBetween(8, 116),
    shapes: [createGlow(100)],
    children: [{ sprite: shell.sprite, rotation: { 26: 0, 54: 42 } }],
  };
  return createTutorialScene([
    {
      position: [222, 430],
      shapes: createPlinth(210, 22),
      children: [
        createTrail(
          [
            [-112, -226],
            [-118, -246],
            [-116, -266],
          ],
          showBetween(44, 112),
        ),
        tail,
        floatingShell,
        body,
      ],
    },
    createSparkle([196, 52], 19, popBetween(44, 106)),
    createSparkle([34, 160], 13, popBetween(48, 110)),
    createSparkle([42, 44], 9, popBetween(52, 102)),
  ]);
}

function createHintCard(silhouette: Sprite): SceneNode {
  return {
    position: [146, 424],
    rotation: -4,
    scale: { 2: 1, 9: 1.06, 18: 1 },
    shapes: [
      ...createCard(244, 104, 22),
      groupShapes(createRectangle(80, 80, 15, [-70, 0]), createFill(colorTokens.tile)),
      groupShapes(
        createPath([
          [-12, -24],
          [38, -24],
        ]),
        createStroke(colorTokens.gold, 8),
      ),
      groupShapes(
        createPath([
          [-12, 0],
          [98, 0],
        ]),
        createPath([
          [-12, 22],
          [68, 22],
        ]),
        createStroke(colorTokens.silhouette, 9),
      ),
    ],
    children: [{ sprite: silhouette, position: [-70, 0] }],
  };
}

function createFootprint(index: number): SceneNode {
  const side = index % 2 === 0 ? -1 : 1;
  return {
    position: [78 + 23 * index + 3 * side, 346 - 7 * index + 8 * side],
    rotation: -17,
    opacity: showBetween(10 + 5 * index, 112),
    shapes: [
      groupShapes(
        createEllipse(17, 11, [5, 0]),
        createEllipse(8, 9, [-9, 0]),
        createFill(colorTokens.gold),
      ),
    ],
  };
}

/** Footprints lead from the silhouette on a hint card to the sculpture that hides the object. */
export async function createHintScene(renderer: CutoutRenderer): Promise<Scene> {
  const { body, tail, shell } = await renderBird(renderer, 2.2);
  const kingParts = assembleFigure(applyMaterial(KING, 'patina'), renderer.getGeometry);
  const king = await renderFigureNode(renderer, kingParts, 1.25);
  const silhouette = await renderObjectSprite(renderer, 'scallop_shell', 60, {
    silhouetteColor: colorTokens.text,
  });
  const glowingShell = {
    position: shell.position,
    opacity: showBetween(42, 114),
    shapes: [createGlow(68)],
    children: [{ sprite: shell.sprite }],
  };
  return createTutorialScene([
    { position: [72, 186], shapes: createPlinth(68, 62), children: [king] },
    { position: [292, 244], shapes: createPlinth(116, 84), children: [tail, glowingShell, body] },
    ...Array.from({ length: 6 }, (_, index) => createFootprint(index)),
    createHintCard(silhouette),
    createSparkle([226, 66], 15, popBetween(46, 110)),
    createSparkle([176, 170], 10, popBetween(50, 106)),
  ]);
}

/** The seed is no sculpture's id and the image has no photo, so it matches no marker. */
async function renderPlaqueSprite(): Promise<Sprite> {
  const sizePx = 112;
  const svg = Buffer.from(renderTerrazzoSvg('tutorial plaque', sizePx));
  const webp = await sharp(svg).webp({ quality: 40, smartSubsample: true }).toBuffer();
  return { webp, widthPx: sizePx, heightPx: sizePx, pixelsPerUnit: sizePx / 66 };
}

function createScanningPhone(): SceneNode {
  const corners = [-1, 1].flatMap((x) =>
    [-1, 1].map((y) =>
      createPath([
        [42 * x, 24 * y],
        [42 * x, 42 * y],
        [24 * x, 42 * y],
      ]),
    ),
  );
  return {
    position: { 0: [290, 356], 20: [186, 346], 30: [200, 352] },
    rotation: { 0: 12, 20: -5, 30: 0 },
    opacity: showBetween(0, 118),
    shapes: [
      groupShapes(
        createRectangle(156, 250, 26),
        createStroke(colorTokens.text, 8),
        createFill(colorTokens.card, 0.12),
      ),
      groupShapes(
        createPath([
          [-22, 112],
          [22, 112],
        ]),
        createStroke(colorTokens.text, 4),
      ),
    ],
    children: [
      {
        opacity: showBetween(0, 40),
        scale: { 16: 1.2, 30: 1 },
        shapes: [groupShapes(...corners, createStroke(colorTokens.gold, 6))],
      },
      {
        opacity: showBetween(32, 118),
        shapes: [
          groupShapes(createEllipse(118), createStroke(colorTokens.card, 9)),
          groupShapes(
            createEllipse(118),
            createTrim({ 38: 0, 82: 1 }),
            createStroke(colorTokens.gold, 8),
          ),
        ],
      },
      createCheckBadge([0, 62], popBetween(76, 118)),
    ],
  };
}

/** A phone settles on the plaque, and a ring fills while it holds still. */
export async function createScanScene(renderer: CutoutRenderer): Promise<Scene> {
  const bird = await renderFigureNode(renderer, assembleFigure(BIRD, renderer.getGeometry), 2.5);
  const plaque: SceneNode = {
    position: [0, 84],
    shapes: createCard(74, 74, 4),
    children: [
      { sprite: await renderPlaqueSprite() },
      { shapes: [groupShapes(createRectangle(34, 36, 1), createFill(colorTokens.tile))] },
      { sprite: bird.sprite, scale: 0.125 },
    ],
  };
  return createTutorialScene([
    { position: [200, 268], shapes: createPlinth(186, 176), children: [bird, plaque] },
    createScanningPhone(),
    createSparkle([330, 296], 19, popBetween(78, 114)),
    createSparkle([70, 390], 13, popBetween(82, 112)),
  ]);
}

const SLOT_SIZE = 78;
const COLLECTED_SHAPES: ShapeId[] = ['flowerpot', 'spoon', 'snail_shell'];
const LOCKED_SHAPES: ShapeId[] = ['bottle', 'crescent', 'branch', 'cone'];

function getSlotPosition(index: number): Point {
  return [71 + 86 * (index % 4), 346 + 86 * Math.floor(index / 4)];
}

/** The slot after the collected objects is the shell's. */
async function renderGallerySlots(renderer: CutoutRenderer): Promise<SceneNode[]> {
  const shapes: ShapeId[] = [...COLLECTED_SHAPES, 'scallop_shell', ...LOCKED_SHAPES];
  const slots: SceneNode[] = [];
  for (const [index, shape] of shapes.entries()) {
    const silhouetteColor = COLLECTED_SHAPES.includes(shape) ? undefined : SILHOUETTE_COLOR;
    const sprite = await renderObjectSprite(renderer, shape, 52, { silhouetteColor });
    slots.push({
      position: getSlotPosition(index),
      shapes: createCard(SLOT_SIZE, SLOT_SIZE, 17),
      children: [{ sprite }],
    });
  }
  return slots;
}

/** A tap sends the glowing shell to its Gallery slot, and a second tap collects it. */
export async function createCollectScene(renderer: CutoutRenderer): Promise<Scene> {
  const start: Point = [176, 146];
  const tapPoint: Point = [196, 164];
  const slot = getSlotPosition(COLLECTED_SHAPES.length);
  const slotTapPoint: Point = [slot[0] - 10, slot[1] + 20];
  const slotHighlight = groupShapes(
    createRectangle(SLOT_SIZE, SLOT_SIZE, 17),
    createStroke(colorTokens.gold, 3),
    createFill(colorTokens.goldLight, 0.25),
  );
  const children: SceneNode[] = [
    ...(await renderGallerySlots(renderer)),
    { position: slot, opacity: showBetween(50, 104), shapes: [slotHighlight] },
    {
      position: start,
      scale: showBetween(2, 72),
      shapes: [createGlow(138), groupShapes(createEllipse(200), createStroke(colorTokens.gold, 4))],
    },
    createTrail(
      [
        [288, 172],
        [320, 224],
        [329, 294],
      ],
      showBetween(50, 80),
    ),
    {
      sprite: await renderObjectSprite(renderer, 'scallop_shell', 146),
      position: { 63: start, 80: slot },
      scale: { 2: 0, 12: 1.08, 18: 1, 63: 1, 80: 0.38, 90: 0.38, 95: 0.48, 101: 0.38 },
      opacity: showBetween(0, 119),
    },
    createSparkle([290, 62], 19, popBetween(12, 72)),
    createSparkle([58, 214], 13, popBetween(18, 70)),
    createTapRipple(tapPoint, 54),
    createCheckBadge([slot[0] + 32, slot[1] - 34], popBetween(91, 119)),
    createHand(
      { 28: [250, 216], 48: tapPoint, 68: tapPoint, 86: slotTapPoint },
      showBetween(28, 106),
      [
        [54, 58],
        [90, 92],
      ],
    ),
  ];
  // The view follows the shell, which brings the Gallery to the centre.
  return createTutorialScene([
    { position: { 62: [0, 0], 82: [0, -136], 106: [0, -136], 119: [0, 0] }, children },
  ]);
}
