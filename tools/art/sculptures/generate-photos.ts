import { runWithFigureRenderer } from '../photo/figure-renderer';
import { addWall } from '../photo/wall';
import { readSourceSheet, writeSourceFile } from '../sample-source';
import { assembleFigure } from './assemble-figure';
import { ROOMS } from './rooms/all-rooms';
import { ARTIST_STUDIO } from './rooms/artist-studio';

const PHOTO_SIZE = { widthPx: 800, heightPx: 1000 };
/** For a sculpture that hides an object: the content build cuts the close-up from this photo. */
const LARGE_PHOTO_SIZE = { widthPx: 2800, heightPx: 3500 };
const ELEVATION_DEGREES = 9;
const DEFAULT_AZIMUTH_DEGREES = 12;

export async function generatePhotos(): Promise<void> {
  const largePhotoIds = readSourceSheet('objects.csv').map((row) => row.sculpture_id);

  await runWithFigureRenderer(async (renderer) => {
    for (const { wall, compositions } of [...ROOMS, ARTIST_STUDIO]) {
      for (const [id, composition] of Object.entries(compositions)) {
        const figurePng = await renderer.renderFigure({
          ...(largePhotoIds.includes(id) ? LARGE_PHOTO_SIZE : PHOTO_SIZE),
          parts: assembleFigure(composition),
          plinth: 'tall',
          azimuthDegrees: composition.azimuth ?? DEFAULT_AZIMUTH_DEGREES,
          elevationDegrees: ELEVATION_DEGREES,
        });
        await writeSourceFile(`photos/${id}.jpg`, await addWall(figurePng, wall));
      }
    }
  });
}
