import {Buffer} from 'buffer';

import {estimateTextBytes} from '../../report/imageBudget';
import {renderReport} from '../../report/renderReport';

/**
 * Writes the pages of a prepared report as an HTML file in `imageCache`.
 * @param prepared The result of `prepareImages`.
 * @returns {Promise<{htmlPath, pageCount, estimatedBytes}>}
 */
export const writePreview =
  ({content, copies}, {imageCache, ...format}) =>
  async (_dispatch, _getState, {services: {fileSystem}}) => {
    const images = new Map();
    let estimatedBytes = estimateTextBytes(content);
    for (const [uri, copy] of copies) {
      images.set(uri, {...copy, source: fileSystem.getDisplayUri(copy.path)});
      estimatedBytes += copy.size;
    }
    const {html, pageCount} = renderReport(content, {
      ...format,
      images,
      isPreview: true,
    });
    const htmlPath = await imageCache.createPath('html');
    const bytes = Buffer.from(new TextEncoder().encode(html));
    await fileSystem.writeBase64(htmlPath, bytes.toString('base64'));
    return {htmlPath, pageCount, estimatedBytes};
  };
