import {launchChromium} from '../../dev/launchChromium';
import {buildReportContent} from '../../src/report/content';
import {getReportFileName, getReportMessage} from '../../src/report/message';
import {renderReport} from '../../src/report/renderReport';
import {buildRecords, sizedImages} from './support/arbitraryReport';

const MARKUP_TEXT = `<script>&amp;"'</style></title>`;

test('markup in any field is shown as typed', async () => {
  const expectedTexts = [];
  function createText() {
    expectedTexts.push(`${expectedTexts.length}${MARKUP_TEXT}`);
    return expectedTexts.at(-1);
  }
  const records = buildRecords({
    title: createText(),
    clientName: createText(),
    property: {label: createText(), addressText: createText()},
    profile: {
      companyName: createText(),
      phone: createText(),
      email: createText(),
      website: createText(),
    },
    rooms: [
      {
        name: createText(),
        note: createText(),
        pairs: [{label: createText()}],
        checklist: [{text: createText()}],
      },
    ],
    issues: [{type: 'stain', description: createText()}],
  });
  const {html} = renderReport(buildReportContent(records), {
    paper: 'A4',
    layout: 'sideBySide',
    reportNumber: 1,
    images: sizedImages,
  });

  const browser = await launchChromium();
  try {
    const page = await browser.newPage({javaScriptEnabled: false});
    await page.setContent(html);
    const shownText = await page.locator('body').innerText();

    expect(expectedTexts.filter(text => !shownText.includes(text))).toEqual([]);
    expect(await page.locator('script').count()).toBe(0);
  } finally {
    await browser.close();
  }
});

describe('the attachment name', () => {
  const getName = propertyLabel =>
    getReportFileName({propertyLabel, visitDate: '2027-01-11'});

  test.each([
    ['Flat 4, Mill Court', 'Flat 4, Mill Court - '],
    ['Flat 2/3 #1 100%', 'Flat 2 3 1 100 - '],
    ['../a\\b:c*?"<>|\n.pdf', 'a b c pdf - '],
    ['Beach 🏖️ house 1️⃣', 'Beach house 1 - '],
    ['Łódź Дом', 'Łódź Дом - '],
    ['😀', ''],
  ])('of %j is safe', (propertyLabel, expectedPart) => {
    expect(getName(propertyLabel)).toBe(
      `Cleaning report - ${expectedPart}2027-01-11.pdf`,
    );
  });

  test('fits the 255 bytes of a file system', () => {
    expect(Buffer.byteLength(getName('𠮷'.repeat(80)))).toBeLessThanOrEqual(
      255,
    );
  });
});

describe('the message', () => {
  test.each(["O'Brien & <Sons>", '{{date}} $& $t(report.name)'])(
    'keeps %j as typed',
    name => {
      const {subject, message} = getReportMessage(
        {clientName: name, propertyLabel: name, visitDate: '2027-01-11'},
        name,
      );

      expect(subject).toBe(`Cleaning report: ${name}, 11 January 2027`);
      expect(message.split(name)).toHaveLength(4);
    },
  );

  test('is plain for an imported report without details', () => {
    expect(getReportMessage({visitDate: null}).subject).toBe('Cleaning report');
  });
});
