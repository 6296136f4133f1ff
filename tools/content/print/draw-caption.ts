import { colorTokens } from '@/constants/colors';
import type { Localized } from '@/domain/language';

import { drawDivider, drawText, getBilingualTexts, type Box, type PdfDocument } from './drawing';
import { POINTS_PER_MM } from './plaque-size';
import type { Plaque } from './print-job';

export interface CaptionMuseum extends Localized<'name'> {
  logoUri: string | null;
  appName: string;
}

const DEFAULT_APP_NAME = 'Findling';
const CODE_SIZE = { width: 42 * POINTS_PER_MM, height: 19 * POINTS_PER_MM };
const COLUMN_GAP = 6 * POINTS_PER_MM;
const CREDIT_HEIGHT = 7 * POINTS_PER_MM;
const TITLE_HEIGHT = 33 * POINTS_PER_MM;
const DIVIDER_GAP = 3 * POINTS_PER_MM;
const FOOTER_HEIGHT = 13 * POINTS_PER_MM;
const MUSEUM_COLUMN_RATIO = 0.38;

function drawCode(document: PdfDocument, plaqueCode: string, box: Box): void {
  document
    .roundedRect(box.x, box.y, box.width, box.height, 5 * POINTS_PER_MM)
    .fill(colorTokens.text);
  drawText(
    document,
    [{ text: plaqueCode, font: 'bold', fontSize: 36, color: 'textOnDark', align: 'center' }],
    box,
  );
}

/** Draws everything on a plaque that lies outside the registered marker image. */
export function drawCaption(
  document: PdfDocument,
  plaque: Plaque,
  museum: CaptionMuseum,
  { x, y, width }: Box,
): void {
  drawText(
    document,
    [
      {
        text: plaque.photoCredit,
        font: 'regular',
        fontSize: 7,
        color: 'textSecondary',
        align: 'right',
      },
    ],
    { x, y, width, height: CREDIT_HEIGHT },
  );
  const [title, translatedTitle = ''] = getBilingualTexts(plaque, 'title');
  const [date = '', translatedDate = ''] = getBilingualTexts(plaque, 'date');
  drawText(
    document,
    [
      { text: title, font: 'bold', fontSize: 24, color: 'text' },
      { text: translatedTitle, font: 'regular', fontSize: 20, color: 'textSecondary' },
      { text: date, font: 'semibold', fontSize: 13, color: 'overline' },
      { text: translatedDate, font: 'regular', fontSize: 13, color: 'overline' },
    ],
    {
      x,
      y: y + CREDIT_HEIGHT,
      width: width - CODE_SIZE.width - COLUMN_GAP,
      height: TITLE_HEIGHT,
    },
  );
  drawCode(document, plaque.plaqueCode, {
    ...CODE_SIZE,
    x: x + width - CODE_SIZE.width,
    y: y + CREDIT_HEIGHT + (TITLE_HEIGHT - CODE_SIZE.height) / 2,
  });

  const dividerY = y + CREDIT_HEIGHT + TITLE_HEIGHT + DIVIDER_GAP;
  const footerRow = { y: dividerY + DIVIDER_GAP, height: FOOTER_HEIGHT };
  const museumWidth = width * MUSEUM_COLUMN_RATIO;
  drawDivider(document, x, dividerY, width);
  drawMuseum(document, museum, { ...footerRow, x, width: museumWidth });
  drawInstruction(document, plaque, museum.appName || DEFAULT_APP_NAME, {
    ...footerRow,
    x: x + museumWidth + COLUMN_GAP,
    width: width - museumWidth - COLUMN_GAP,
  });
}

function drawMuseum(document: PdfDocument, museum: CaptionMuseum, box: Box): void {
  if (museum.logoUri) {
    document.image(museum.logoUri, box.x, box.y, {
      fit: [box.width, box.height],
      valign: 'center',
    });
    return;
  }
  const [name, translatedName = ''] = getBilingualTexts(museum, 'name');
  drawText(
    document,
    [
      { text: name, font: 'bold', fontSize: 10, color: 'text' },
      { text: translatedName, font: 'regular', fontSize: 10, color: 'textSecondary' },
    ],
    box,
  );
}

function drawInstruction(document: PdfDocument, plaque: Plaque, appName: string, box: Box): void {
  const [german, english] = plaque.marker
    ? [
        `App „${appName}“: Scanne das Bild oder gib die Nummer ein.`,
        `“${appName}” app: scan the picture or type the number.`,
      ]
    : [
        `Gib diese Nummer in der App „${appName}“ ein.`,
        `Type this number into the “${appName}” app.`,
      ];
  drawText(
    document,
    [
      { text: german, font: 'semibold', fontSize: 9, color: 'text', align: 'right' },
      { text: english, font: 'regular', fontSize: 9, color: 'textSecondary', align: 'right' },
    ],
    box,
  );
}
