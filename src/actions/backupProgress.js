import {assertNotCancelled} from '../utils/cancellation';

/**
 * How a caller follows and cancels an export or an import.
 * @typedef {{signal?: AbortSignal, onProgress?: (percentage: number) => void}} TaskOptions
 */

/**
 * Returns the progress callback of src/backup. It passes on whole percentages
 * only, which limits renders, and throws once `signal` is aborted.
 * @param {TaskOptions} options
 */
export function createProgressReporter({signal, onProgress} = {}) {
  let lastPercentage = 0;
  return function reportProgress(fraction) {
    assertNotCancelled(signal);
    const percentage = Math.floor(fraction * 100);
    if (percentage > lastPercentage) {
      lastPercentage = percentage;
      onProgress?.(percentage);
    }
  };
}
