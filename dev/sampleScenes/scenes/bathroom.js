import {drawCloth, drawCrumpledPaper, drawMug} from '../clutter';
import {
  BRASS,
  drawBottle,
  drawCylinder,
  drawDoors,
  drawMirror,
  drawPlant,
  drawUpholstery,
} from '../decor';
import {drawBox, drawLegs, drawShadow, placeSprite} from '../perspective';
import {
  drawDirtyFloor,
  drawRoom,
  drawRug,
  drawStains,
  drawSunlight,
  drawTileFloor,
  drawWallTiles,
  drawWindow,
} from '../room';
import {drawEllipse, drawStroke} from '../shapes';

const drawBathtub = () => [
  drawStroke('M-48-8L-53 0M48-8L53 0', BRASS, 6),
  drawStroke('M0-66V-88C0-99 14-99 14-88M-7-70V-77', BRASS, 2.6),
  drawCylinder('M-82-62H82C78-22 68-6 42-6H-42C-68-6-78-22-82-62Z', '#fdfdfb'),
  drawEllipse(0, -61, 85, 10, '#d9dcda'),
  drawEllipse(0, -63, 85, 10, '#ffffff'),
  drawEllipse(0, -63, 77, 6.6, '#d8e1e1'),
];

const drawFittings = () => [
  drawWallTiles([-180, 130], [18, 12], '#6fa3a6'),
  drawWindow([-118, 230], [100, 80]),
  placeSprite([98, 176, 0], drawMirror(33)),
  drawShadow([98, 0, 28], 76, 46),
  drawLegs([52, 0, 2], [92, 20, 44], '#7d5a39'),
  drawBox([50, 20, 0], [96, 58, 48], '#b98a58'),
  placeSprite([50, 20, 48], drawDoors(2, 48, 58, 9)),
  drawBox([48, 78, 0], [100, 4, 50], '#efede8'),
  placeSprite([98, 82, 8], drawStroke('M0 0V-26C0-34-10-34-10-26', BRASS, 2.2)),
  placeSprite(
    [98, 82, 32],
    drawCylinder('M-23-13H23Q21 0 10 0H-10Q-21 0-23-13Z', '#ffffff'),
    drawEllipse(0, -13, 23, 3, '#dfe6e6'),
  ),
  drawShadow([-62, 0, 56], 110, 52),
  placeSprite([-62, 0, 62], drawBathtub()),
];

const drawCleanDetails = () => [
  drawRug([-105, 108], [110, 58], '#f6f1e6', '#d9cdb4'),
  placeSprite(
    [-32, 66, 70],
    drawUpholstery(0, 0, 30, 40, '#e2b79a', 2),
    drawStroke('M1 31H29M1 34H29', '#ffffff', 1),
  ),
  placeSprite([134, 82, 28], drawBottle('#8a5a2b')),
  placeSprite([62, 82, 24], drawPlant(0.26, '#f0ebe0')),
];

const drawUntidyDetails = () => [
  drawDirtyFloor(),
  placeSprite([-72, 34, 62], drawStains(72, 3)),
  placeSprite([10, 100, 0], drawStains(60, 6)),
  placeSprite([-115, 108, 0], drawStains(48, 12)),
  placeSprite([98, 172, 0], drawStains(42, 9)),
  ['#e08aa0', '#e6c14d', '#4f86c0'].map((color, index) =>
    placeSprite([-128 + index * 13, 56, 66], drawBottle(color, index * 9)),
  ),
  placeSprite([-12, 58, 70], drawCloth('#e2b79a', 0.9)),
  placeSprite([62, 82, 38], drawMug('#d0684a')),
  placeSprite([134, 82, 36], drawBottle('#7a62a8')),
  placeSprite([-58, 0, 130], drawCloth('#f1ece0', 1.5)),
  placeSprite([72, 0, 112], drawCloth('#4b6a8a', -1.2)),
  placeSprite([18, 0, 160], drawBottle('#e08aa0', 90)),
  [-30, 84].map(x => placeSprite([x, 0, 176], drawCrumpledPaper())),
];

export const drawBathroom = isClean => [
  drawRoom({
    wallColor: '#eeebe3',
    floor: drawTileFloor('#e9e6de', '#b9bfbd'),
    halfWidth: 180,
  }),
  drawFittings(),
  placeSprite([160, 0, 84], drawPlant(0.8, '#d9c7a6')),
  isClean ? drawCleanDetails() : drawUntidyDetails(),
  drawSunlight(-50, 112),
];
