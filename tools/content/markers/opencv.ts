import { createRequire } from 'node:module';

import type * as OpenCvModule from '@techstark/opencv-js';

export type OpenCv = typeof OpenCvModule;

/** Registers an object on OpenCV's heap, which is not garbage collected, for deletion. */
export type TrackObject = <Handle extends { delete(): void }>(handle: Handle) => Handle;

// `cv` has a `then` method that yields `cv` again, so a promise must never resolve to it directly.
let runtime: Promise<{ cv: OpenCv }> | undefined;

// Loaded on first use: start-up takes a CPU second, and cached markers do not need it.
function loadRuntime(): Promise<{ cv: OpenCv }> {
  return new Promise((resolve) => {
    const cv = createRequire(__filename)('@techstark/opencv-js');
    cv.onRuntimeInitialized = () => resolve({ cv });
  });
}

/** Runs the synchronous `operation`, then deletes every object that it passed to `track`. */
export async function runOpenCv<Result>(
  operation: (cv: OpenCv, track: TrackObject) => Result,
): Promise<Result> {
  runtime ??= loadRuntime();
  const { cv } = await runtime;
  const handles: { delete(): void }[] = [];
  try {
    return operation(cv, (handle) => {
      handles.push(handle);
      return handle;
    });
  } finally {
    handles.forEach((handle) => handle.delete());
  }
}
