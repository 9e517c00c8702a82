import {countDoneItems} from '../domain/progress';
import {t} from '../languages/i18n';
import {
  createChecklistBlocks,
  createHeadingBlock,
  createIssueBlock,
  createNoteBlock,
  createRemarkBlock,
} from './blocks/details';
import {createLargePhotoBlock, createSideBySideBlock} from './blocks/pairs';
import {layOutText, stackElements} from './blocks/text';

/** With portrait photos, a page then holds two rooms of one pair, or two pairs of one room. */
const MIN_PAIR_HEIGHT = {onlyPair: 195, severalPairs: 220};

export function formatRoomTitle({number, name}) {
  return `${number}. ${name}`;
}

function createSection({title, detail, blocks}, context) {
  return {
    heading: createHeadingBlock({title, detail}, context),
    continuedHeading: createHeadingBlock(
      {title, detail: t('report.continued')},
      context,
    ),
    blocks,
  };
}

function createRoomSection(room, photoBlocks, context) {
  const {checklist, note, issues, pairs} = room;
  const blocks = [
    ...photoBlocks,
    ...createChecklistBlocks(checklist, context),
    ...(note ? [createNoteBlock(note, context)] : []),
    ...issues.map(issue => createIssueBlock(issue, context)),
  ];
  if (blocks.length === 0 && pairs.length === 0) {
    blocks.push(createRemarkBlock(t('report.emptyRoom'), context));
  }
  const detail =
    checklist.length > 0 &&
    t('report.tasksDone', {
      doneCount: countDoneItems(checklist),
      count: checklist.length,
    });
  const title = formatRoomTitle(room);
  return {...createSection({title, detail, blocks}, context), room};
}

function createGeneralSection({generalIssues}, context) {
  const blocks = generalIssues.map(issue => createIssueBlock(issue, context));
  return createSection({title: t('report.generalHeading'), blocks}, context);
}

const hasBlocks = section => section.blocks.length > 0;

function buildSideBySideSections(content, context) {
  const roomSections = content.rooms.map(room => {
    const minHeight =
      MIN_PAIR_HEIGHT[room.pairs.length === 1 ? 'onlyPair' : 'severalPairs'];
    const photoBlocks = room.pairs.map(pair =>
      createSideBySideBlock(pair, minHeight, context),
    );
    return createRoomSection(room, photoBlocks, context);
  });
  return [...roomSections, createGeneralSection(content, context)].filter(
    hasBlocks,
  );
}

function createPairSections(room, context) {
  return room.pairs.map((pair, index) => {
    const total = room.pairs.length;
    const detail =
      total > 1 && t('report.pairPosition', {number: index + 1, total});
    const heading = createHeadingBlock(
      {title: formatRoomTitle(room), detail},
      context,
    );
    const blocks = [createLargePhotoBlock(pair, heading, context)];
    return {heading, blocks, room, startsPage: true};
  });
}

function addDetailsTitle(section, {area: {width}}) {
  const title = layOutText(t('report.detailsHeading'), {
    style: 'title',
    width,
    className: 'accent',
  });
  const heading = {
    ...section.heading,
    ...stackElements([title, section.heading], 14),
  };
  return {...section, heading, startsPage: true};
}

function buildLargePhotoSections(content, context) {
  const detailSections = [
    ...content.rooms.map(room => createRoomSection(room, [], context)),
    createGeneralSection(content, context),
  ].filter(hasBlocks);
  return [
    ...content.rooms.flatMap(room => createPairSections(room, context)),
    ...detailSections.map((section, index) =>
      index === 0 ? addDetailsTitle(section, context) : section,
    ),
  ];
}

/** Returns the sections after the cover. One that belongs to a room has it as `room`. */
export function buildRoomSections(content, layout, context) {
  return layout === 'largePhoto'
    ? buildLargePhotoSections(content, context)
    : buildSideBySideSections(content, context);
}
