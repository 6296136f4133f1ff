import { colorTokens } from '@/constants/colors';

import { drawText, getBilingualTexts, type Box, type PdfDocument } from './drawing';
import { POINTS_PER_MM } from './plaque-size';
import type { Plaque } from './print-job';

const CROP_MARK_OFFSET = 1.5 * POINTS_PER_MM;
const CROP_MARK_END = 6 * POINTS_PER_MM;
const SCALE_BAR = {
  x: 20 * POINTS_PER_MM,
  y: 282 * POINTS_PER_MM,
  height: 2 * POINTS_PER_MM,
  lengthCm: 10,
};

export function drawCropMarks(document: PdfDocument, box: Box): void {
  for (const directionX of [-1, 1]) {
    for (const directionY of [-1, 1]) {
      const x = directionX < 0 ? box.x : box.x + box.width;
      const y = directionY < 0 ? box.y : box.y + box.height;
      document
        .moveTo(x + directionX * CROP_MARK_OFFSET, y)
        .lineTo(x + directionX * CROP_MARK_END, y)
        .moveTo(x, y + directionY * CROP_MARK_OFFSET)
        .lineTo(x, y + directionY * CROP_MARK_END);
    }
  }
  document.lineWidth(0.4).stroke(colorTokens.text);
}

/** Tells whoever mounts the plaque where it belongs. It lies below `box` and is cut off. */
export function drawMountingNote(document: PdfDocument, plaque: Plaque, box: Box): void {
  const text = [plaque.sculptureId, ...getBilingualTexts(plaque, 'room')].join(' · ');
  drawText(
    document,
    [{ text, font: 'regular', fontSize: 8, color: 'textSecondary', align: 'center' }],
    { ...box, y: box.y + box.height + CROP_MARK_OFFSET, height: CROP_MARK_END - CROP_MARK_OFFSET },
  );
}

/** Reveals a page that the printer has scaled, on which the app would misjudge distances. */
export function drawScaleBar(document: PdfDocument): void {
  const { x, y, height, lengthCm } = SCALE_BAR;
  document.lineWidth(0.4);
  for (let index = 0; index < lengthCm; index += 1) {
    document
      .rect(x + index * 10 * POINTS_PER_MM, y, 10 * POINTS_PER_MM, height)
      .fillAndStroke(index % 2 === 0 ? colorTokens.text : colorTokens.card, colorTokens.text);
  }
  drawText(
    document,
    [
      `Mit 100 % drucken: Der Balken misst ${lengthCm} cm.`,
      `Print at 100%: the bar measures ${lengthCm} cm.`,
    ].map((text) => ({ text, font: 'regular', fontSize: 8, color: 'textSecondary' })),
    {
      x: x + (lengthCm * 10 + 5) * POINTS_PER_MM,
      y: y - 4 * POINTS_PER_MM,
      width: 75 * POINTS_PER_MM,
      height: height + 8 * POINTS_PER_MM,
    },
  );
}
