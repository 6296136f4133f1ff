import { runWithFigureRenderer } from '@/tools/art/photo/figure-renderer';
import { createGeometryLookup } from '@/tools/art/photo/mesh-geometry';
import { readMeshes } from '@/tools/art/photo/source-assets';
import { addWall } from '@/tools/art/photo/wall';
import { readSourceSheet, writeSourceFile } from '@/tools/art/sample-source';

import { assembleFigure } from './assemble-figure';
import { ROOMS } from './rooms/all-rooms';
import { ARTIST_STUDIO } from './rooms/artist-studio';

const PHOTO_SIZE = { widthPx: 800, heightPx: 1000 };
/** For a sculpture that hides an object: the content build cuts the close-up from this photo. */
const LARGE_PHOTO_SIZE = { widthPx: 2800, heightPx: 3500 };
const ELEVATION_DEGREES = 9;
const DEFAULT_AZIMUTH_DEGREES = 12;

export async function generatePhotos(): Promise<void> {
  const getGeometry = createGeometryLookup(await readMeshes());
  const largePhotoIds = readSourceSheet('objects.csv').map((row) => row.sculpture_id);

  await runWithFigureRenderer(async (renderFigure) => {
    for (const { wall, compositions } of [...ROOMS, ARTIST_STUDIO]) {
      for (const [id, composition] of Object.entries(compositions)) {
        const figurePng = await renderFigure({
          ...(largePhotoIds.includes(id) ? LARGE_PHOTO_SIZE : PHOTO_SIZE),
          parts: assembleFigure(composition, getGeometry),
          plinth: 'tall',
          azimuthDegrees: composition.azimuth ?? DEFAULT_AZIMUTH_DEGREES,
          elevationDegrees: ELEVATION_DEGREES,
        });
        await writeSourceFile(`photos/${id}.jpg`, await addWall(figurePng, wall));
      }
    }
  });
}
