/**
 * @typedef {object} Block
 * @property {object} html Markup.
 * @property {number} height An upper bound of the printed height.
 * @property {number} gap Space above, dropped at the top of a page.
 * @property {(height: number) => ?Block[]} [split] Returns a first part no
 *   higher than `height` and the rest, or null.
 * @property {number} [maxGrowth] How much higher the block may become.
 * @property {(growth: number) => Block} [grow] Returns the block at most `growth` higher.
 *
 * @typedef {object} Section
 * @property {Block[]} blocks At least one.
 * @property {Block} [heading] Always shares a page with the first block.
 * @property {Block} [continuedHeading] Opens each further page.
 * @property {boolean} [startsPage]
 * @property {boolean} [isAllowedOnCover]
 */

/** A section that would be split moves to the next page if it leaves at most this fraction empty. */
const MAX_EMPTY_FRACTION = 0.45;

/** Growing blocks leave this much of a page empty, so that they do not crowd the footer. */
const FILL_CLEARANCE = 8;

/** Returns the height of `blocks` from the top of a page. */
export function getStackHeight(blocks) {
  return blocks.reduce(
    (height, block, index) =>
      height + block.height + (index > 0 ? block.gap : 0),
    0,
  );
}

function needsNewPage(section, {pages, pageHeight}) {
  const page = pages[pages.length - 1];
  if (section.startsPage || (pages.length === 1 && !section.isAllowedOnCover)) {
    return true;
  }
  const blocks = [section.heading, ...section.blocks].filter(Boolean);
  return (
    !section.isAllowedOnCover &&
    getStackHeight([...page, ...blocks]) > pageHeight &&
    getStackHeight(blocks) <= pageHeight &&
    getStackHeight(page) >= pageHeight * (1 - MAX_EMPTY_FRACTION)
  );
}

function placeSection(section, {pages, pageHeight}) {
  const queue = [...section.blocks];
  let heading = section.heading;
  while (queue.length > 0) {
    const page = pages[pages.length - 1];
    const block = queue.shift();
    const headings = heading ? [heading] : [];
    const freeHeight =
      pageHeight -
      getStackHeight([...page, ...headings, {...block, height: 0}]);
    const parts =
      block.height <= freeHeight ? [block] : block.split?.(freeHeight);
    if (parts || page.length === 0) {
      const [firstPart, ...otherParts] = parts ?? [block];
      page.push(...headings, firstPart);
      queue.unshift(...otherParts);
      heading = null;
      if (otherParts.length === 0) {
        continue;
      }
    } else {
      queue.unshift(block);
    }
    pages.push([]);
    heading ??= section.continuedHeading;
  }
}

/**
 * @param {Section[]} sections
 * @returns {Block[][]} The blocks of each page.
 */
export function paginateSections(sections, pageHeight) {
  const pages = [[]];
  for (const section of sections) {
    if (needsNewPage(section, {pages, pageHeight})) {
      pages.push([]);
    }
    placeSection(section, {pages, pageHeight});
  }
  return pages;
}

/** Shares the spare height of a page among the blocks that can grow. */
export function fillPage(blocks, pageHeight) {
  let spareHeight = Math.max(
    0,
    pageHeight - FILL_CLEARANCE - getStackHeight(blocks),
  );
  // What one block cannot use goes to the blocks after it.
  const growableBlocks = blocks
    .filter(block => block.maxGrowth > 0)
    .sort((first, second) => first.maxGrowth - second.maxGrowth);
  const grownBlocks = new Map();
  growableBlocks.forEach((block, index) => {
    const share = spareHeight / (growableBlocks.length - index);
    const growth = Math.min(block.maxGrowth, share);
    grownBlocks.set(block, block.grow(growth));
    spareHeight -= growth;
  });
  return blocks.map(block => grownBlocks.get(block) ?? block);
}
