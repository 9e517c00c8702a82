import {PHOTO_SLOTS} from '../../domain/schemas';
import {fitInside, fitOutside, formatPoints} from '../geometry';
import {markup} from '../markup';
import {
  CAPTION_GAP,
  getFrameRatio,
  layOutCaption,
  layOutFigure,
  layOutFrame,
  MAX_FRAME_RATIO,
} from './figure';
import {alignElements, layOutText, stackElements} from './text';

const PAIR_GAP = 8;
const BLOCK_GAP = 10;
/** Two 3:4 photos of this height fill the width of either paper. */
const MAX_PAIR_HEIGHT = 352;
const COVER_PAIR_GAP = 18;
const COVER_PAIR_HEIGHT = {min: 170, preferred: 256};
/** A large photo narrower than this fraction of the page sits on a mat. */
const MIN_UNMATTED_FRACTION = 0.7;

/** A placeholder takes the shape of the other photo of its pair. */
function getShapePhoto(pair, slot) {
  return pair[slot] ?? pair.before ?? pair.after;
}

function layOutPairLabel(pair, width) {
  return layOutText(pair.label, {style: 'strong', width});
}

/** Returns the block that `layOutBlock` gives for `minHeight`, able to grow to `maxHeight`. */
function createGrowableBlock(layOutBlock, {minHeight, maxHeight}) {
  return {
    ...layOutBlock(minHeight),
    maxGrowth: maxHeight - minHeight,
    grow: growth => layOutBlock(minHeight + growth),
  };
}

/**
 * Gives both photos one height and lets their proportions divide the width.
 * @param {number} minHeight Tall photos shrink to this height, centred, on a full page.
 */
export function createSideBySideBlock(pair, minHeight, context) {
  const {area, images} = context;
  const ratios = PHOTO_SLOTS.map(slot => {
    const photo = getShapePhoto(pair, slot);
    return photo ? getFrameRatio(photo, images) : MAX_FRAME_RATIO;
  });
  const totalRatio = ratios[0] + ratios[1];

  function layOutBlock(height) {
    const width = height * totalRatio + PAIR_GAP;
    const figures = PHOTO_SLOTS.map((slot, index) => {
      const frame = {width: height * ratios[index], height};
      return layOutFigure(pair[slot], {slot, frame}, context);
    });
    const stack = stackElements(
      [layOutPairLabel(pair, width), alignElements(figures)],
      5,
    );
    return {
      gap: BLOCK_GAP,
      height: stack.height,
      html: markup`<div class="pair" style="width:${formatPoints(width)}">${stack.html}</div>`,
    };
  }

  const maxHeight = Math.min(
    MAX_PAIR_HEIGHT,
    (area.width - PAIR_GAP) / totalRatio,
  );
  return createGrowableBlock(layOutBlock, {
    minHeight: Math.min(minHeight, maxHeight),
    maxHeight,
  });
}

/** Returns a frame for each slot: the photos' own shapes, or two equal mats when either is narrow or flat. */
function getLargeFrames(pair, height, {area, images, visitDate}) {
  const minWidth = area.width * MIN_UNMATTED_FRACTION;
  const captionHeights = PHOTO_SLOTS.map(
    slot => layOutCaption(pair[slot], {width: minWidth, visitDate}).height,
  );
  const box = {
    width: area.width,
    height: height - CAPTION_GAP - Math.max(...captionHeights),
  };
  const sizes = PHOTO_SLOTS.map(slot => {
    const photo = getShapePhoto(pair, slot);
    return photo ? fitInside(images.get(photo.uri), box) : box;
  });
  const isMatted = sizes.some(
    size => size.width < minWidth || size.height < box.height / 2,
  );
  return isMatted ? [box, box] : sizes;
}

/** Fills the page below `heading` with one photo in each half. */
export function createLargePhotoBlock(pair, heading, context) {
  const label = layOutPairLabel(pair, context.area.width);
  const labelHeight = label.height > 0 ? label.height + PAIR_GAP : 0;
  const freeHeight =
    context.area.height - heading.height - BLOCK_GAP - labelHeight - PAIR_GAP;
  const height = Math.floor(freeHeight / 2);
  const frames = getLargeFrames(pair, height, context);
  const halves = PHOTO_SLOTS.map((slot, index) => {
    const figure = layOutFigure(
      pair[slot],
      {slot, frame: frames[index]},
      context,
    );
    return {
      height,
      html: markup`<div class="half-page" style="height:${formatPoints(height)}">${figure.html}</div>`,
    };
  });
  return {...stackElements([label, ...halves], PAIR_GAP), gap: BLOCK_GAP};
}

/**
 * The cover's pair, which is cropped to fill its frames. It grows into the
 * height that the issues and the list of rooms leave.
 */
export function createCoverPairBlock(pair, {area, images}) {
  const width = (area.width - PAIR_GAP) / 2;
  const layOutBlock = height => ({
    ...alignElements(
      PHOTO_SLOTS.map(slot =>
        layOutFrame(pair[slot], {
          slot,
          frame: {width, height},
          images,
          getSize: fitOutside,
        }),
      ),
    ),
    gap: COVER_PAIR_GAP,
  });
  const {min, preferred} = COVER_PAIR_HEIGHT;
  const uncroppedHeights = PHOTO_SLOTS.map(
    slot => width / getFrameRatio(pair[slot], images),
  );
  return createGrowableBlock(layOutBlock, {
    minHeight: min,
    maxHeight: Math.max(
      preferred,
      Math.min(MAX_PAIR_HEIGHT, ...uncroppedHeights),
    ),
  });
}
