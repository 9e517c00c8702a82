import {getEmbeddedFontCss} from '../fonts';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

async function loadImage(url) {
  const image = new Image();
  image.src = url;
  await image.decode();
  return image;
}

function toSvgDataUrl(svg, fontCss) {
  const copy = svg.cloneNode(true);
  const style = document.createElementNS(SVG_NAMESPACE, 'style');
  style.textContent = fontCss;
  copy.prepend(style);
  copy.setAttribute('width', svg.clientWidth);
  copy.setAttribute('height', svg.clientHeight);
  const markup = new XMLSerializer().serializeToString(copy);
  return `data:image/svg+xml,${encodeURIComponent(markup)}`;
}

/**
 * Draws the images and SVG elements of `view`, each stretched over its layout
 * box, and resolves to a base64 JPEG of `width` by `height` pixels.
 */
export async function drawView(view, {width, height, quality, fontFileNames}) {
  const fontCss = await getEmbeddedFontCss(fontFileNames);
  const viewBox = view.getBoundingClientRect();
  const layers = [...view.querySelectorAll('img, svg:not(svg svg)')].map(
    element => ({
      box: element.getBoundingClientRect(),
      url: element.src ?? toSvgDataUrl(element, fontCss),
    }),
  );

  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d');
  context.scale(width / viewBox.width, height / viewBox.height);
  context.translate(-viewBox.x, -viewBox.y);
  for (const {box, url} of layers) {
    const image = await loadImage(url);
    context.drawImage(image, box.x, box.y, box.width, box.height);
  }
  return canvas.toDataURL('image/jpeg', quality / 100).split(',')[1];
}
