import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';
import sharp from 'sharp';

import { drawCaption, type CaptionMuseum } from './draw-caption';
import { drawFrontDeskSheet } from './draw-front-desk-sheet';
import { drawCropMarks, drawMountingNote, drawScaleBar } from './draw-print-marks';
import type { PdfDocument } from './drawing';
import {
  CAPTION_HEIGHT,
  getMaxMarkerWidthCm,
  getPlaqueSize,
  POINTS_PER_MM,
  PAGE_WIDTH,
  PLAQUE_AREA,
  type Size,
} from './plaque-size';
import type { Plaque, PrintJob } from './print-job';

interface PrintableMarker extends Size {
  jpeg: Buffer;
}

// 305 dpi.
const MAX_PIXELS_PER_CM = 120;
const PLAQUE_GAP = 20 * POINTS_PER_MM;

async function prepareMarker({ sculptureId, marker }: Plaque): Promise<PrintableMarker | null> {
  if (!marker) {
    return null;
  }
  const { autoOrient: imageSize } = await sharp(marker.image).metadata();
  const maxWidthCm = getMaxMarkerWidthCm({ widthPx: imageSize.width, heightPx: imageSize.height });
  if (marker.widthCm > maxWidthCm) {
    throw new RangeError(
      `widthCm ${marker.widthCm} of sculpture "${sculptureId}" exceeds the A4 maximum ${maxWidthCm}`,
    );
  }
  const jpeg = await sharp(marker.image)
    .autoOrient()
    .resize({ width: Math.round(marker.widthCm * MAX_PIXELS_PER_CM), withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 88 })
    .toBuffer();
  const width = marker.widthCm * 10 * POINTS_PER_MM;
  return { jpeg, width, height: (width * imageSize.height) / imageSize.width };
}

function drawPlaque(
  document: PdfDocument,
  plaque: Plaque,
  museum: CaptionMuseum,
  marker: PrintableMarker | null,
  y: number,
): void {
  const { width, height, padding } = getPlaqueSize(marker);
  const box = { x: (PAGE_WIDTH - width) / 2, y, width, height };
  if (marker) {
    const { jpeg, ...markerSize } = marker;
    document.image(jpeg, (PAGE_WIDTH - marker.width) / 2, y + padding, markerSize);
  }
  drawCaption(document, plaque, museum, {
    x: box.x + padding,
    y: y + height - CAPTION_HEIGHT,
    width: width - 2 * padding,
    height: CAPTION_HEIGHT,
  });
  drawCropMarks(document, box);
  drawMountingNote(document, plaque, box);
}

/** Returns an A4 PDF: the plaques at true size, as many to a page as fit, then the front-desk sheet. */
export async function renderPlaques(job: PrintJob): Promise<Buffer> {
  const document = new PDFDocument({
    size: 'A4',
    margin: 0,
    autoFirstPage: false,
    info: { Title: 'Findling plaques' },
  });

  const { logo } = job.museum;
  // PDFKit reads only PNG and JPEG. It embeds a data URI once, however often it is drawn.
  const logoUri =
    logo && `data:image/png;base64,${(await sharp(logo).png().toBuffer()).toString('base64')}`;
  const museum = { ...job.museum, logoUri };

  let y = Infinity;
  for (const plaque of job.plaques) {
    const marker = await prepareMarker(plaque);
    const { height } = getPlaqueSize(marker);
    if (y + height > PLAQUE_AREA.top + PLAQUE_AREA.height) {
      drawScaleBar(document.addPage());
      y = PLAQUE_AREA.top;
    }
    drawPlaque(document, plaque, museum, marker, y);
    y += height + PLAQUE_GAP;
  }
  if (job.objectLocations.length > 0) {
    drawFrontDeskSheet(document, job);
  }

  document.end();
  return buffer(document);
}
