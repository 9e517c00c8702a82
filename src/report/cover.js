import {countDoneItems} from '../domain/progress';
import {t} from '../languages/i18n';
import {splitIntoBatches} from '../utils/collections';
import {joinDetails} from '../utils/joinDetails';
import {createCoverHeaderBlocks} from './blocks/coverHeader';
import {CHIP_SIZE, layOutIssueChip} from './blocks/details';
import {createCoverPairBlock} from './blocks/pairs';
import {alignElements, layOutText, stackElements} from './blocks/text';
import {
  countPhotos,
  getCoverPair,
  listIssues,
  listPrintedPhotos,
} from './content';
import {markup} from './markup';
import {shortenText} from './measureText';
import {TEXT_STYLES} from './typography';

const TOTALS_PADDING = 12;
const ISSUE_SUMMARY_LINE_COUNT = 2;
const PAGE_NUMBER_WIDTH = 56;
const CONTENTS_COLUMN_GAP = 28;
const CONTENTS_ROW_PADDING = 7.5;

function createTotalsBlock(content) {
  const checklist = content.rooms.flatMap(room => room.checklist);
  const totals = [
    {name: 'rooms', count: content.rooms.length},
    {name: 'photos', count: countPhotos(content)},
    checklist.length > 0 && {
      name: 'tasks',
      count: checklist.length,
      value: t('report.fraction', {
        part: countDoneItems(checklist),
        total: checklist.length,
      }),
    },
    {name: 'issues', count: listIssues(content).length},
  ].filter(Boolean);
  const cells = totals.map(
    ({name, count, value = count}) =>
      markup`<div><p class="heading">${value}</p><p class="detail muted">${t(`report.totals.${name}`, {count})}</p></div>`,
  );
  const {heading, detail} = TEXT_STYLES;
  return {
    gap: 12,
    height: heading.lineHeight + detail.lineHeight + 2 * TOTALS_PADDING,
    html: markup`<div class="card tinted totals" style="padding:${TOTALS_PADDING}pt 0">${cells}</div>`,
  };
}

function createClockBlocks(content, {area: {width}}) {
  const options = {style: 'caption', width, className: 'muted'};
  return listPrintedPhotos(content).some(photo => photo.capturedAt)
    ? [{...layOutText(t('report.clockNotice'), options), gap: 6}]
    : [];
}

function createSubheadingBlock(text, {area: {width}}) {
  return {...layOutText(text, {style: 'subheading', width}), gap: 16};
}

/** The issue's full text is printed with its room. */
function createIssueSummaryBlock(issue, {area}) {
  const width = area.width - CHIP_SIZE.width - 12;
  const summary = shortenText(issue.description, {
    style: 'body',
    width,
    lineCount: ISSUE_SUMMARY_LINE_COUNT,
  });
  const details = [
    issue.roomName,
    issue.isPreExisting && t('report.preExisting'),
    issue.photo && t('report.photoNumber', {number: issue.photo.number}),
  ];
  const text = stackElements([
    layOutText(summary, {style: 'body', width}),
    layOutText(joinDetails(details), {
      style: 'detail',
      width,
      className: 'muted',
    }),
  ]);
  return {...alignElements([layOutIssueChip(issue.type), text]), gap: 8};
}

/** Issues that do not fit on the first page continue after it. */
export function buildCoverSections(content, context) {
  const header = createCoverHeaderBlocks(content, context);
  const totals = [
    createTotalsBlock(content),
    ...createClockBlocks(content, context),
  ];
  const issues = {
    heading: createSubheadingBlock(t('report.issuesHeading'), context),
    continuedHeading: createSubheadingBlock(
      t('report.issuesContinued'),
      context,
    ),
    blocks: listIssues(content).map(issue =>
      createIssueSummaryBlock(issue, context),
    ),
  };
  const pair = getCoverPair(content);
  const pairBlocks = pair ? [createCoverPairBlock(pair, context)] : [];
  return [{blocks: [...header, ...pairBlocks, ...totals]}, issues]
    .filter(section => section.blocks.length > 0)
    .map(section => ({...section, isAllowedOnCover: true}));
}

/** @param {{title: string, pageNumber: number}[]} entries */
export function createContentsBlocks(entries, context) {
  const width =
    (context.area.width - CONTENTS_COLUMN_GAP) / 2 - PAGE_NUMBER_WIDTH;
  function layOutEntry({title, pageNumber}) {
    const options = {style: 'body', width};
    const row = alignElements(
      [
        layOutText(shortenText(title, options), options),
        layOutText(t('report.pageReference', {pageNumber}), {
          style: 'detail',
          width: PAGE_NUMBER_WIDTH,
          className: 'muted end',
        }),
      ],
      'middle contents-entry',
    );
    return {...row, height: row.height + CONTENTS_ROW_PADDING};
  }
  return [
    createSubheadingBlock(t('report.contentsHeading'), context),
    ...splitIntoBatches(entries, 2).map(rowEntries => ({
      ...alignElements(rowEntries.map(layOutEntry)),
      gap: 0,
    })),
  ];
}
