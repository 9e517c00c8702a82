import sharp from 'sharp';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {
  createTemporaryDirectory,
  removeDirectory,
} from '../../dev/temporaryDirectory';
import {readPdf, renderPdfPage} from '../e2e/support/readPdf';

let dataDirectory;
let pdfPath;
let pdf;

beforeAll(async () => {
  dataDirectory = createTemporaryDirectory();
  const create = {width: 40, height: 20, channels: 3, background: 'blue'};
  const png = await sharp({create}).png().toBuffer();
  pdfPath = await createFakeServices({dataDirectory}).pdfGenerator.generatePdf({
    html: `<body style="margin: 0"><p style="break-after: page">Cover</p>
      <img style="margin: 30pt 60pt; width: 120pt"
        src="data:image/png;base64,${png.toString('base64')}">`,
    width: 612,
    height: 792,
  });
  pdf = await readPdf(pdfPath);
});

afterAll(() => removeDirectory(dataDirectory));

test('reads the size and text of each page', () => {
  expect(pdf.pages).toMatchObject([
    {width: 612, height: 792, text: 'Cover'},
    {width: 612, height: 792, text: ''},
  ]);
});

test('reads the position of an image', () => {
  expect(pdf.pages[1].images).toEqual([
    {
      x: expect.closeTo(60),
      y: expect.closeTo(30),
      width: expect.closeTo(120),
      height: expect.closeTo(60),
      pixelWidth: 40,
      pixelHeight: 20,
    },
  ]);
});

test('renders the pixels of a page', async () => {
  const {getPixel} = await renderPdfPage(pdfPath, {pageIndex: 1});

  expect(getPixel(120, 60)).toEqual([0, 0, 255]);
});
