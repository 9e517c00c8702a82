import {createHash, randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {createSharpImage} from '../fakes/createFakeImageProcessor';
import {drawSampleLogo, drawScene} from '../sampleScenes';

const CACHE_DIRECTORY = path.resolve(
  __dirname,
  '../../node_modules/.cache/shineproof-sample-images',
);
const SCENE_MAX_EDGE = 1600;
const LOGO_MAX_EDGE = 512;

async function rasterizeSvg(svg, {maxEdge, format}) {
  const hash = createHash('sha256').update(`${maxEdge}${svg}`).digest('hex');
  const extension = format === 'jpeg' ? 'jpg' : format;
  const filePath = path.join(CACHE_DIRECTORY, `${hash}.${extension}`);
  if (!fs.existsSync(filePath)) {
    // Parallel test workers share the cache, so the file appears atomically.
    const temporaryPath = `${filePath}.${randomUUID()}`;
    fs.mkdirSync(CACHE_DIRECTORY, {recursive: true});
    await createSharpImage(Buffer.from(svg))
      .resize(maxEdge, maxEdge, {fit: 'inside'})
      .toFormat(format)
      .toFile(temporaryPath);
    fs.renameSync(temporaryPath, filePath);
  }
  return filePath;
}

/** Resolves to the path of a cached JPEG, outside any app sandbox. */
export const getSamplePhotoPath = ({
  sceneName,
  isClean = false,
  orientation = 'landscape',
}) =>
  rasterizeSvg(drawScene({sceneName, isClean, orientation}), {
    maxEdge: SCENE_MAX_EDGE,
    format: 'jpeg',
  });

/** Resolves to the path of a cached PNG, outside any app sandbox. */
export const getSampleLogoPath = () =>
  rasterizeSvg(drawSampleLogo(), {maxEdge: LOGO_MAX_EDGE, format: 'png'});
