import { MAX_PART_COUNT } from '@/domain/creation';
import { createModelLibraryLoader } from '@/rendering/three/model-library-loader';

import { measureDuration, type CheckContext } from './check-context';
import { createResult, type CheckResult } from './check-result';
import { createProbeFigure } from './probe-figure';
import { inspectThumbnail } from './thumbnail-pixels';

/** Below the 30 to which a power-saving mode limits a device. */
const MIN_FRAMES_PER_SECOND = 25;

export async function checkModels(context: CheckContext): Promise<CheckResult> {
  const { content, assetReader, loadModelLibrary } = context;
  await loadModelLibrary();
  // The app's loader keeps its result, so only a new one shows how long loading takes.
  const durationMs = await measureDuration(context, createModelLibraryLoader(content, assetReader));
  return createResult({ type: 'models', modelCount: content.objects.length, durationMs }, null);
}

export async function checkFrameRate({ waitForFrameRate }: CheckContext): Promise<CheckResult> {
  const framesPerSecond = Math.round(await waitForFrameRate());
  return createResult(
    { type: 'frameRate', partCount: MAX_PART_COUNT, framesPerSecond },
    framesPerSecond < MIN_FRAMES_PER_SECOND ? 'frameRateLow' : null,
  );
}

export async function checkThumbnail(context: CheckContext): Promise<CheckResult> {
  const { content, thumbnailStorage, generateId } = context;
  // No creation names this file, so the Studio deletes it if the app ends before this check does.
  const fileName = `${generateId()}.png`;
  const durationMs = await measureDuration(context, () =>
    thumbnailStorage.writeThumbnail(fileName, createProbeFigure(content), 0),
  );
  try {
    const { coverage, showsFigure } = inspectThumbnail(await thumbnailStorage.readPixels(fileName));
    return createResult(
      { type: 'thumbnail', coverage, durationMs },
      showsFigure ? null : 'thumbnailBlank',
    );
  } finally {
    await thumbnailStorage.deleteThumbnail(fileName);
  }
}
