/**
 * Calls `visit(item, index)` for each item and yields to the event loop after
 * every `batchSize` items, so that touches are handled during long work.
 * @param {(fraction: number) => void} options.onProgress May throw to cancel.
 */
export async function forEachWithYield(items, {batchSize, onProgress}, visit) {
  for (let index = 0; index < items.length; index += 1) {
    if (index > 0 && index % batchSize === 0) {
      await new Promise(resolve => setTimeout(resolve, 0));
      onProgress(index / items.length);
    }
    visit(items[index], index);
  }
}
