import {t} from '../../languages/i18n';
import {assertNotCancelled, rejectOnCancel} from '../../utils/cancellation';
import {createTaskQueue} from '../../utils/createTaskQueue';
import {isDiskFullError, UserError} from '../../utils/UserError';

/** iOS has no timeout of its own. */
export const PDF_TIMEOUT_MS = 120_000;

/** A second concurrent call of the native generator corrupts the first. */
const enqueuePrint = createTaskQueue();

/** The generator cannot be stopped, so a file that arrives too late is removed. */
async function generateWithTimeout(
  {pdfGenerator, fileSystem},
  request,
  signal,
) {
  assertNotCancelled(signal);
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    const error = new Error(`generatePdf exceeded ${PDF_TIMEOUT_MS} ms`);
    timer = setTimeout(() => reject(error), PDF_TIMEOUT_MS);
  });
  const generation = pdfGenerator.generatePdf(request);
  try {
    const path = await Promise.race([generation, timeout]);
    if ((await fileSystem.getFileSize(path)) === 0) {
      throw new Error(`generatePdf wrote an empty file ${path}`);
    }
    assertNotCancelled(signal);
    return path;
  } catch (error) {
    generation.then(path => fileSystem.remove(path)).catch(() => {});
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Resolves to the path of a PDF in the cache.
 * @param {{html: string, width: number, height: number}} request
 */
export async function printPdf(services, request, signal) {
  try {
    return await rejectOnCancel(
      enqueuePrint(() => generateWithTimeout(services, request, signal)),
      signal,
    );
  } catch (error) {
    if (signal?.aborted || isDiskFullError(error)) {
      throw error;
    }
    throw new UserError(`PDF generation failed: ${error.message}`, {
      userMessage: t('reportPreview.pdfFailed'),
      cause: error,
    });
  }
}
