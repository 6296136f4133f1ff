import { ViroARTrackingTargets } from '@reactvision/react-viro';

import type { Sculpture } from '@/domain/content';

// Sculpture ids are free text; plaque codes are unique digits.
export function getTargetName(sculpture: Sculpture): string {
  return `marker_${sculpture.plaqueCode}`;
}

function hasMarker(sculpture: Sculpture): boolean {
  return sculpture.markerImage !== null;
}

/** Call once: Viro decodes every image, and keeps it for the life of the process. */
export function createMarkerTargets(sculptures: readonly Sculpture[]): void {
  const targets = sculptures.filter(hasMarker).map((sculpture) => [
    getTargetName(sculpture),
    // Android throws without `orientation`.
    { source: sculpture.markerImage, physicalWidth: sculpture.markerWidthM, orientation: 'Up' },
  ]);
  ViroARTrackingTargets.createTargets(Object.fromEntries(targets));
}

/** The hinted sculpture, the other sculptures with objects, then the rest. */
export function getRegistrationOrder(
  sculptures: readonly Sculpture[],
  hintedSculptureId: string | null,
): Sculpture[] {
  const getRank = ({ id, hiddenObjectId }: Sculpture): number => {
    if (id === hintedSculptureId) {
      return 0;
    }
    return hiddenObjectId === null ? 2 : 1;
  };
  return sculptures.filter(hasMarker).sort((first, second) => getRank(first) - getRank(second));
}
