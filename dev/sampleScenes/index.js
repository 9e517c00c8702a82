import {GRADIENT_DEFINITIONS} from './gradients';
import {drawBathroom} from './scenes/bathroom';
import {drawBedroom} from './scenes/bedroom';
import {drawDiningRoom} from './scenes/diningRoom';
import {drawHallway} from './scenes/hallway';
import {drawKitchen} from './scenes/kitchen';
import {drawLivingRoom} from './scenes/livingRoom';
import {drawPath, drawRect, drawStroke, joinMarkup} from './shapes';

const SCENES = {
  kitchen: drawKitchen,
  bathroom: drawBathroom,
  bedroom: drawBedroom,
  livingRoom: drawLivingRoom,
  hallway: drawHallway,
  diningRoom: drawDiningRoom,
};

/** The origin of each `viewBox` is the vanishing point. */
const FRAMES = {
  landscape: {width: 1600, height: 1200, viewBox: [-800, -350, 1560, 1170]},
  portrait: {width: 1200, height: 1600, viewBox: [-590, -490, 1110, 1480]},
};

export const SCENE_NAMES = Object.keys(SCENES);

const wrapSvg = ({width, height, viewBox}, ...children) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox.join(' ')}">${joinMarkup(children)}</svg>`;

/**
 * @param {object} options
 * @param {string} options.sceneName One of `SCENE_NAMES`.
 * @param {boolean} options.isClean
 * @param {'portrait'|'landscape'} options.orientation
 * @returns {string} An SVG document of 1200 by 1600 or 1600 by 1200 pixels.
 */
export function drawScene({sceneName, isClean, orientation}) {
  const drawContent = SCENES[sceneName];
  const frame = FRAMES[orientation];
  if (!drawContent || !frame) {
    throw new RangeError(
      `No scene for sceneName "${sceneName}" and orientation "${orientation}"`,
    );
  }
  return wrapSvg(
    frame,
    GRADIENT_DEFINITIONS,
    drawContent(isClean),
    !isClean && drawRect(...frame.viewBox, 'url(#dimness)'),
  );
}

/** An SVG document of 512 by 512 pixels with a transparent background. */
export const drawSampleLogo = () =>
  wrapSvg(
    {width: 512, height: 512, viewBox: [0, 0, 128, 128]},
    drawPath(
      'M64 6C84 32 108 52 108 79A44 44 0 0 1 20 79C20 52 44 32 64 6Z',
      '#1f7a8c',
    ),
    drawStroke('M41 80L64 59L87 80M47 77V101H81V77', '#ffffff', 6),
    drawPath(
      'M64 76Q65 85 73 86Q65 87 64 96Q63 87 55 86Q63 85 64 76Z',
      '#ffd166',
    ),
    drawPath(
      'M104 10Q106 24 120 26Q106 28 104 42Q102 28 88 26Q102 24 104 10Z',
      '#f2b134',
    ),
  );
