/** Items' sort positions, by content id. */
export type Positions = Record<string, number>;

/**
 * What to store so that a list sorts as `order`, in which only `placedId` has moved. That item goes
 * halfway between its neighbours; once no number is left between them, all are numbered afresh.
 */
export function positionsToStore(stored: Positions, order: string[], placedId: string): Positions {
  const index = order.indexOf(placedId);
  const [previous, next] = [stored[order[index - 1] ?? ''], stored[order[index + 1] ?? '']];
  const low = previous ?? (next ?? 0) - 2;
  const high = next ?? low + 2;
  const middle = (low + high) / 2;
  if (low < middle && middle < high) return { [placedId]: middle };
  return Object.fromEntries(order.map((id, position) => [id, position]));
}
