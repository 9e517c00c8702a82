import {clamp} from '../../utils/clamp';
import {sumBy} from '../../utils/collections';

const EDGE_HEIGHT = 72;
/** In pixels per millisecond. */
const MAX_SCROLL_SPEED = 1;

const sumValues = values => sumBy(values, value => value);

/** Counts the rows whose middle lies within `distance`; `heights` starts at the nearest row. */
function countPassedRows(heights, distance) {
  let passedHeight = 0;
  return heights.filter(height => {
    passedHeight += height;
    return distance > passedHeight - height / 2;
  }).length;
}

/**
 * Returns where the row at `fromIndex` is after a drag of `distance`, kept within the list.
 * @param {number[]} options.heights Of each row, with the gap that follows it.
 * @returns {{offset: number, toIndex: number}}
 */
export function getDragPosition({heights, fromIndex, distance}) {
  const heightsAbove = heights.slice(0, fromIndex).reverse();
  const heightsBelow = heights.slice(fromIndex + 1);
  return {
    offset: clamp(distance, -sumValues(heightsAbove), sumValues(heightsBelow)),
    toIndex:
      fromIndex +
      countPassedRows(heightsBelow, distance) -
      countPassedRows(heightsAbove, -distance),
  };
}

/** Returns the scroll offset after `elapsedMs`. The nearer `pointerY` is to an edge, the faster it changes. */
export function getAutoScrollOffset({viewport, pointerY, elapsedMs}) {
  const {top, bottom, offset, maxOffset} = viewport;
  const topDepth = clamp(top + EDGE_HEIGHT - pointerY, 0, EDGE_HEIGHT);
  const bottomDepth = clamp(pointerY - bottom + EDGE_HEIGHT, 0, EDGE_HEIGHT);
  const speed = ((bottomDepth - topDepth) / EDGE_HEIGHT) * MAX_SCROLL_SPEED;
  return clamp(offset + speed * elapsedMs, 0, maxOffset);
}
