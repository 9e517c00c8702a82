import {t} from '../../languages/i18n';
import {PAPER_SIZES} from '../../report/geometry';
import {MAX_HTML_BYTES, MAX_PDF_BYTES} from '../../report/imageBudget';
import {renderReport} from '../../report/renderReport';
import {UserError} from '../../utils/UserError';
import {createImageCache} from './createImageCache';
import {prepareImages} from './prepareImages';
import {printPdf} from './printPdf';
import {selectReportNumber, selectReportSource} from './sendSelectors';

const MAX_PRINT_COUNT = 3;
const REPRINT_TARGET_BYTES = MAX_PDF_BYTES * 0.8;

function createSizeError(name, {byteCount, maxBytes}) {
  return new UserError(
    `The ${name} has ${byteCount} bytes; the limit is ${maxBytes}`,
    {userMessage: t('reportPreview.tooLarge')},
  );
}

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

const printReport =
  (source, options) =>
  async (dispatch, _getState, {services}) => {
    const {paper, layout, reportNumber, signal} = options;
    const {content, copies, unreadableUris} = await dispatch(
      prepareImages(source, options),
    );
    const images = await readDataUris(services.fileSystem, copies);
    const {html, pageCount} = renderReport(content, {
      paper,
      layout,
      reportNumber,
      images,
    });
    const byteCount = new TextEncoder().encode(html).length;
    if (byteCount > MAX_HTML_BYTES) {
      throw createSizeError('HTML', {byteCount, maxBytes: MAX_HTML_BYTES});
    }
    const path = await printPdf(
      services,
      {html, ...PAPER_SIZES[paper]},
      signal,
    );
    return {path, pageCount, unreadableUris};
  };

/** The image budget assumes that JPEGs are embedded unchanged. Where a generator re-encodes them, fewer pixels are needed. */
const printWithinLimit =
  (source, options) =>
  async (dispatch, _getState, {services: {fileSystem}}) => {
    let edgeScale = 1;
    let byteCount;
    for (
      let attemptIndex = 0;
      attemptIndex < MAX_PRINT_COUNT;
      attemptIndex += 1
    ) {
      const pdf = await dispatch(printReport(source, {...options, edgeScale}));
      byteCount = await fileSystem.getFileSize(pdf.path);
      if (byteCount <= MAX_PDF_BYTES) {
        return pdf;
      }
      await fileSystem.remove(pdf.path);
      edgeScale *= Math.sqrt(REPRINT_TARGET_BYTES / byteCount);
    }
    throw createSizeError('PDF', {byteCount, maxBytes: MAX_PDF_BYTES});
  };

/**
 * Writes a job's report as a PDF in the cache, without sending or recording it.
 * @param [options.imageCache] Copies to reuse; by default they are made and removed.
 * @param {AbortSignal} [options.signal]
 * @param {Function} [options.onProgress] See `prepareImages`.
 * @returns {Promise<{path: string, pageCount: number, unreadableUris: string[]}>}
 */
export const writeReportPdf =
  ({imageCache, ...options}) =>
  async (dispatch, getState, {services, files}) => {
    const source = selectReportSource(getState(), options.jobId);
    const reportNumber = selectReportNumber(getState(), options);
    const cache = imageCache ?? createImageCache({services, files});
    try {
      return await files.retainFilesDuring(() =>
        dispatch(
          printWithinLimit(source, {
            ...options,
            reportNumber,
            imageCache: cache,
          }),
        ),
      );
    } finally {
      if (!imageCache) {
        await cache.dispose();
      }
    }
  };
