import {
  drawCloth,
  drawCrumpledPaper,
  drawMug,
  drawPapers,
  drawPlates,
  drawShoe,
} from '../clutter';
import {
  drawBooks,
  drawBottle,
  drawCushion,
  drawFlowers,
  drawPendant,
  drawPicture,
  drawPlant,
  drawUpholstery,
} from '../decor';
import {
  drawBox,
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
  drawStains,
  drawSunlight,
  drawWindow,
  drawWoodFloor,
} from '../room';

const SOFA_COLOR = '#4f7a6c';

const drawSofa = () => [
  drawShadow([-22, 0, 56], 150, 56),
  drawLegs([-118, 0, 10], [192, 12, 68], '#6b4a2c'),
  placeSprite([-122, 90, 20], drawUpholstery(0, 0, 200, 70, '#436a5d', 12)),
  [-108, -21].map(x =>
    placeSprite([x, 94, 32], drawUpholstery(0, 0, 86, 52, SOFA_COLOR, 11)),
  ),
  placeSprite([-118, 30, 80], drawUpholstery(0, 0, 192, 19, '#436a5d', 4)),
  [-106, -21].map(x =>
    placeSprite([x, 55, 82], drawUpholstery(0, 0, 85, 28, '#5b8878', 9)),
  ),
  [-126, 62].map(x =>
    placeSprite([x, 70, 84], drawUpholstery(0, 0, 22, 59, SOFA_COLOR, 10)),
  ),
];

const drawCoffeeTable = () => [
  drawShadow([-8, 0, 150], 76, 40),
  drawLegs([-52, 0, 128], [88, 32, 42], '#8a633c'),
  drawBox([-58, 32, 124], [100, 4, 50], '#c59a66'),
];

const drawCleanDetails = () => [
  placeSprite([-82, 48, 56], drawCushion('#e3b65c', -5)),
  placeSprite([38, 48, 56], drawCushion('#f1e8d7', 5)),
  drawCoffeeTable(),
  drawBox([-44, 36, 140], [28, 3, 20], '#3f5f6b'),
  drawBox([-41, 39, 142], [23, 2.5, 16], '#efe5d0'),
  placeSprite([14, 36, 148], drawFlowers('#e58f7c')),
];

const drawUntidyDetails = () => [
  placeSprite([-70, 46, 62], drawCushion('#e3b65c', -34)),
  placeSprite([16, 47, 84], drawCloth('#c9764f', 1.6)),
  placeSprite([-30, 90, 34], drawCloth('#d8d3c6', -1)),
  placeSprite([-64, 36, 82], drawStains(34, 5)),
  drawCoffeeTable(),
  placeDecal([-8, 36, 150], drawStains(60, 2)),
  placeSprite([-36, 36, 152], drawPlates(3)),
  placeSprite([-6, 36, 140], drawBottle('#7b4a1f')),
  placeSprite([10, 36, 164], drawMug('#f3efe6')),
  placeSprite([29, 36, 146], drawMug('#c9503c')),
  placeSprite([88, 0, 132], drawCushion('#f1e8d7', 26)),
  placeDecal([72, 0, 178], drawPapers()),
  placeSprite([-92, 0, 150], drawShoe('#3d4f6b', -6)),
  [-62, 22].map(x => placeSprite([x, 0, 190], drawCrumpledPaper())),
];

export const drawLivingRoom = isClean => [
  drawRoom({wallColor: '#eadfce', floor: drawWoodFloor('#b88f63')}),
  drawWindow([78, 222], [90, 128]),
  [50, 168].map(x => drawCurtain([x, 236], 226, '#d9b892')),
  placeSprite([-86, 160, 0], drawPicture(1.3, '#4f7a6c', isClean ? 0 : -6)),
  placeSprite([-14, 160, 0], drawPicture(1.3, '#c9764f')),
  [120, 165].map(y => drawBox([-198, y, 0], [62, 3, 22], '#b98a58')),
  placeSprite([-186, 123, 14], drawBooks(9)),
  placeSprite([-160, 168, 12], drawPlant(0.3, '#f3efe6')),
  drawRug([-125, 88], [240, 122], '#ece4d4', '#b9a582'),
  drawSunlight(50, 56),
  !isClean && drawDirtyFloor(),
  placeSprite([128, 0, 52], drawPlant(1.12, '#c57b57')),
  drawSofa(),
  isClean ? drawCleanDetails() : drawUntidyDetails(),
  placeSprite([-8, 260, 110], drawPendant(20, '#c19a52')),
];
