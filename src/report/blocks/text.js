import {formatPoints} from '../geometry';
import {markup} from '../markup';
import {wrapText} from '../measureText';
import {TEXT_STYLES} from '../typography';

/** Neither part of a split text has fewer lines than this. */
const MIN_SPLIT_LINE_COUNT = 2;

export const EMPTY_ELEMENT = {height: 0, html: null};

/** Returns `{height, html}` for text in a column of `width`; empty text takes no space. */
export function layOutText(text, {style, width, className = ''}) {
  if (!text) {
    return EMPTY_ELEMENT;
  }
  const lineCount = wrapText(text, {style, width}).length;
  return {
    height: lineCount * TEXT_STYLES[style].lineHeight,
    html: markup`<p dir="auto" class="${style} ${className}" style="width:${formatPoints(width)}">${text}</p>`,
  };
}

/** Places the non-empty `elements` one below the other. */
export function stackElements(elements, gap = 0) {
  const visible = elements.filter(element => element.height > 0);
  const gapHeight = gap * Math.max(0, visible.length - 1);
  return {
    height: visible.reduce((sum, {height}) => sum + height, gapHeight),
    html: markup`<div>${visible.map(
      ({html}, index) =>
        markup`<div style="margin-top:${formatPoints(index > 0 ? gap : 0)}">${html}</div>`,
    )}</div>`,
  };
}

/** Places `elements` side by side, with any spare width between them. */
export function alignElements(elements, className = '') {
  return {
    height: Math.max(...elements.map(element => element.height)),
    html: markup`<div class="row ${className}">${elements.map(element => element.html)}</div>`,
  };
}

/**
 * Returns a block whose body text can continue on the next page.
 * @param {(body: object, isFirstPart: boolean) => object} options.buildPart
 *   Returns the block around the laid-out text of one part.
 */
export function createSplittableBlock(text, options, isFirstPart = true) {
  const {width, buildPart} = options;
  const textOptions = {style: 'body', width};
  const buildBlock = partText =>
    buildPart(layOutText(partText, textOptions), isFirstPart);

  function split(freeHeight) {
    const lines = wrapText(text, textOptions);
    const maxLineCount = Math.min(
      lines.length - MIN_SPLIT_LINE_COUNT,
      Math.floor(freeHeight / TEXT_STYLES.body.lineHeight),
    );
    for (let count = maxLineCount; count >= MIN_SPLIT_LINE_COUNT; count -= 1) {
      const firstPart = buildBlock(lines.slice(0, count).join('').trim());
      if (firstPart.height <= freeHeight) {
        const rest = lines.slice(count).join('').trim();
        return [firstPart, createSplittableBlock(rest, options, false)];
      }
    }
    return null;
  }

  return {...buildBlock(text), split};
}
