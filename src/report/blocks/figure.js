import {t} from '../../languages/i18n';
import {clamp} from '../../utils/clamp';
import {formatDate, splitCaptureTime} from '../../utils/dates';
import {joinDetails} from '../../utils/joinDetails';
import {fitInside, formatPoints, formatSize} from '../geometry';
import {markup} from '../markup';
import {layOutText, stackElements} from './text';

export const CAPTION_GAP = 4;
/** A photo beyond these proportions sits on a mat, which keeps its partner and its caption readable. */
const MIN_FRAME_RATIO = 9 / 16;
export const MAX_FRAME_RATIO = 1.8;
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
  return joinDetails(parts);
}

/** Centres the image at `size`. With `object-fit`, a cropped JPEG would be embedded uncompressed. */
function renderImage(image, {size, frame, altText}) {
  const left = formatPoints((frame.width - size.width) / 2);
  const top = formatPoints((frame.height - size.height) / 2);
  return markup`<img alt="${altText}" style="left:${left};top:${top};${formatSize(size)}" src="${image.source}">`;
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

/** @param {Function} [options.getSize] Returns the size of an image in `frame`. */
export function layOutFrame(photo, {slot, frame, images, getSize = fitInside}) {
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

export function layOutCaption(photo, {width, visitDate}) {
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
  return clamp(width / height, MIN_FRAME_RATIO, MAX_FRAME_RATIO);
}
