import {PHOTO_SLOTS} from '../../domain/schemas';
import {t} from '../../languages/i18n';
import {formatDate, splitCaptureTime} from '../../utils/dates';
import {fitInside, formatPoints, formatSize} from '../geometry';
import {markup} from '../markup';
import {alignElements, layOutText, stackElements} from './text';

const PAIR_GAP = 8;
const CAPTION_GAP = 4;
const BLOCK_GAP = 10;
/** A photo beyond these proportions sits on a mat, which keeps its partner and its caption readable. */
const MIN_FRAME_RATIO = 0.75;
const MAX_FRAME_RATIO = 1.8;
/** A large photo narrower than this fraction of the page sits on a mat. */
const MIN_UNMATTED_FRACTION = 0.7;
const LABEL_INSET = 8;
/** A mat at least this large holds the BEFORE or AFTER label, which otherwise sits on the photo. */
const LABEL_CLEARANCE = {width: 80, height: 36};

function formatCaption(photo, visitDate) {
  if (!photo) {
    return '';
  }
  const parts = [t('report.photoNumber', {number: photo.number})];
  if (photo.capturedAt) {
    const {date, time} = splitCaptureTime(photo.capturedAt);
    const isVisitYear = date.slice(0, 4) === visitDate.slice(0, 4);
    parts.push(`${formatDate(date, isVisitYear ? 'short' : 'long')}, ${time}`);
  }
  if (photo.isFromLibrary) {
    parts.push(t('report.fromLibrary'));
  }
  return parts.join(' · ');
}

/** Centres the image at `size`. `object-fit` would make Chromium embed a cropped JPEG uncompressed. */
function renderImage(image, {size, frame, altText}) {
  const left = formatPoints((frame.width - size.width) / 2);
  const top = formatPoints((frame.height - size.height) / 2);
  return markup`<img alt="${altText}" style="left:${left};top:${top};${formatSize(size)}" src="${image.source}">`;
}

function getCoverSize(image, frame) {
  const scale = Math.max(
    frame.width / image.width,
    frame.height / image.height,
  );
  return {width: image.width * scale, height: image.height * scale};
}

function renderSlotLabel(slot, {size, frame}) {
  const getInset = dimension => {
    const matLength = Math.max(0, frame[dimension] - size[dimension]) / 2;
    return formatPoints(
      LABEL_INSET + (matLength < LABEL_CLEARANCE[dimension] ? matLength : 0),
    );
  };
  return markup`<span class="pill ${slot}" style="left:${getInset('width')};top:${getInset('height')}">${t(`report.slot.${slot}`)}</span>`;
}

function layOutFrame(photo, {slot, frame, images, getSize = fitInside}) {
  const image = photo && images.get(photo.uri);
  const size = image ? getSize(image, frame) : frame;
  const picture = image
    ? renderImage(image, {
        size,
        frame,
        altText: t('report.photoNumber', {number: photo.number}),
      })
    : markup`<p class="body muted">${t('common.noPhoto')}</p>`;
  const label = slot && renderSlotLabel(slot, {size, frame});
  return {
    height: frame.height,
    html: markup`<div class="frame" style="${formatSize(frame)}">${picture}${label}</div>`,
  };
}

function layOutCaption(photo, {width, visitDate}) {
  return layOutText(formatCaption(photo, visitDate), {
    style: 'caption',
    width,
    className: 'muted',
  });
}

/** Lays out a whole photo, or the placeholder, in `frame` above its caption. */
export function layOutFigure(photo, {slot, frame}, {images, visitDate}) {
  return stackElements(
    [
      layOutFrame(photo, {slot, frame, images}),
      layOutCaption(photo, {width: frame.width, visitDate}),
    ],
    CAPTION_GAP,
  );
}

export function getFrameRatio(photo, images) {
  const {width, height} = images.get(photo.uri);
  return Math.min(MAX_FRAME_RATIO, Math.max(MIN_FRAME_RATIO, width / height));
}

/** A placeholder takes the shape of the other photo of its pair. */
function getShapePhoto(pair, slot) {
  return pair[slot] ?? pair.before ?? pair.after;
}

function layOutPairLabel(pair, width) {
  return layOutText(pair.label, {style: 'strong', width});
}

/** Gives both photos one height and lets their proportions divide the width. */
export function createSideBySideBlock(pair, context) {
  const {area, images} = context;
  const ratios = PHOTO_SLOTS.map(slot => {
    const photo = getShapePhoto(pair, slot);
    return photo ? getFrameRatio(photo, images) : MAX_FRAME_RATIO;
  });
  const height = (area.width - PAIR_GAP) / (ratios[0] + ratios[1]);
  const figures = PHOTO_SLOTS.map((slot, index) => {
    const frame = {width: height * ratios[index], height};
    return layOutFigure(pair[slot], {slot, frame}, context);
  });
  const label = layOutPairLabel(pair, area.width);
  return {...stackElements([label, alignElements(figures)], 5), gap: BLOCK_GAP};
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

/** The cover's pair, which is cropped to fill its frames. */
export function layOutCoverPair(pair, height, {area, images}) {
  const frame = {width: (area.width - PAIR_GAP) / 2, height};
  return alignElements(
    PHOTO_SLOTS.map(slot =>
      layOutFrame(pair[slot], {slot, frame, images, getSize: getCoverSize}),
    ),
  );
}
