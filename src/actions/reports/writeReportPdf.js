import {PAPER_SIZES} from '../../report/geometry';
import {renderReport} from '../../report/renderReport';
import {createImageCache} from './createImageCache';
import {prepareImages} from './prepareImages';
import {printPdf} from './printPdf';
import {selectReportNumber, selectReportSource} from './reportSelectors';

/** On an iPhone the generator cannot load `file://` images. */
async function readDataUris(fileSystem, copies) {
  const images = new Map();
  for (const [uri, copy] of copies) {
    const base64 = await fileSystem.readBase64(copy.path);
    images.set(uri, {
      ...copy,
      source: `data:${copy.mimeType};base64,${base64}`,
    });
  }
  return images;
}

/**
 * Writes a job's report as a PDF in the cache, without sending or recording it.
 * @param [options.imageCache] Copies to reuse; by default they are made and removed.
 * @param {AbortSignal} [options.signal]
 * @param {Function} [options.onProgress] See `prepareImages`.
 * @returns {Promise<{path: string, pageCount: number, unreadableUris: string[]}>}
 */
export const writeReportPdf =
  ({jobId, paper, layout, imageCache, signal, onProgress}) =>
  async (dispatch, getState, {services, files}) => {
    const state = getState();
    const reportNumber = selectReportNumber(state, {jobId, paper, layout});
    const cache = imageCache ?? createImageCache({services, files});
    try {
      const {content, copies, unreadableUris} = await dispatch(
        prepareImages(selectReportSource(state, jobId), {
          imageCache: cache,
          signal,
          onProgress,
        }),
      );
      const images = await readDataUris(services.fileSystem, copies);
      const {html, pageCount} = renderReport(content, {
        paper,
        layout,
        reportNumber,
        images,
      });
      const path = await printPdf(
        services,
        {html, ...PAPER_SIZES[paper]},
        signal,
      );
      return {path, pageCount, unreadableUris};
    } finally {
      if (!imageCache) {
        await cache.dispose();
      }
    }
  };
