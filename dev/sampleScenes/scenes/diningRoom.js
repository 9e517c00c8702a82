import {
  drawCloth,
  drawCrumpledPaper,
  drawMug,
  drawPapers,
  drawPlates,
} from '../clutter';
import {
  BRASS,
  drawBooks,
  drawBottle,
  drawDoors,
  drawFlowers,
  drawLamp,
  drawPendant,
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
  drawStains,
  drawSunlight,
  drawWindow,
  drawWoodFloor,
} from '../room';
import {drawEllipse} from '../shapes';

const drawChair = (x, z) => [
  drawLegs([x, 0, z], [38, 42, 36], '#4a3826'),
  placeSprite([x - 1, 98, z], drawUpholstery(0, 0, 40, 54, '#e5d8c0', 9)),
  drawBox([x - 1, 42, z], [40, 6, 38], '#d9cbb1'),
];

const drawFurniture = () => [
  drawShadow([108, 0, 22], 100, 36),
  drawLegs([44, 0, 2], [128, 18, 34], '#4a3826'),
  drawBox([40, 18, 0], [136, 66, 38], '#8c6440'),
  placeSprite([40, 18, 38], drawDoors(3, 45.3, 66, 10)),
  placeSprite([150, 84, 18], drawLamp()),
  placeSprite([100, 84, 18], drawBooks(5)),
  placeSprite([-160, 0, 50], drawPlant(1, '#eee7d9')),
  drawShadow([0, 0, 128], 125, 62),
  [-66, -19, 28].map(x => drawChair(x, 62)),
  drawLegs([-82, 0, 92], [164, 70, 72], '#a57a4a'),
  drawBox([-90, 70, 86], [180, 5, 84], '#c79c66'),
];

const drawCleanDetails = () => [
  drawHorizontalFace([-90, 75, 114], [180, 28], '#f3ede0'),
  [-52, 52].map(x =>
    placeDecal(
      [x, 75, 154],
      drawEllipse(0, 0, 17, 15, '#7f9884'),
      drawEllipse(0, -1, 12, 11, '#ffffff'),
    ),
  ),
  placeSprite([0, 75, 128], drawFlowers('#f0b24f')),
];

const drawUntidyDetails = () => [
  [-44, 36].map(x => placeDecal([x, 75, 134], drawStains(66, x))),
  placeSprite([-6, 75, 110], drawBottle('#3f6b40')),
  placeSprite([66, 75, 116], drawBottle('#6b2f35')),
  placeSprite([-58, 75, 146], drawPlates(4)),
  placeSprite([42, 75, 152], drawPlates(2)),
  placeSprite([-28, 75, 130], drawMug('#c9603f')),
  placeSprite([16, 75, 126], drawMug('#3f6b86')),
  placeSprite([-6, 75, 164], drawCloth('#f3ede0', 0.65)),
  placeDecal([-60, 0, 184], drawPapers()),
  placeSprite([104, 0, 172], drawCloth('#b5493c', 0.9)),
  [-8, 44].map(x => placeSprite([x, 0, 188], drawCrumpledPaper())),
];

export const drawDiningRoom = isClean => [
  drawRoom({wallColor: '#a9b8a0', floor: drawWoodFloor('#bd9870')}),
  drawWindow([-140, 222], [104, 122]),
  [-170, -36].map(x => drawCurtain([x, 236], 226, '#f3ecdd')),
  placeSprite([106, 172, 0], drawPicture(1.35, '#35566e', isClean ? 0 : 5)),
  drawRug([-125, 56], [250, 146], '#dfd5c2', '#8fa0a8'),
  drawSunlight(-130, 70),
  !isClean && drawDirtyFloor(),
  drawFurniture(),
  isClean ? drawCleanDetails() : drawUntidyDetails(),
  placeSprite([18, 260, 128], drawPendant(62, BRASS)),
];
