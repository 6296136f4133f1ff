const MAX_SCROLL_POINTS_PER_MS = 0.6;
const EDGE_ZONE = 48;

/** `rowIds` with the dragged row at the index that is nearest to its `top`. */
export function getDisplayedIds(
  rowIds: string[],
  drag: { rowId: string; top: number } | null,
  rowPitch: number,
): string[] {
  'worklet';
  if (!drag) {
    return rowIds;
  }
  const displayedIds = rowIds.filter((id) => id !== drag.rowId);
  displayedIds.splice(Math.round(drag.top / rowPitch), 0, drag.rowId);
  return displayedIds;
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
