export const drawRect = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const drawEllipse = (x, y, radiusX, radiusY, fill, opacity = 1) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}" opacity="${opacity}"/>`;

export const drawPath = (data, fill, opacity = 1) =>
  `<path d="${data}" fill="${fill}" opacity="${opacity}"/>`;

export const drawStroke = (data, color, width, opacity = 1) =>
  `<path d="${data}" fill="none" stroke="${color}" stroke-width="${width}" opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;

/** Joins nested arrays of markup and skips `false` entries. */
export const joinMarkup = (...children) =>
  children.flat(Infinity).filter(Boolean).join('');

export const transformGroup = (transform, ...children) =>
  `<g transform="${transform}">${joinMarkup(children)}</g>`;

export const mapRange = (count, mapIndex) =>
  Array.from({length: count}, (_, index) => mapIndex(index));

/** A deterministic pseudo-random number from 0 to 1. */
export const getNoise = seed =>
  Math.abs(Math.sin(seed * 12.9898 + 1) * 43758.5453) % 1;

/** Multiplies each channel of a `#rrggbb` colour by `factor`. */
export function scaleColor(color, factor) {
  const channels = color
    .match(/\w\w/g)
    .map(hex => Math.min(255, Math.round(parseInt(hex, 16) * factor)));
  return `rgb(${channels})`;
}
