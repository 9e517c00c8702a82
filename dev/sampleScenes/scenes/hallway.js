import {
  drawCloth,
  drawCrumpledPaper,
  drawPapers,
  drawShoe,
  drawTrashBag,
} from '../clutter';
import {
  BRASS,
  drawCylinder,
  drawDoors,
  drawFlowers,
  drawMirror,
  drawPendant,
  drawPlant,
} from '../decor';
import {
  drawBox,
  drawLegs,
  drawShadow,
  drawSideFace,
  placeDecal,
  placeSprite,
} from '../perspective';
import {
  drawDirtyFloor,
  drawRoom,
  drawRug,
  drawStains,
  drawSunlight,
  drawTileFloor,
  drawWindow,
} from '../room';
import {
  drawEllipse,
  drawRect,
  drawStroke,
  mapRange,
  transformGroup,
} from '../shapes';

const drawFrontDoor = () => [
  placeSprite(
    [-38, 0, 0],
    drawRect(-8, -216, 112, 216, '#f7f4ee'),
    drawRect(0, -208, 96, 208, '#35566e'),
    drawRect(0, -208, 96, 208, 'url(#shade)'),
  ),
  drawWindow([-18, 190], [56, 66]),
  placeSprite(
    [-30, 10, 0],
    drawDoors(2, 40, 70, 0),
    drawRect(24, -92, 32, 7, BRASS, 1),
    drawEllipse(81, -96, 3.4, 3.4, BRASS),
  ),
];

const drawCoat = (color, angle) =>
  transformGroup(
    `rotate(${angle})`,
    drawCylinder(
      'M0 0Q-14 6-16 20L-19 66L-14 67L-15 88H15L14 67L19 66L16 20Q14 6 0 0Z',
      color,
    ),
    drawStroke(
      'M-7 6L0 24L7 6M0 24V87M-12 26L-14 66M12 26L14 66',
      '#000000',
      0.7,
      0.25,
    ),
  );

const drawFurniture = () => [
  [-145, 145].map(x => [
    drawSideFace([x, 125, 60], [70, 52], '#a67c52'),
    drawSideFace([x, 128, 63], [64, 46], '#fbf8f1'),
    drawSideFace([x, 137, 71], [46, 30], x < 0 ? '#8fa88f' : '#d49a72'),
  ]),
  placeSprite(
    [-134, 180, 0],
    drawRect(0, 0, 76, 8, '#b98a58', 1),
    mapRange(4, index => drawEllipse(11 + index * 18, 4, 2, 2, '#3a3a38')),
  ),
  placeSprite([-105, 176, 4], drawCoat('#c39256', 0)),
  drawShadow([-96, 0, 20], 56, 32),
  drawLegs([-132, 0, 2], [74, 40, 32], '#8a633c'),
  drawBox([-135, 40, 0], [80, 5, 36], '#c59a66'),
  placeSprite([106, 160, 0], drawMirror(26)),
  drawShadow([106, 0, 18], 48, 30),
  drawLegs([78, 0, 2], [58, 70, 26], '#8a633c'),
  drawBox([75, 70, 0], [64, 12, 30], '#c59a66'),
];

const drawCleanDetails = () => [
  placeSprite([106, 82, 16], drawFlowers('#e58f7c')),
  [-112, -82].map(x => placeSprite([x, 0, 26], drawShoe('#7b4a2d'))),
];

const drawUntidyDetails = () => [
  drawDirtyFloor(),
  mapRange(7, index =>
    placeDecal(
      [(index % 2) * 20, 0, 30 + index * 27],
      drawEllipse(0, 0, 5, 10, '#4a331c', 0.55),
    ),
  ),
  placeSprite([8, 30, 0], drawStains(60, 7)),
  placeSprite([-82, 176, 8], drawCoat('#a8473b', -4)),
  placeSprite([-120, 176, 10], drawCoat('#4d5f4a', 4)),
  placeSprite([-94, 44, 34], drawCloth('#3d4f6b', 1.3)),
  placeSprite([106, 82, 22], drawCloth('#d9b44a', 0.8)),
  placeSprite([92, 0, 62], drawTrashBag()),
  placeDecal([24, 0, 62], drawPapers()),
  ['#7b4a2d', '#b5493c', '#3d4f6b', '#33373b'].map((color, index) =>
    placeSprite(
      [-84 + (index % 2) * 34, 0, 66 + index * 30],
      drawShoe(color, index * 11 - 16),
    ),
  ),
  placeSprite([66, 0, 168], drawCrumpledPaper()),
];

export const drawHallway = isClean => [
  drawRoom({
    wallColor: '#e6dfd0',
    floor: drawTileFloor('#ece6da', '#a9a79f'),
    halfWidth: 145,
  }),
  drawFrontDoor(),
  drawRug([-34, 22], [88, 230], '#b5654a', '#ecd9b8'),
  drawSunlight(-40, 70),
  drawFurniture(),
  isClean ? drawCleanDetails() : drawUntidyDetails(),
  placeSprite([118, 0, 128], drawPlant(0.78, '#eee7d9')),
  placeSprite([10, 260, 110], drawPendant(16, BRASS)),
];
