const MAX_SCROLL_POINTS_PER_MS = 0.6;
const EDGE_ZONE = 48;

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
 * Points per millisecond, negative upward. The speed grows from zero as the dragged row nears the
 * viewport edge that the finger has moved towards. The gaps lie between the row and those edges.
 */
export function getAutoScrollSpeed(
  translationY: number,
  topGap: number,
  bottomGap: number,
): number {
  'worklet';
  const gap = translationY < 0 ? topGap : bottomGap;
  const overlap = Math.min(Math.max(0, EDGE_ZONE - gap), Math.abs(translationY), EDGE_ZONE);
  return Math.sign(translationY) * (overlap / EDGE_ZONE) * MAX_SCROLL_POINTS_PER_MS;
}
