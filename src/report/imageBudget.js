import {countPhotos, listPrintedPhotos} from './content';

/** Mail services accept this, even after encoding adds a third. */
export const MAX_PDF_BYTES = 18e6;

/**
 * Android's WebView loads the HTML as a base64 data URL, and drops one above
 * 20 MiB (Chromium's `kMaxLengthOfDataURLString`), which would print a blank page.
 */
export const MAX_HTML_BYTES = 15.5e6;

/** The first tier whose `maxPhotoCount` covers the report applies. Each keeps the HTML within `MAX_HTML_BYTES`. */
const SIZE_TIERS = [
  {maxPhotoCount: 12, maxPdfBytes: 3e6, maxEdge: 1280, quality: 78},
  {maxPhotoCount: 40, maxPdfBytes: 10e6, maxEdge: 1280, quality: 72},
  {maxPhotoCount: 80, maxPdfBytes: 10e6, maxEdge: 960, quality: 68},
  {maxPhotoCount: 160, maxPdfBytes: 11.5e6, maxEdge: 800, quality: 60},
  {maxPhotoCount: 320, maxPdfBytes: 11.5e6, maxEdge: 600, quality: 54},
  {maxPhotoCount: Infinity, maxPdfBytes: 11.5e6, maxEdge: 440, quality: 48},
];
const QUALITY_FACTORS = [1, 0.8, 0.6, 0.4, 0.25];
const EDGE_FACTORS = [0.75, 0.5, 0.25];

export const LOGO_ENCODING = {maxEdge: 360, quality: 100, format: 'png'};

const FONT_BYTES = 40_000;
const PAGE_BYTES = 2000;
const BYTES_PER_CONTENT_CHARACTER = 3;
/** Covers fallback fonts, which are embedded when the text needs them. */
const SAFETY_MARGIN_FRACTION = 0.06;

/** Estimates the bytes of a PDF that are not images. */
export function estimateTextBytes(content) {
  const pairCount = content.rooms.flatMap(room => room.pairs).length;
  return (
    FONT_BYTES +
    pairCount * PAGE_BYTES +
    JSON.stringify(content).length * BYTES_PER_CONTENT_CHARACTER
  );
}

/**
 * @param {number} [edgeScale] Scales the long edge of every photo.
 * @returns {{imageBytes: number, encodings: object[], printCounts: Map<string, number>}}
 *   The bytes that all images may take; the `resizeImage` options to try for
 *   each photo, best first; and how often each URI is printed, since a PDF
 *   generator may embed it every time.
 */
export function getImageBudget(content, edgeScale = 1) {
  const photoCount = countPhotos(content);
  const tier = SIZE_TIERS.find(
    ({maxPhotoCount}) => photoCount <= maxPhotoCount,
  );
  const {maxPdfBytes, quality} = tier;
  const maxEdge = Math.ceil(tier.maxEdge * edgeScale);
  const encodings = QUALITY_FACTORS.map(factor => ({
    maxEdge,
    quality: Math.round(quality * factor),
    format: 'jpeg',
  }));
  const smallerEncodings = EDGE_FACTORS.map(factor => ({
    ...encodings[encodings.length - 1],
    maxEdge: Math.round(maxEdge * factor),
  }));
  const printCounts = new Map();
  for (const {uri} of listPrintedPhotos(content)) {
    printCounts.set(uri, (printCounts.get(uri) ?? 0) + 1);
  }
  return {
    imageBytes:
      maxPdfBytes * (1 - SAFETY_MARGIN_FRACTION) - estimateTextBytes(content),
    encodings: [...encodings, ...smallerEncodings],
    printCounts,
  };
}
