// Usage: pdfCommand.mjs read FILE | render FILE PAGE_INDEX SCALE
import fs from 'node:fs';
import {
  getDocument,
  OPS,
  Util,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Returns the bounding box of the unit square under `matrix`. */
function getBounds([a, b, c, d, e, f]) {
  return {
    x: e + Math.min(a, 0) + Math.min(c, 0),
    y: f + Math.min(b, 0) + Math.min(d, 0),
    width: Math.abs(a) + Math.abs(c),
    height: Math.abs(b) + Math.abs(d),
  };
}

async function listImages(page, viewport) {
  const {fnArray, argsArray} = await page.getOperatorList();
  const images = [];
  const savedMatrices = [];
  let matrix = viewport.transform;
  fnArray.forEach((operator, index) => {
    const args = argsArray[index];
    if ([OPS.save, OPS.paintFormXObjectBegin].includes(operator)) {
      savedMatrices.push(matrix);
      matrix = args?.[0] ? Util.transform(matrix, args[0]) : matrix;
    } else if ([OPS.restore, OPS.paintFormXObjectEnd].includes(operator)) {
      matrix = savedMatrices.pop();
    } else if (operator === OPS.transform) {
      matrix = Util.transform(matrix, args);
    } else if (operator === OPS.paintImageXObject) {
      const [, pixelWidth, pixelHeight] = args;
      images.push({...getBounds(matrix), pixelWidth, pixelHeight});
    }
  });
  return images;
}

function toTextItem({str, transform, width, height}, viewport) {
  const [, , , , x, baseline] = Util.transform(viewport.transform, transform);
  return {text: str, x, y: baseline - height, width, height};
}

async function readPage(page) {
  const viewport = page.getViewport({scale: 1});
  const {items} = await page.getTextContent();
  return {
    width: viewport.width,
    height: viewport.height,
    text: items
      .map(item => (item.hasEOL ? `${item.str} ` : item.str))
      .join('')
      .replace(/\s+/g, ' ')
      .trim(),
    textItems: items
      .filter(item => item.str.trim())
      .map(item => toTextItem(item, viewport)),
    images: await listImages(page, viewport),
  };
}

async function readPages(pdf) {
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    pages.push(await readPage(await pdf.getPage(pageNumber)));
  }
  return JSON.stringify(pages);
}

async function renderPage(pdf, pageIndex, scale) {
  const page = await pdf.getPage(pageIndex + 1);
  const viewport = page.getViewport({scale});
  const {canvas} = pdf.canvasFactory.create(
    Math.ceil(viewport.width),
    Math.ceil(viewport.height),
  );
  await page.render({canvas, viewport}).promise;
  return canvas.toBuffer('image/png');
}

const COMMANDS = {read: readPages, render: renderPage};

const [commandName, pdfPath, ...numbers] = process.argv.slice(2);
const pdfDocument = await getDocument({
  data: new Uint8Array(fs.readFileSync(pdfPath)),
  verbosity: VerbosityLevel.ERRORS,
}).promise;
process.stdout.write(
  await COMMANDS[commandName](pdfDocument, ...numbers.map(Number)),
);
