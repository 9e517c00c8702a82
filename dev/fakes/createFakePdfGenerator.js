import {launchChromium} from '../launchChromium';
import {Access} from './faultInjector';

const POINTS_PER_INCH = 72;

/** Prints `html`, or the HTML file at `fileUrl`, and resolves to the bytes of the PDF. */
export async function printHtml({html, fileUrl, width, height}) {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await (fileUrl
      ? page.goto(fileUrl, {timeout: 0})
      : page.setContent(html, {timeout: 0}));
    return await page.pdf({
      width: `${width / POINTS_PER_INCH}in`,
      height: `${height / POINTS_PER_INCH}in`,
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}

export function createFakePdfGenerator({sandbox, injector}) {
  const requests = [];
  let isGenerating = false;

  const writePdf = injector.defineOperation(
    'pdfGenerator.generatePdf',
    Access.WRITE,
    async request => sandbox.writeCacheFile('.pdf', await printHtml(request)),
  );

  return {
    async generatePdf(request) {
      if (isGenerating) {
        throw new Error('generatePdf was called while another call is pending');
      }
      isGenerating = true;
      requests.push(request);
      try {
        return await writePdf(request);
      } finally {
        isGenerating = false;
      }
    },
    /** Each call's `{html, width, height}`, oldest first. */
    getRequests: () => [...requests],
  };
}
