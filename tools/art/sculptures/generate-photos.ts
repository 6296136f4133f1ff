import { runWithFigureRenderer } from '@/tools/art/photo/figure-renderer';
import { createGeometryLookup } from '@/tools/art/photo/mesh-geometry';
import { readMeshes } from '@/tools/art/photo/source-assets';
import { addWall } from '@/tools/art/photo/wall';
import { writeProjectFile } from '@/tools/art/write-project-file';

import { assembleFigure } from './assemble-figure';
import { ROOMS } from './rooms/all-rooms';

const PHOTO_VIEW = { widthPx: 800, heightPx: 1000, elevationDegrees: 9 };
const DEFAULT_AZIMUTH_DEGREES = 12;

export async function generatePhotos(): Promise<void> {
  const getGeometry = createGeometryLookup(await readMeshes());

  await runWithFigureRenderer(async (renderFigure) => {
    for (const { wall, plinth, compositions } of ROOMS) {
      for (const [sculptureId, composition] of Object.entries(compositions)) {
        const figurePng = await renderFigure({
          ...PHOTO_VIEW,
          parts: assembleFigure(composition, getGeometry),
          plinth,
          azimuthDegrees: composition.azimuth ?? DEFAULT_AZIMUTH_DEGREES,
        });
        const photo = await addWall(figurePng, wall);
        await writeProjectFile(`content/source/photos/${sculptureId}.jpg`, photo);
      }
    }
  });
}
