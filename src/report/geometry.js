// Every length in the report is in points.

export const PAPER_SIZES = {
  A4: {width: 595, height: 842},
  Letter: {width: 612, height: 792},
};

export const PAGE_MARGIN = 38;
export const FOOTER_HEIGHT = 30;
/** A page element ends this far above the paper's edge, so that rounding cannot add a blank page. */
export const PAGE_BOTTOM_CLEARANCE = 20;
const FOOTER_GAP = 6;

/** Returns the size of the area between the margins and the footer. */
export function getContentArea(paper) {
  const {width, height} = PAPER_SIZES[paper];
  return {
    width: width - 2 * PAGE_MARGIN,
    height:
      height - PAGE_MARGIN - FOOTER_GAP - FOOTER_HEIGHT - PAGE_BOTTOM_CLEARANCE,
  };
}

/** Returns the largest size with the proportions of `size` that fits in `box`. */
export function fitInside(size, box) {
  const scale = Math.min(box.width / size.width, box.height / size.height);
  return {width: size.width * scale, height: size.height * scale};
}

/** Returns the smallest size with the proportions of `size` that covers `box`. */
export function fitOutside(size, box) {
  const scale = Math.max(box.width / size.width, box.height / size.height);
  return {width: size.width * scale, height: size.height * scale};
}

export function formatPoints(length) {
  return `${Number(length.toFixed(2))}pt`;
}

export function formatSize({width, height}) {
  return `width:${formatPoints(width)};height:${formatPoints(height)}`;
}
