/** Short enough that a touch on Cancel feels immediate. */
const MAX_BLOCKING_MS = 30;

/**
 * Calls `visit(item, index)` for each item and yields to the event loop every
 * MAX_BLOCKING_MS, so that touches are handled during long work.
 * @param {(fraction: number) => void} onProgress Called after each yield; may throw to cancel.
 */
export async function forEachWithYield(items, onProgress, visit) {
  let resumedAt = Date.now();
  for (let index = 0; index < items.length; index += 1) {
    if (Date.now() - resumedAt >= MAX_BLOCKING_MS) {
      await new Promise(resolve => setTimeout(resolve, 0));
      onProgress(index / items.length);
      resumedAt = Date.now();
    }
    visit(items[index], index);
  }
}
