import {
  drawCloth,
  drawCrumpledPaper,
  drawMug,
  drawPlates,
  drawTrashBag,
} from '../clutter';
import {
  BRASS,
  drawBottle,
  drawCylinder,
  drawDoors,
  drawFlowers,
  drawPendant,
  drawPlant,
} from '../decor';
import {
  drawBox,
  drawHorizontalFace,
  drawShadow,
  placeSprite,
} from '../perspective';
import {
  drawDirtyFloor,
  drawRoom,
  drawRug,
  drawStains,
  drawSunlight,
  drawWallTiles,
  drawWindow,
  drawWoodFloor,
} from '../room';
import {drawEllipse, drawRect, drawStroke, mapRange} from '../shapes';

const drawOven = () => [
  drawRect(0, -76, 58, 76, '#c9ccce'),
  drawRect(0, -76, 58, 76, 'url(#cylinder)'),
  drawRect(4, -58, 50, 48, '#25292c', 2),
  drawRect(10, -48, 38, 30, '#3e454a', 2),
  drawRect(6, -56, 46, 2.4, '#e4e6e7', 1),
  mapRange(4, index => drawEllipse(11 + index * 12, -67, 2.6, 2.6, '#33373a')),
];

const drawFittings = () => [
  drawWallTiles([-205, 160], [20.5, 7], '#f4f2ec'),
  drawWindow([-105, 222], [105, 102]),
  drawShadow([0, 0, 58], 280, 36),
  drawBox([-205, 0, 0], [410, 10, 52], '#3d4c43'),
  drawBox([-205, 10, 0], [410, 76, 58], '#6f8f7b'),
  placeSprite([-205, 10, 58], drawDoors(5, 50, 76, 9)),
  placeSprite([45, 10, 58], drawOven()),
  placeSprite([103, 10, 58], drawDoors(2, 51, 76, 9)),
  drawBox([-205, 86, 0], [410, 4, 62], '#d2a974'),
  drawHorizontalFace([-85, 90, 14], [64, 38], '#a3abae'),
  drawHorizontalFace([46, 90, 8], [56, 48], '#2b2f32'),
  placeSprite(
    [-54, 90, 8],
    drawStroke('M0 0V-22C0-34 15-34 15-21M-5-2V-8', BRASS, 2.4),
  ),
  placeSprite([110, 160, 0], drawRect(0, 0, 95, 24, 'url(#occlusion)')),
  drawBox([112, 160, 0], [93, 76, 32], '#efeadf'),
  placeSprite([112, 160, 32], drawDoors(2, 46.5, 76, 66)),
  placeSprite(
    [74, 168, 30],
    drawCylinder('M-32 0V-6L-13-28V-86H13V-28L32-6V0Z', '#c9ccce'),
  ),
  drawBox([-205, 172, 0], [82, 3, 22], '#c39a66'),
  placeSprite([-142, 175, 12], drawPlant(0.33, '#f0ebe0')),
  ['#b9793f', '#6d8b5a'].map((color, index) =>
    placeSprite([-178 + index * 13, 175, 12], drawBottle(color)),
  ),
];

const drawCleanDetails = () => [
  drawRug([-110, 92], [190, 62], '#e9dfcb', '#b9714f'),
  placeSprite([-128, 90, 30], drawFlowers('#f0c04f')),
  placeSprite([135, 90, 25], drawPlant(0.36, '#c57b57')),
  placeSprite([-8, 90, 14], drawBottle('#8a5a2b')),
];

const drawUntidyDetails = () => [
  drawDirtyFloor(),
  placeSprite([74, 122, 0], drawStains(56, 4)),
  placeSprite([-50, 52, 58], drawStains(60, 8)),
  placeSprite([74, 40, 58], drawStains(42, 2)),
  placeSprite([-62, 90, 40], drawPlates(7)),
  placeSprite([-122, 90, 44], drawPlates(3)),
  placeSprite([-95, 90, 50], drawMug('#c9603f')),
  placeSprite([-148, 90, 30], drawBottle('#4c7a4a')),
  placeSprite([-24, 90, 50], drawMug('#3f6b86')),
  placeSprite([12, 90, 52], drawCloth('#d9b44a', 0.7)),
  placeSprite(
    [72, 90, 40],
    drawCylinder('M-14-16H34V-13H14V0H-14Z', '#b0492f'),
  ),
  placeSprite([122, 90, 44], drawPlates(4)),
  placeSprite([148, 90, 34], drawBottle('#a8622a')),
  placeSprite([118, 0, 112], drawTrashBag()),
  placeSprite([-70, 0, 135], drawCloth('#7fa3b8')),
  placeSprite([62, 0, 150], drawBottle('#4c7a4a', 88)),
  [-10, 88].map(x => placeSprite([x, 0, 168], drawCrumpledPaper())),
];

export const drawKitchen = isClean => [
  drawRoom({wallColor: '#ece5d6', floor: drawWoodFloor('#c9a67c')}),
  drawFittings(),
  isClean ? drawCleanDetails() : drawUntidyDetails(),
  drawSunlight(-70, 110),
  placeSprite([-38, 260, 90], drawPendant(34, '#2f3d36')),
];
