import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';
import sharp from 'sharp';

/** pdf.js is an ES module that Jest cannot import, hence the child process. */
async function runPdfCommand(...args) {
  const {stdout} = await promisify(execFile)(
    process.execPath,
    [path.join(__dirname, 'pdfCommand.mjs'), ...args.map(String)],
    {encoding: 'buffer', maxBuffer: Infinity},
  );
  return stdout;
}

/**
 * Resolves to `{pageCount, text, pages: [{width, height, text, textItems,
 * images}]}`. A text item is `{text, x, y, width, height}`; an image is `{x, y,
 * width, height, pixelWidth, pixelHeight}`, before any clipping. Positions
 * are in points from the page's top left corner.
 */
export async function readPdf(pdfPath) {
  const pages = JSON.parse(await runPdfCommand('read', pdfPath));
  const text = pages.map(page => page.text).join(' ');
  return {pageCount: pages.length, text, pages};
}

/**
 * Resolves to `{png, getPixel}`. `getPixel(x, y)` takes points, as `readPdf`
 * returns them, and gives `[red, green, blue]`.
 */
export async function renderPdfPage(pdfPath, {pageIndex = 0, scale = 1} = {}) {
  const png = await runPdfCommand('render', pdfPath, pageIndex, scale);
  const {data, info} = await sharp(png)
    .raw()
    .toBuffer({resolveWithObject: true});

  function getPixel(x, y) {
    const index = Math.floor(y * scale) * info.width + Math.floor(x * scale);
    const offset = index * info.channels;
    return [...data.subarray(offset, offset + 3)];
  }
  return {png, getPixel};
}
