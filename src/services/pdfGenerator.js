import {generatePDF} from 'react-native-html-to-pdf';
import {reportColors} from '../theme';
import {moveToCache} from './moveToCache';
import {runWrite} from './writeErrors';

async function generatePdf({html, width, height}) {
  // Without `fileName` and `directory` the output is private and uniquely named.
  const {filePath} = await generatePDF({
    html,
    width,
    height,
    padding: 0,
    bgColor: reportColors.paper,
    shouldPrintBackgrounds: true,
  });
  return moveToCache(filePath);
}

export const pdfGenerator = {
  generatePdf: options => runWrite(() => generatePdf(options)),
};
