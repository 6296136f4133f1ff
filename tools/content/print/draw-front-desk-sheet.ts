import {
  drawDivider,
  drawText,
  getBilingualTexts,
  type Paragraph,
  type PdfDocument,
} from './drawing';
import { POINTS_PER_MM, PAGE_WIDTH } from './plaque-size';
import type { PrintJob } from './print-job';

const MARGIN = 15 * POINTS_PER_MM;
const CONTENT_COLUMN = { x: MARGIN, width: PAGE_WIDTH - 2 * MARGIN };
const TABLE_TOP = 52 * POINTS_PER_MM;
const HEADER_ROW_HEIGHT = 10 * POINTS_PER_MM;
const ROW_HEIGHT = 18.5 * POINTS_PER_MM;
const CELL_PADDING = 1.2 * POINTS_PER_MM;
const COLUMN_GAP = 4 * POINTS_PER_MM;

const COLUMNS = [
  { title: '', width: 6 * POINTS_PER_MM },
  { title: 'Objekt · Object', width: 35 * POINTS_PER_MM },
  { title: 'Skulptur · Sculpture', width: 74 * POINTS_PER_MM },
  { title: 'Raum · Room', width: 30 * POINTS_PER_MM },
  { title: 'Nr. · No.', width: 19 * POINTS_PER_MM },
];

function createBilingualCell([text = '', translatedText = '']: string[]): Paragraph[] {
  return [
    { text, font: 'semibold', fontSize: 11, color: 'text' },
    { text: translatedText, font: 'regular', fontSize: 11, color: 'textSecondary' },
  ];
}

function drawRow(document: PdfDocument, cells: Paragraph[][], y: number, height: number): void {
  let x = MARGIN;
  COLUMNS.forEach(({ width }, index) => {
    const box = { x, y: y + CELL_PADDING, width, height: height - 2 * CELL_PADDING };
    drawText(document, cells[index], box);
    x += width + COLUMN_GAP;
  });
  drawDivider(document, MARGIN, y + height, CONTENT_COLUMN.width);
}

function drawHeading(document: PdfDocument, museum: PrintJob['museum']): void {
  const brandBox = { ...CONTENT_COLUMN, y: 12 * POINTS_PER_MM, height: 18 * POINTS_PER_MM };
  drawText(
    document,
    [{ text: 'Findling', font: 'wordmark', fontSize: 28, color: 'text' }],
    brandBox,
  );
  drawText(
    document,
    createBilingualCell(getBilingualTexts(museum, 'name')).map((paragraph) => ({
      ...paragraph,
      align: 'right',
    })),
    { ...brandBox, x: PAGE_WIDTH / 2, width: CONTENT_COLUMN.width / 2 },
  );
  drawText(
    document,
    [
      { text: 'Für den Empfang · For the front desk', font: 'bold', fontSize: 20, color: 'text' },
      {
        text: 'Verrät alle Verstecke: bitte nicht aushängen. · Reveals every hiding place: please do not display.',
        font: 'regular',
        fontSize: 10,
        color: 'textSecondary',
      },
    ],
    { ...CONTENT_COLUMN, y: 32 * POINTS_PER_MM, height: 18 * POINTS_PER_MM },
  );
}

/** Adds the page with which staff help a visitor who cannot find an object. */
export function drawFrontDeskSheet(document: PdfDocument, job: PrintJob): void {
  document.addPage();
  drawHeading(document, job.museum);
  const headerCells = COLUMNS.map(({ title }): Paragraph[] => [
    { text: title, font: 'semibold', fontSize: 9, color: 'overline' },
  ]);
  drawRow(document, headerCells, TABLE_TOP, HEADER_ROW_HEIGHT);

  job.objectLocations.forEach(({ object, sculpture }, index) => {
    const cells: Paragraph[][] = [
      [{ text: String(index + 1), font: 'regular', fontSize: 11, color: 'textSecondary' }],
      createBilingualCell(getBilingualTexts(object, 'name')),
      createBilingualCell(getBilingualTexts(sculpture, 'title')),
      createBilingualCell(getBilingualTexts(sculpture, 'room')),
      [{ text: sculpture.plaqueCode, font: 'bold', fontSize: 18, color: 'text' }],
    ];
    drawRow(document, cells, TABLE_TOP + HEADER_ROW_HEIGHT + index * ROW_HEIGHT, ROW_HEIGHT);
  });
}
