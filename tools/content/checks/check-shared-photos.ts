import sharp from 'sharp';

import type { BuildCache } from '../pipeline/build-cache';
import { createPhotoStep } from '../pipeline/build-steps';
import { hasOutdatedPhoto, type ResolvedPlaque } from '../plaques/resolve-plaques';
import type { Problem } from '../problem';

const THUMBNAIL_SIDE_PX = 24;
// Of 255. A smaller JPEG copy differs by up to 15, and two of the sample's photos by over 130.
const MAX_CHANNEL_DIFFERENCE = 24;

interface MarkerPhoto extends ResolvedPlaque {
  /** Null when the marker was printed with a photo that the source no longer has. */
  thumbnail: Buffer | null;
}

/** Phones confuse markers that share a photo. Two that are both printed are left alone. */
export async function checkSharedPhotos(
  plaques: ResolvedPlaque[],
  cache: BuildCache,
): Promise<Problem[]> {
  const generatedPlaques = plaques
    .filter(({ sculpture }) => sculpture.markerOrigin === 'generated' && sculpture.photoPath)
    .sort((first, second) => Number(second.marker.isPrinted) - Number(first.marker.isPrinted));
  if (generatedPlaques.every(({ marker }) => marker.isPrinted)) {
    return [];
  }
  const photos: MarkerPhoto[] = await Promise.all(
    generatedPlaques.map(async (plaque) => ({
      ...plaque,
      thumbnail: hasOutdatedPhoto(plaque, cache) ? null : await getThumbnail(plaque, cache),
    })),
  );

  return photos.flatMap((photo, index) => {
    const other = photos.slice(0, index).find((earlier) => isSamePhoto(earlier, photo))?.sculpture;
    // A duplicate id is already a problem of its own.
    if (photo.marker.isPrinted || !other || other.id === photo.sculpture.id) {
      return [];
    }
    return {
      ...photo.sculpture.location,
      column: 'photo',
      message: `The marker of "${other.id}" in row ${other.location.row} shows the same photo, and a phone could mistake one for the other.`,
      remedy: 'Use each photo on one marker only. Until you have another, enter "none" in marker.',
    };
  });
}

async function getThumbnail({ sculpture }: ResolvedPlaque, cache: BuildCache): Promise<Buffer> {
  const photoPath = await cache.getResultPath(createPhotoStep(sculpture));
  const options = { fit: 'fill', fastShrinkOnLoad: false } as const;
  return cache.getResult({
    name: 'thumbnail',
    inputPaths: [photoPath],
    parameters: THUMBNAIL_SIDE_PX,
    run: () =>
      sharp(photoPath).resize(THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX, options).raw().toBuffer(),
  });
}

function isSamePhoto(first: MarkerPhoto, second: MarkerPhoto): boolean {
  const [firstPixels, secondPixels] = [first.thumbnail, second.thumbnail];
  return firstPixels && secondPixels
    ? firstPixels.every(
        (value, index) => Math.abs(value - secondPixels[index]) <= MAX_CHANNEL_DIFFERENCE,
      )
    : first.marker.photoHash === second.marker.photoHash;
}
