const MAX_SCROLL_POINTS_PER_MS = 0.6;

/** The index of the row at `index` while the row at `fromIndex` hovers over `toIndex`. */
export function getDisplacedIndex(index: number, fromIndex: number, toIndex: number): number {
  'worklet';
  if (fromIndex < index && index <= toIndex) {
    return index - 1;
  }
  if (toIndex <= index && index < fromIndex) {
    return index + 1;
  }
  return index;
}

/**
 * Points per millisecond, negative upward. The speed grows from zero as the dragged row, whose top
 * edge is at `rowTop` in the viewport, comes within one `rowPitch` of either edge.
 */
export function getAutoScrollSpeed(
  rowTop: number,
  rowPitch: number,
  viewportHeight: number,
): number {
  'worklet';
  const topOverlap = Math.max(0, rowPitch - rowTop);
  const bottomOverlap = Math.max(0, rowTop + 2 * rowPitch - viewportHeight);
  const speedFraction = Math.max(-1, Math.min(1, (bottomOverlap - topOverlap) / rowPitch));
  return speedFraction * MAX_SCROLL_POINTS_PER_MS;
}
