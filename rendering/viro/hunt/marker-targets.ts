import { ViroARTrackingTargets } from '@reactvision/react-viro';

import type { Sculpture } from '@/domain/content';

// Sculpture ids are free text; plaque codes are unique digits.
export function getTargetName(sculpture: Sculpture): string {
  return `marker_${sculpture.plaqueCode}`;
}

/** Call once: Viro decodes every image, and keeps it for the life of the process. */
export function createMarkerTargets(sculptures: readonly Sculpture[]): void {
  const targets = sculptures
    .filter(({ markerImage }) => markerImage !== null)
    .map((sculpture) => [
      getTargetName(sculpture),
      // Android throws without `orientation`.
      { source: sculpture.markerImage, physicalWidth: sculpture.markerWidthM, orientation: 'Up' },
    ]);
  ViroARTrackingTargets.createTargets(Object.fromEntries(targets));
}
