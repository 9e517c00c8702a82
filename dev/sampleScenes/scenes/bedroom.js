import {
  drawCloth,
  drawCrumpledPaper,
  drawMug,
  drawPapers,
  drawShoe,
} from '../clutter';
import {
  drawCushion,
  drawDoors,
  drawLamp,
  drawPicture,
  drawPlant,
  drawUpholstery,
} from '../decor';
import {
  drawBox,
  drawHorizontalFace,
  drawLegs,
  drawShadow,
  placeDecal,
  placeSprite,
} from '../perspective';
import {
  drawCurtain,
  drawDirtyFloor,
  drawRoom,
  drawRug,
  drawSunlight,
  drawWindow,
  drawWoodFloor,
} from '../room';
import {mapRange} from '../shapes';

const drawNightstand = x => [
  drawShadow([x + 21, 0, 22], 40, 34),
  drawLegs([x + 2, 0, 2], [38, 22, 34], '#7d5a39'),
  drawBox([x, 22, 0], [42, 30, 38], '#b98a58'),
  placeSprite([x, 22, 38], drawDoors(1, 42, 30, 13)),
  placeSprite([x + 21, 52, 18], drawLamp()),
];

const drawBed = () => [
  drawShadow([25, 0, 90], 125, 100),
  placeSprite(
    [-57, 118, 6],
    mapRange(6, index => drawUpholstery(index * 27.4, 0, 27.4, 90, '#cdb99d')),
  ),
  drawLegs([-50, 0, 8], [150, 12, 140], '#5f4429'),
  drawBox([-54, 12, 8], [158, 16, 144], '#b79f80'),
  drawHorizontalFace([-52, 52, 8], [154, 144], '#f8f5ef'),
  placeSprite([-54, 54, 152], drawUpholstery(0, 0, 158, 30, '#f8f5ef')),
];

const drawCleanDetails = () => [
  [-12, 62].map(x => placeSprite([x, 52, 26], drawCushion('#ffffff', 0, 68))),
  placeSprite([2, 51, 44], drawCushion('#c9764f')),
  placeSprite([48, 51, 44], drawCushion('#dfb25e')),
  drawHorizontalFace([-53, 53, 62], [156, 18], '#e7e1d5'),
  drawHorizontalFace([-54, 54, 104], [158, 48], '#6d8ba0'),
  placeSprite([-55, 55, 152], drawUpholstery(0, 0, 160, 22, '#5d7b91', 3)),
];

const drawUntidyDetails = () => [
  placeSprite([-14, 50, 34], drawCushion('#efeadf', -16, 64)),
  placeSprite([66, 46, 44], drawCushion('#efeadf', 21, 60)),
  placeSprite([4, 52, 104], drawCloth('#e7e1d5', 2.2)),
  placeSprite([52, 44, 154], drawCloth('#5d7b91', -1.9)),
  placeSprite([-26, 52, 142], drawCloth('#b5493c', 0.9)),
  placeSprite([-70, 52, 34], drawMug('#3f6b86')),
  placeSprite([-104, 0, 96], drawCloth('#3d4f6b', 1.2)),
  placeDecal([-92, 0, 150], drawPapers()),
  placeSprite([122, 0, 150], drawCushion('#c9764f', 24)),
  placeSprite([-30, 0, 188], drawCloth('#dfb25e')),
  placeSprite([40, 0, 186], drawShoe('#7b4a2d', 8)),
  placeSprite([78, 0, 192], drawCrumpledPaper()),
];

export const drawBedroom = isClean => [
  drawRoom({wallColor: '#b7c4c9', floor: drawWoodFloor('#c4a17a')}),
  drawWindow([-172, 222], [76, 112]),
  [-200, -100].map(x => drawCurtain([x, 236], 222, '#f1e9da')),
  placeSprite([-4, 172, 0], drawPicture(1.05, '#6d8ba0')),
  placeSprite([54, 172, 0], drawPicture(1.05, '#c9764f', isClean ? 0 : 7)),
  drawRug([-95, 70], [240, 135], '#e9e0cf', '#c9b796'),
  drawSunlight(-165, 60),
  !isClean && drawDirtyFloor(),
  [-104, 112].map(drawNightstand),
  placeSprite([-160, 0, 50], drawPlant(0.85, '#eee7d9')),
  drawBed(),
  isClean ? drawCleanDetails() : drawUntidyDetails(),
];
