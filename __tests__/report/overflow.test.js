import fc from 'fast-check';

import {launchChromium} from '../../dev/launchChromium';
import {LAYOUTS, PAPERS} from '../../src/domain/schemas';
import {buildReportContent} from '../../src/report/content';
import {getContentArea, PAPER_SIZES} from '../../src/report/geometry';
import {renderReport} from '../../src/report/renderReport';
import {
  FRAGMENTS,
  buildRecords,
  recordsArbitrary,
  sizedImages,
} from './support/arbitraryReport';

const RUN_COUNT = Number(process.env.REPORT_RUN_COUNT ?? 4);
const FONTS = {
  app: html => html,
  fallback: html => html.replace(/@font-face\{[^}]*\}/g, ''),
};
const CASES = PAPERS.flatMap(paper =>
  LAYOUTS.flatMap(layout =>
    Object.keys(FONTS).map(font => ({paper, layout, font})),
  ),
).map((testCase, seed) => ({...testCase, seed}));

let browser;
let page;

beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage();
});

afterAll(() => browser.close());

/** Runs in the page. Describes each element that leaves the space planned for it. */
async function listLayoutFaults(contentHeightPoints) {
  await document.fonts.ready;
  const tolerance = 1;
  const faults = [];
  document.querySelectorAll('.page').forEach((sheet, index) => {
    const addFault = (element, fault) =>
      faults.push(
        `Page ${index + 1} ${fault}: ${element.textContent.slice(0, 60)}`,
      );
    const content = sheet.querySelector('.content');
    const bounds = content.getBoundingClientRect();
    if (bounds.height > (contentHeightPoints * 96) / 72 + tolerance) {
      addFault(content, 'is too long');
    }
    if (
      !content.lastElementChild ||
      content.lastElementChild.querySelector('.ruled')
    ) {
      addFault(content, 'is blank or ends with a heading');
    }
    for (const element of sheet.querySelectorAll(
      'p, .chip, .frame, .half-page',
    )) {
      const {right, bottom} = element.getBoundingClientRect();
      const isOverflowing =
        element.matches('p, .chip') &&
        element.scrollWidth > element.clientWidth + tolerance;
      if (isOverflowing || right > bounds.right + tolerance) {
        addFault(element, 'is too wide');
      }
      const container = element.parentElement.closest('.half-page, .page');
      if (bottom > container.getBoundingClientRect().bottom + tolerance) {
        addFault(element, 'is clipped');
      }
    }
  });
  return faults;
}

async function countPdfPages(paper) {
  const {width, height} = PAPER_SIZES[paper];
  const pdf = await page.pdf({
    width: `${width / 72}in`,
    height: `${height / 72}in`,
  });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

async function expectToFitPages(records, {paper, layout, font}) {
  const {html, pageCount} = renderReport(buildReportContent(records), {
    paper,
    layout,
    reportNumber: 1,
    images: sizedImages,
  });

  await page.setContent(FONTS[font](html));

  expect(
    await page.evaluate(listLayoutFaults, getContentArea(paper).height),
  ).toEqual([]);
  expect(await countPdfPages(paper)).toBe(pageCount);
}

test.each(CASES)(
  'random jobs fit their planned $paper $layout pages in the $font font',
  async ({seed, ...options}) => {
    const property = fc.asyncProperty(recordsArbitrary, records =>
      expectToFitPages(records, options),
    );

    await fc.assert(property, {
      seed,
      numRuns: RUN_COUNT,
      endOnFailure: true,
      unbiased: true,
    });
  },
);

test.each(Object.keys(FONTS))(
  'full pages of each kind of text fit in the %s font',
  async font => {
    const rooms = FRAGMENTS.filter(fragment => !fragment.includes('\n')).map(
      fragment => ({
        name: 'Kitchen',
        note: fragment.repeat(Math.ceil(4000 / fragment.length)),
      }),
    );

    await expectToFitPages(buildRecords({rooms}), {
      paper: 'Letter',
      layout: 'sideBySide',
      font,
    });
  },
);
