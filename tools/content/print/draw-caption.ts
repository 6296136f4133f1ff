import { colorTokens } from '@/constants/colors';

import {
  drawDivider,
  drawText,
  drawWordmark,
  getBilingualTexts,
  type Box,
  type PdfDocument,
} from './drawing';
import { MM } from './plaque-size';
import type { Plaque } from './print-job';

const SCAN_INSTRUCTION = {
  de: 'Scanne das Bild mit der App oder gib die Nummer ein.',
  en: 'Scan the picture with the app, or type the number.',
};
const CODE_INSTRUCTION = {
  de: 'Gib diese Nummer in der App ein.',
  en: 'Type this number into the app.',
};

const CODE_SIZE = { width: 42 * MM, height: 19 * MM };
const COLUMN_GAP = 6 * MM;
const TITLE_ROW_HEIGHT = 42 * MM;
const TITLE_MARGIN = 4 * MM;
const INSTRUCTION_ROW_HEIGHT = 18 * MM;

function drawCode(document: PdfDocument, plaqueCode: string, box: Box): void {
  document.roundedRect(box.x, box.y, box.width, box.height, 5 * MM).fill(colorTokens.text);
  drawText(
    document,
    [{ text: plaqueCode, font: 'bold', fontSize: 36, color: 'textOnDark', align: 'center' }],
    box,
  );
}

/** Draws everything on a plaque that lies outside the registered marker image. */
export function drawCaption(document: PdfDocument, plaque: Plaque, { x, y, width }: Box): void {
  const [title, translatedTitle = ''] = getBilingualTexts(plaque, 'title');
  const date = getBilingualTexts(plaque, 'date').join(' · ');
  drawText(
    document,
    [
      { text: title, font: 'bold', fontSize: 24, color: 'text' },
      { text: translatedTitle, font: 'regular', fontSize: 20, color: 'textSecondary' },
      { text: date, font: 'semibold', fontSize: 13, color: 'overline' },
    ],
    {
      x,
      y: y + TITLE_MARGIN,
      width: width - CODE_SIZE.width - COLUMN_GAP,
      height: TITLE_ROW_HEIGHT - 2 * TITLE_MARGIN,
    },
  );
  drawCode(document, plaque.plaqueCode, {
    ...CODE_SIZE,
    x: x + width - CODE_SIZE.width,
    y: y + (TITLE_ROW_HEIGHT - CODE_SIZE.height) / 2,
  });

  const instruction = plaque.marker ? SCAN_INSTRUCTION : CODE_INSTRUCTION;
  const instructionBox = { x, y: y + TITLE_ROW_HEIGHT, width, height: INSTRUCTION_ROW_HEIGHT };
  drawDivider(document, x, instructionBox.y, width);
  drawWordmark(document, instructionBox, 22);
  drawText(
    document,
    [
      { text: instruction.de, font: 'semibold', fontSize: 10, color: 'text', align: 'right' },
      {
        text: instruction.en,
        font: 'regular',
        fontSize: 10,
        color: 'textSecondary',
        align: 'right',
      },
    ],
    instructionBox,
  );
}
