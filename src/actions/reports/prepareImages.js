import {t} from '../../languages/i18n';
import {buildReportContent} from '../../report/content';
import {getImageBudget, LOGO_ENCODING} from '../../report/imageBudget';
import {assertNotCancelled} from '../../utils/cancellation';
import {UserError} from '../../utils/UserError';
import {sumBy} from '../../utils/collections';

/** Each report of progress renders the screen, whose cost grows with the job. */
const MAX_PROGRESS_STEP_COUNT = 50;

async function copyImages(
  content,
  {imageCache, edgeScale, signal, onProgress},
) {
  const {imageBytes, encodings, printCounts} = getImageBudget(
    content,
    edgeScale,
  );
  const copies = new Map();
  let remainingBytes = imageBytes;
  let remainingPrintCount = sumBy([...printCounts], ([, count]) => count);

  if (content.logoUri) {
    const logo = await imageCache.getCopy(content.logoUri, {
      encodings: [LOGO_ENCODING],
    });
    copies.set(content.logoUri, logo);
    remainingBytes -= logo?.size ?? 0;
  }
  const progressInterval = Math.ceil(
    printCounts.size / MAX_PROGRESS_STEP_COUNT,
  );
  for (const [doneCount, [uri, printCount]] of [...printCounts].entries()) {
    assertNotCancelled(signal);
    if (doneCount % progressInterval === 0) {
      onProgress?.({doneCount, totalCount: printCounts.size});
    }
    // What a plain photo leaves of its share goes to the photos after it.
    const maxBytes = remainingBytes / remainingPrintCount;
    const copy = await imageCache.getCopy(uri, {encodings, maxBytes});
    copies.set(uri, copy);
    remainingBytes -= (copy?.size ?? 0) * printCount;
    remainingPrintCount -= printCount;
  }
  assertNotCancelled(signal);
  return copies;
}

/**
 * Makes the copies that a report embeds, within its size limit.
 * @param source The result of `selectReportSource`.
 * @param options `imageCache`, and optionally `edgeScale`, `signal` and `onProgress({doneCount, totalCount})`.
 * @returns {Promise<{content, copies: Map, unreadableUris: string[]}>} `content` omits unreadable images.
 */
export const prepareImages =
  ({records, content}, options) =>
  async (_dispatch, _getState, {files}) => {
    if (content.rooms.length === 0) {
      throw new UserError(`Job ${records.job.id} has no rooms`, {
        userMessage: t('reportPreview.noRooms.message'),
      });
    }
    const entries = [
      ...(await files.retainFilesDuring(() => copyImages(content, options))),
    ];
    const unreadableUris = entries
      .filter(([, copy]) => !copy)
      .map(([uri]) => uri);
    return {
      content: buildReportContent(records, unreadableUris),
      copies: new Map(entries.filter(([, copy]) => copy)),
      unreadableUris,
    };
  };
