import {seedSampleLibrary} from '../../../dev/sampleData/seedSampleLibrary';
import {launchApp} from '../support/launchApp';
import {readPdf} from '../support/readPdf';
import {
  openPreview,
  sendToClient,
  waitForPreview,
} from '../support/reportSteps';

const LETTER = {width: 612, height: 792};
/** The heading is higher than the footer, so the halves meet slightly below the middle. */
const HALF_PAGE_TOLERANCE = 20;

test('Letter and large photo give Letter pages with one labelled photo per half page', async () => {
  const app = await launchApp({
    seed(services) {
      services.device.setLocale('en-GB');
      return seedSampleLibrary(services);
    },
  });
  const {page, seeded} = app;
  const job = seeded.jobs.ready;
  await openPreview(app, job);

  await page.getByRole('radio', {name: 'Letter'}).click();
  await page.getByRole('radio', {name: 'Large photo'}).click();
  await waitForPreview(page, 'Checklists and notes');
  const {pages} = await readPdf((await sendToClient(app)).path);

  pages.forEach(pdfPage => expect(pdfPage).toMatchObject(LETTER));
  const middle = LETTER.height / 2;
  for (const {images, textItems} of pages.slice(1, 1 + job.photoPairs.length)) {
    const getLabelY = label => textItems.find(item => item.text === label).y;
    const [before, after] = images;
    expect(images).toHaveLength(2);
    expect(before.y + before.height).toBeLessThan(middle + HALF_PAGE_TOLERANCE);
    expect(after.y).toBeGreaterThan(middle - HALF_PAGE_TOLERANCE);
    expect(getLabelY('BEFORE')).toBeLessThan(middle);
    expect(getLabelY('AFTER')).toBeGreaterThan(middle);
    for (const {width, height, pixelWidth, pixelHeight} of images) {
      expect(height).toBeGreaterThan(middle * 0.75);
      expect(width / height).toBeCloseTo(pixelWidth / pixelHeight, 1);
    }
  }
  expect(pages.at(-1).text).toContain(
    `Page ${pages.length} of ${pages.length}`,
  );
});
