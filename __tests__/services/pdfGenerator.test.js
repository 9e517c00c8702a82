import {
  expectCacheFile,
  fillDisk,
  PLATFORMS,
  setPlatform,
  writeTemporaryFile,
} from './support/phone';
import {generatePDF} from 'react-native-html-to-pdf';
import {pdfGenerator} from '../../src/services/pdfGenerator';
import {
  createNativeError,
  iosTemporaryDirectory,
} from './support/mockReactNativeFs';

jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));

const PAGE = {html: '<p>Report</p>', width: 595, height: 842};

function setGeneratedFile() {
  const filePath = writeTemporaryFile('id.pdf', '%PDF');
  generatePDF.mockResolvedValue({filePath, numberOfPages: '1', base64: ''});
}

test('asks for white, unpadded pages in private storage', async () => {
  setGeneratedFile();
  await pdfGenerator.generatePdf(PAGE);
  expect(generatePDF).toHaveBeenCalledWith({
    ...PAGE,
    padding: 0,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
});

test.each(PLATFORMS)('on %s returns a path in the cache', async platform => {
  setPlatform(platform);
  setGeneratedFile();
  expectCacheFile(await pdfGenerator.generatePdf(PAGE), 'id.pdf', '%PDF');
});

test('reports the unchecked write of a full iPhone as ENOSPC', async () => {
  fillDisk();
  generatePDF.mockResolvedValue({filePath: `${iosTemporaryDirectory}/id.pdf`});
  await expect(pdfGenerator.generatePdf(PAGE)).rejects.toMatchObject({
    code: 'ENOSPC',
  });
});

test('rejects when the native conversion times out', async () => {
  const error = createNativeError('PDF_CONVERSION_TIMEOUT', 'Timed out');
  generatePDF.mockRejectedValue(error);
  await expect(pdfGenerator.generatePdf(PAGE)).rejects.toBe(error);
});
