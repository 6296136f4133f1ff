/** Clamps `toIndex` to the bounds of `hintOrder`. */
export function moveHint(
  hintOrder: readonly string[],
  objectId: string,
  toIndex: number,
): string[] {
  if (!hintOrder.includes(objectId)) {
    throw new Error(`objectId "${objectId}" is not in hintOrder`);
  }
  const nextOrder = hintOrder.filter((id) => id !== objectId);
  nextOrder.splice(Math.max(0, toIndex), 0, objectId);
  return nextOrder;
}

/** Returns a permutation of `objectIds`: those in `savedOrder` first, then the remainder. */
export function reconcileHintOrder(
  savedOrder: readonly unknown[],
  objectIds: readonly string[],
): string[] {
  const savedIds = savedOrder.filter(
    (id): id is string => typeof id === 'string' && objectIds.includes(id),
  );
  return [...new Set([...savedIds, ...objectIds])];
}
