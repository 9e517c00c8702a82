import {buildReportContent} from '../../src/report/content';
import {getImageBudget, MAX_HTML_BYTES} from '../../src/report/imageBudget';
import {renderReport} from '../../src/report/renderReport';
import {buildRecords, sizedImages} from './support/arbitraryReport';

const BASE64_EXPANSION = 4 / 3;

/** Has the most rooms and checklist items that a job allows. */
function buildLargeContent(pairsPerRoom) {
  const room = {
    name: 'Kitchen',
    pairs: Array(pairsPerRoom).fill({
      beforeUri: '1280x960',
      afterUri: '960x1280',
    }),
    checklist: Array(17).fill({text: 'Mop', done: true}),
  };
  return buildReportContent(buildRecords({rooms: Array(60).fill(room)}));
}

test.each([1, 2, 5])(
  'with %i pairs in each room, images that use the whole budget keep the HTML within its limit',
  pairsPerRoom => {
    const content = buildLargeContent(pairsPerRoom);

    const {html} = renderReport(content, {
      paper: 'A4',
      layout: 'largePhoto',
      reportNumber: 1,
      images: sizedImages,
    });

    const {imageBytes} = getImageBudget(content);
    expect(
      Buffer.byteLength(html) + imageBytes * BASE64_EXPANSION,
    ).toBeLessThan(MAX_HTML_BYTES);
  },
);
