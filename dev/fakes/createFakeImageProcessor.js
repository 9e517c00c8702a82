import fs from 'node:fs';
import {Access} from './faultInjector';

/** sharp also reads formats such as SVG and TIFF, which Android does not. */
const DECODABLE_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
const EXTENSIONS = {jpeg: '.jpg', png: '.png'};

/** Defers loading the native library until a test needs an image. */
export const createSharpImage = (...args) => require('sharp')(...args);

async function openImage(filePath) {
  const image = createSharpImage(fs.readFileSync(filePath), {failOn: 'error'});
  const metadata = await image.metadata();
  if (!DECODABLE_FORMATS.includes(metadata.format)) {
    throw new Error(`Unsupported format ${metadata.format} in ${filePath}`);
  }
  return {image, metadata};
}

function checkResizeOptions({maxEdge, quality, format}) {
  const isQualityValid =
    Number.isInteger(quality) && quality >= 1 && quality <= 100;
  if (!(maxEdge > 0 && isQualityValid && format in EXTENSIONS)) {
    throw new RangeError(
      `Invalid options: maxEdge ${maxEdge}, quality ${quality}, format ${format}`,
    );
  }
}

function createBlankJpeg({width, height}) {
  const create = {width, height, channels: 3, background: '#808080'};
  return createSharpImage({create}).jpeg().toBuffer();
}

export function createFakeImageProcessor({sandbox, injector}) {
  const defineMethod = (name, access, implementation) =>
    injector.defineOperation(`imageProcessor.${name}`, access, implementation);

  return {
    resizeImage: defineMethod('resizeImage', Access.WRITE, async options => {
      checkResizeOptions(options);
      const {sourcePath, maxEdge, quality, format} = options;
      const {image} = await openImage(sandbox.checkPath(sourcePath));
      const {data, info} = await image
        .autoOrient()
        .resize(maxEdge, maxEdge, {fit: 'inside', withoutEnlargement: true})
        .toFormat(format, format === 'jpeg' ? {quality} : {})
        .toBuffer({resolveWithObject: true});
      const path = sandbox.writeCacheFile(EXTENSIONS[format], data);
      return {path, width: info.width, height: info.height, size: info.size};
    }),

    getImageSize: defineMethod('getImageSize', Access.READ, async filePath => {
      const {metadata} = await openImage(sandbox.checkPath(filePath));
      const {width, height} = metadata.autoOrient;
      return {width, height};
    }),

    /** The preview passes `{jpegBase64}`; Node has no view, so it is blank. */
    captureView: defineMethod(
      'captureView',
      Access.WRITE,
      async (view, size) => {
        const bytes = view?.jpegBase64
          ? Buffer.from(view.jpegBase64, 'base64')
          : await createBlankJpeg(size);
        return sandbox.writeCacheFile('.jpg', bytes);
      },
    ),
  };
}
