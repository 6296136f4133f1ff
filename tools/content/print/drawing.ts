import { colorTokens, type ColorToken } from '@/constants/colors';
import { getLocalizedText, LANGUAGES, type Localized } from '@/domain/language';

import { FONT_PATHS } from './font-paths';
import type { Size } from './plaque-size';

export type PdfDocument = PDFKit.PDFDocument;

export interface Box extends Size {
  x: number;
  y: number;
}

export interface Paragraph {
  text: string;
  font: keyof typeof FONT_PATHS;
  fontSize: number;
  color: ColorToken;
  align?: 'center' | 'right';
}

const FONT_SCALES = [1, 0.9, 0.8, 0.7, 0.6, 0.55, 0.5, 0.45, 0.4, 0.3];
const MIN_FONT_SIZE = 7;
// Mona Sans has a built-in line height of 1.41 em; this gives 1.25 em.
const LINE_GAP_EM = -0.16;

/** The distinct, non-empty texts of a field: German, then English. */
export function getBilingualTexts<Field extends string>(
  record: Localized<NoInfer<Field>>,
  field: Field,
): string[] {
  const texts = LANGUAGES.map((language) => getLocalizedText(record, field, language));
  return [...new Set(texts)].filter(Boolean);
}

function applyTextStyle(
  document: PdfDocument,
  { font, fontSize, color, align }: Paragraph,
  fontScale: number,
): { align: Paragraph['align']; lineGap: number } {
  const scaledFontSize = Math.max(MIN_FONT_SIZE, fontSize * fontScale);
  document.font(FONT_PATHS[font]).fontSize(scaledFontSize).fillColor(colorTokens[color]);
  return { align, lineGap: scaledFontSize * LINE_GAP_EM };
}

/**
 * Stacks `paragraphs`, centred vertically in `box`, at the largest scale that fits.
 * Where even `MIN_FONT_SIZE` does not fit, each is cut short with an ellipsis.
 */
export function drawText(document: PdfDocument, paragraphs: Paragraph[], box: Box): void {
  const { x, width } = box;
  const visibleParagraphs = paragraphs
    .map((paragraph) => ({ ...paragraph, text: paragraph.text.replace(/\s+/g, ' ') }))
    .filter(({ text }) => text !== '');
  const measureHeights = (fontScale: number): number[] =>
    visibleParagraphs.map((paragraph) =>
      document.heightOfString(paragraph.text, {
        ...applyTextStyle(document, paragraph, fontScale),
        width,
      }),
    );
  const sumHeights = (heights: number[]): number => heights.reduce((a, b) => a + b, 0);

  const fontScale =
    FONT_SCALES.find((scale) => sumHeights(measureHeights(scale)) <= box.height) ?? 0;
  const heights = measureHeights(fontScale);
  const visibleRatio = Math.min(1, box.height / sumHeights(heights));

  let y = box.y + (box.height - sumHeights(heights) * visibleRatio) / 2;
  visibleParagraphs.forEach((paragraph, index) => {
    const height = heights[index] * visibleRatio;
    const style = applyTextStyle(document, paragraph, fontScale);
    // PDFKit adds the whole gap below each line; half of it belongs above.
    document.text(paragraph.text, x, y + style.lineGap / 2, {
      ...style,
      ...(visibleRatio < 1 && { height, ellipsis: true }),
      width,
    });
    y = document.y - style.lineGap / 2;
  });
}

export function drawDivider(document: PdfDocument, x: number, y: number, width: number): void {
  document.rect(x, y, width, 0.5).fill(colorTokens.silhouette);
}
