import type { Sharp } from 'sharp';

import { colorTokens } from '@/constants/colors';

import type { ShapeId } from '../objects/sample-objects';
import { runWithFigureRenderer, type FigureRenderer } from '../photo/figure-renderer';
import { writeProjectFile } from '../write-project-file';
import {
  createSingleObject,
  HIDING_KING,
  KING,
  SEPARATE_OBJECTS,
  MAGNIFIER,
  SILHOUETTE_COLOR,
} from './figures';
import { drawFigure, drawGlow, drawSparkle, rasterizeSvg } from './svg-elements';

const NOTICE_SIZE_PX = 640;

async function drawWelcome(renderer: FigureRenderer): Promise<Sharp> {
  return rasterizeSvg(1080, 1260, [
    await drawFigure(renderer, KING, { x: 565, y: 635, size: 1170, plinth: 'low' }),
    await drawFigure(renderer, createSingleObject('branch'), {
      x: 150,
      y: 215,
      size: 200,
      rotationDegrees: -16,
    }),
    await drawFigure(renderer, createSingleObject('snail_shell'), {
      x: 930,
      y: 310,
      size: 165,
      rotationDegrees: -12,
    }),
    await drawFigure(renderer, createSingleObject('scallop_shell'), {
      x: 135,
      y: 850,
      size: 210,
      rotationDegrees: -20,
    }),
    drawSparkle(935, 610, 40),
    drawSparkle(105, 610, 26),
    drawSparkle(800, 115, 22),
  ]);
}

async function drawEmptyStudio(renderer: FigureRenderer): Promise<Sharp> {
  return rasterizeSvg(NOTICE_SIZE_PX, NOTICE_SIZE_PX, [
    await drawFigure(renderer, SEPARATE_OBJECTS, { x: 320, y: 496, size: 500, plinth: 'low' }),
    await drawFigure(renderer, KING, {
      x: 334,
      y: 283,
      size: 540,
      silhouetteColor: SILHOUETTE_COLOR,
    }),
    drawSparkle(480, 130, 32),
    drawSparkle(530, 205, 17),
    drawSparkle(115, 305, 21),
  ]);
}

async function drawEmptyWorkshop(renderer: FigureRenderer): Promise<Sharp> {
  const drawSilhouette = (
    shape: ShapeId,
    x: number,
    y: number,
    rotationDegrees: number,
  ): Promise<string> =>
    drawFigure(renderer, createSingleObject(shape), {
      x,
      y,
      size: 160,
      rotationDegrees,
      silhouetteColor: SILHOUETTE_COLOR,
    });
  return rasterizeSvg(900, 900, [
    await drawSilhouette('bottle', 115, 230, -16),
    await drawSilhouette('crescent', 730, 150, 18),
    await drawSilhouette('branch', 795, 450, 14),
    await drawSilhouette('flowerpot', 150, 665, -12),
    await drawSilhouette('spoon', 410, 770, 30),
    drawGlow(420, 385, 230),
    await drawFigure(renderer, createSingleObject('scallop_shell'), {
      x: 420,
      y: 388,
      size: 168,
      rotationDegrees: -10,
    }),
    await drawFigure(renderer, MAGNIFIER, { x: 495, y: 475, size: 570 }),
    drawSparkle(340, 110, 34),
    drawSparkle(665, 320, 22),
    drawSparkle(150, 455, 20),
  ]);
}

async function drawNotFound(renderer: FigureRenderer): Promise<Sharp> {
  return rasterizeSvg(NOTICE_SIZE_PX, NOTICE_SIZE_PX, [
    await drawFigure(renderer, HIDING_KING, { x: 310, y: 335, size: 580, plinth: 'low' }),
    `<path d="M440 78c6-52 92-44 84 8c-5 32-46 28-50 66m-5 40v1" fill="none"
      stroke="${colorTokens.gold}" stroke-width="22" stroke-linecap="round"/>`,
  ]);
}

const PICTURES = {
  welcome: drawWelcome,
  empty_studio: drawEmptyStudio,
  empty_workshop: drawEmptyWorkshop,
  not_found: drawNotFound,
};

export function generatePictures(): Promise<void> {
  return runWithFigureRenderer(async (renderer) => {
    for (const [name, drawPicture] of Object.entries(PICTURES)) {
      const picture = await drawPicture(renderer);
      const webp = await picture.webp({ quality: 88, effort: 6, smartSubsample: true }).toBuffer();
      await writeProjectFile(`assets/images/${name}.webp`, webp);
    }
  });
}
