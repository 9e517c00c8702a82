import {t} from '../../languages/i18n';
import {splitIntoBatches} from '../../utils/collections';
import {fitInside, formatPoints} from '../geometry';
import {markup} from '../markup';
import {getFrameRatio, layOutFigure} from './figure';
import {
  alignElements,
  createSplittableBlock,
  EMPTY_ELEMENT,
  layOutText,
  stackElements,
} from './text';

const COLUMN_GAP = 8;
const BLOCK_GAP = 10;
const CHECKBOX_COLUMN_WIDTH = 20;
const CARD_PADDING = {horizontal: 12, vertical: 9};
const NOTE_LABEL_WIDTH = 40;
const HEADING_DETAIL_WIDTH = 130;
const HEADING_RULE_HEIGHT = 7.5;
const OWN_PHOTO_BOX = {width: 220, height: 200};
const LINKED_PHOTO_BOX = {width: 136, height: 136};
export const CHIP_SIZE = {width: 96, height: 19.5};

// The typeface has no tick glyph.
const CHECKBOXES = {
  done: markup`<svg class="checkbox" role="img" aria-label="${t('report.done')}" viewBox="0 0 16 16"><rect width="16" height="16" rx="4" class="ticked"/><path d="M4.2 8.3l2.6 2.6 5-5.4" class="tick"/></svg>`,
  notDone: markup`<svg class="checkbox" role="img" aria-label="${t('report.notDone')}" viewBox="0 0 16 16"><rect x=".7" y=".7" width="14.6" height="14.6" rx="3.4" class="unticked"/></svg>`,
};

export function createHeadingBlock({title, detail}, {area}) {
  const row = alignElements(
    [
      layOutText(title, {
        style: 'heading',
        width: area.width - HEADING_DETAIL_WIDTH,
      }),
      layOutText(detail, {
        style: 'detail',
        width: HEADING_DETAIL_WIDTH,
        className: 'muted end',
      }),
    ],
    'middle',
  );
  return {
    gap: 22,
    height: row.height + HEADING_RULE_HEIGHT,
    html: markup`<div class="ruled" role="heading" aria-level="2">${row.html}</div>`,
  };
}

/** Returns one block for each row of two items. */
export function createChecklistBlocks(checklist, {area}) {
  const width = (area.width - COLUMN_GAP) / 2 - CHECKBOX_COLUMN_WIDTH;
  const layOutItem = ({text, done}) =>
    alignElements([
      {height: 0, html: done ? CHECKBOXES.done : CHECKBOXES.notDone},
      layOutText(text, {style: 'body', width}),
    ]);
  return splitIntoBatches(checklist, 2).map((items, index) => ({
    ...alignElements(items.map(layOutItem)),
    gap: index === 0 ? BLOCK_GAP : 4.5,
  }));
}

function createCardBlock(columns, className) {
  const row = alignElements(columns);
  const {horizontal, vertical} = CARD_PADDING;
  return {
    gap: BLOCK_GAP,
    height: row.height + 2 * vertical,
    html: markup`<div class="card ${className}" style="padding:${formatPoints(vertical)} ${formatPoints(horizontal)}">${row.html}</div>`,
  };
}

export function createNoteBlock(note, {area}) {
  const label = layOutText(t('report.note'), {
    style: 'strong',
    width: NOTE_LABEL_WIDTH,
  });
  return createSplittableBlock(note, {
    width: area.width - 2 * CARD_PADDING.horizontal - NOTE_LABEL_WIDTH,
    buildPart: body => createCardBlock([label, body], 'tinted'),
  });
}

export function layOutIssueChip(type) {
  return {
    height: CHIP_SIZE.height,
    html: markup`<span class="chip ${type}">${t(`common.issueType.${type}`)}</span>`,
  };
}

function getIssueFrame({photo, hasOwnPhoto}, images) {
  const size = {width: getFrameRatio(photo, images), height: 1};
  return fitInside(size, hasOwnPhoto ? OWN_PHOTO_BOX : LINKED_PHOTO_BOX);
}

export function createIssueBlock(issue, context) {
  const frame = issue.photo && getIssueFrame(issue, context.images);
  const figure = frame
    ? layOutFigure(issue.photo, {frame}, context)
    : EMPTY_ELEMENT;
  const width =
    context.area.width -
    2 * CARD_PADDING.horizontal -
    (frame ? frame.width + CARD_PADDING.horizontal : 0);
  const header = alignElements(
    [
      layOutIssueChip(issue.type),
      layOutText(issue.isPreExisting && t('report.preExisting'), {
        style: 'detail',
        width: width - CHIP_SIZE.width - COLUMN_GAP,
        className: 'muted',
      }),
    ],
    'middle',
  );
  return createSplittableBlock(issue.description, {
    width,
    buildPart: (body, isFirstPart) =>
      createCardBlock(
        [
          stackElements([header, body], 6),
          isFirstPart ? figure : EMPTY_ELEMENT,
        ],
        'outlined',
      ),
  });
}

export function createRemarkBlock(text, {area}) {
  const options = {style: 'body', width: area.width, className: 'muted'};
  return {...layOutText(text, options), gap: BLOCK_GAP};
}
