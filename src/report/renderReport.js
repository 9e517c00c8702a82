import {t} from '../languages/i18n';
import {joinDetails} from '../utils/joinDetails';
import {alignElements, layOutText} from './blocks/text';
import {buildCoverSections, createContentsBlocks} from './cover';
import {formatPoints, getContentArea, PAPER_SIZES} from './geometry';
import {markup, toHtml, trustMarkup} from './markup';
import {shortenText} from './measureText';
import {formatReportName, getReportMessage} from './message';
import {fillPage, getStackHeight, paginateSections} from './paginate';
import {buildRoomSections, formatRoomTitle} from './roomSections';
import {getStyleSheet, SCREEN_GUTTER} from './styles';

const PIXELS_PER_POINT = 96 / 72;
const PAGE_COUNT_WIDTH = 96;

function listContentsEntries(rooms, {sections, pages}) {
  return rooms.map(room => {
    const {heading} = sections.find(section => section.room === room);
    const pageIndex = pages.findIndex(page => page.includes(heading));
    return {title: formatRoomTitle(room), pageNumber: pageIndex + 1};
  });
}

/** Returns the blocks of each page. The cover lists the rooms when it has space left. */
function planPages(content, layout, context) {
  const {height} = context.area;
  const coverSections = buildCoverSections(content, context);
  const sections = buildRoomSections(content, layout, context);
  const pages = paginateSections([...coverSections, ...sections], height);
  const entries = listContentsEntries(content.rooms, {sections, pages});
  const cover = [...pages[0], ...createContentsBlocks(entries, context)];
  const isCoverOnePage = pages[1][0] === sections[0].heading;
  return isCoverOnePage && entries.length > 1 && getStackHeight(cover) <= height
    ? [cover, ...pages.slice(1)]
    : pages;
}

function layOutFooterText(content, {area, reportNumber}) {
  const options = {
    style: 'caption',
    width: area.width - PAGE_COUNT_WIDTH,
    className: 'muted',
  };
  const parts = [
    shortenText(content.companyName, {...options, width: options.width / 2}),
    formatReportName(reportNumber),
    content.propertyLabel,
  ];
  return layOutText(shortenText(joinDetails(parts), options), options);
}

function renderPage(blocks, {footerText, pageNumber, pageCount}) {
  const position = layOutText(
    t('report.pagePosition', {pageNumber, pageCount}),
    {
      style: 'caption',
      width: PAGE_COUNT_WIDTH,
      className: 'muted end',
    },
  );
  const body = blocks.map(
    ({html, gap}, index) =>
      markup`<div style="padding-top:${formatPoints(index > 0 ? gap : 0)}">${html}</div>`,
  );
  return markup`<section class="page"><div class="content">${body}</div><footer>${alignElements([footerText, position]).html}</footer></section>`;
}

/**
 * Lays out `content` from `buildReportContent` as an HTML document of fixed pages.
 * @param {Map<string, {source, width, height}>} options.images An entry for
 *   each URI in `content`; `source` is the value of the `src` attribute.
 * @param {boolean} [options.isPreview] Styles the pages for a screen.
 * @returns {{html: string, pageCount: number}}
 */
export function renderReport(
  content,
  {paper, layout, reportNumber, images, isPreview = false},
) {
  const context = {
    area: getContentArea(paper),
    images,
    reportNumber,
    visitDate: content.visitDate,
  };
  const pages = planPages(content, layout, context);
  const pageCount = pages.length;
  const footerText = layOutFooterText(content, context);
  const body = pages.map((blocks, index) =>
    renderPage(fillPage(blocks, context.area.height), {
      footerText,
      pageNumber: index + 1,
      pageCount,
    }),
  );
  const viewportWidth =
    Math.ceil(PAPER_SIZES[paper].width * PIXELS_PER_POINT) +
    (isPreview ? 2 * SCREEN_GUTTER : 0);
  const head = [
    markup`<meta charset="utf-8">`,
    markup`<meta name="viewport" content="width=${viewportWidth}">`,
    markup`<meta name="format-detection" content="telephone=no">`,
    markup`<title>${getReportMessage(content).subject}</title>`,
    markup`<style>${trustMarkup(getStyleSheet({paper, isPreview}))}</style>`,
  ];
  const htmlDocument = markup`<!DOCTYPE html><html lang="${t('report.languageTag')}"><head>${head}</head><body>${body}</body></html>`;
  return {html: toHtml(htmlDocument), pageCount};
}
