/** Sprites whose origin is the centre of their base, unless noted. */
import {
  drawEllipse,
  drawPath,
  drawRect,
  drawStroke,
  getNoise,
  mapRange,
  transformGroup,
} from './shapes';

export const BRASS = '#c19a52';

export const drawContactShadow = radius =>
  drawEllipse(1, 0, radius, radius / 4, 'url(#shadow)');

export const drawCylinder = (data, color) => [
  drawPath(data, color),
  drawPath(data, 'url(#cylinder)'),
];

/** A padded rectangle, from its top left corner. */
export const drawUpholstery = (x, y, width, height, color, radius = 7) => [
  drawRect(x + 1, y + 1.5, width, height, '#00000018', radius),
  drawRect(x, y, width, height, color, radius),
  drawRect(x, y, width, height, 'url(#padding)', radius),
];

export const drawCushion = (color, angle = 0, width = 38) =>
  transformGroup(
    `rotate(${angle} 0 -16) scale(${width / 38} 1)`,
    [color, 'url(#padding)'].map(fill =>
      drawPath('M-19 0Q-16-16-19-33Q0-29 19-33Q16-16 19 0Q0-2-19 0Z', fill),
    ),
  );

export const drawPlant = (scale, potColor) =>
  transformGroup(
    `scale(${scale})`,
    drawContactShadow(28),
    mapRange(17, index => {
      const angle = (getNoise(index + 2) - 0.5) * 76;
      const length = 78 - index * 3.8;
      return transformGroup(
        `translate(0 -26) rotate(${angle})`,
        drawStroke(`M0 0V${-length}`, '#4a6a40', 0.9),
        transformGroup(
          `translate(0 ${-length}) rotate(${angle * 0.9})`,
          drawCylinder(
            'M0 2C-13-6-9-22 0-30C9-22 13-6 0 2Z',
            ['#3f7048', '#568a55', '#6fa063'][index % 3],
          ),
          drawStroke('M0 0V-25', '#cfe3b4', 0.4, 0.6),
        ),
      );
    }),
    drawCylinder('M-16-30H16L13-2Q0 3-13-2Z', potColor),
  );

export const drawFlowers = color => [
  drawContactShadow(11),
  mapRange(11, index => {
    const x = (index - 5) * 3.2;
    const y = -32 - getNoise(index) * 13;
    return [
      drawStroke(`M0-14Q${x / 3} ${y + 8} ${x} ${y}`, '#5c8450', 0.7),
      drawEllipse(x * 0.7, y + 9, 1.4, 3.6, '#6f9a5f'),
      drawEllipse(x, y, 2.8, 3.3, index % 3 ? color : '#fff7ea'),
    ];
  }),
  drawCylinder('M-3-21H3C3-14 11-8 5 0H-5C-11-8-3-14-3-21Z', '#f3efe6'),
];

export const drawLamp = () => [
  drawEllipse(0, -34, 50, 50, 'url(#glow)'),
  drawContactShadow(13),
  drawCylinder('M-2-26H2C3-18 14-10 6 0H-6C-14-10-3-18-2-26Z', '#c98f6b'),
  drawCylinder('M-10-47H10L15-25H-15Z', '#fff3d9'),
];

/** A ceiling lamp whose origin is its ceiling mount. */
export const drawPendant = (cordLength, color) => [
  drawEllipse(0, cordLength + 26, 56, 44, 'url(#glow)'),
  drawStroke(`M0 0V${cordLength}`, '#3a3a38', 0.8),
  drawRect(-5, 0, 10, 2.5, color, 1),
  drawEllipse(0, cordLength + 17, 5, 5, '#fff6d6'),
  drawCylinder(`M-20 ${cordLength + 17}c0-24 40-24 40 0Z`, color),
];

/** A framed landscape whose origin is its centre. */
export const drawPicture = (scale, color, angle = 0) =>
  transformGroup(
    `rotate(${angle}) scale(${scale})`,
    drawRect(-21, -26, 45, 57, '#00000020', 1),
    drawRect(-22, -28, 44, 56, '#a67c52'),
    drawRect(-20, -26, 40, 52, '#fbf8f1'),
    drawRect(-15, -21, 30, 42, '#efe2cc'),
    drawEllipse(5, -9, 5.5, 5.5, '#e0a04f'),
    drawPath('M-15 6Q-6-8 4 4T15 3V21H-15Z', color, 0.6),
    drawPath('M-15 15Q0 14 6 8T15 9V21H-15Z', color),
  );

/** A round mirror whose origin is its centre. */
export const drawMirror = radius => [
  drawEllipse(1.5, 2.5, radius + 2, radius + 2, '#000000', 0.12),
  drawEllipse(0, 0, radius + 2, radius + 2, BRASS),
  drawEllipse(0, 0, radius, radius, 'url(#sky)'),
  transformGroup(
    `scale(${radius / 30})`,
    drawStroke('M-19 6L5-20M-12 15L16-15', '#ffffff', 3, 0.5),
  ),
];

export const drawBooks = count =>
  mapRange(count, index => {
    const height = 17 + getNoise(index + count) * 8;
    const color = ['#c4714f', '#3f5f6b', '#e8d9bb', '#7d9471'][index % 4];
    return drawUpholstery(index * 4.6, -height, 4.2, height, color, 0.5);
  });

export const drawBottle = (color, angle = 0) => [
  drawContactShadow(7),
  transformGroup(
    `rotate(${angle} 0 -3)`,
    drawCylinder('M-3.5 0V-14L-1.4-18V-22H1.4V-18L3.5-14V0Z', color),
    drawRect(-3.5, -11, 7, 6, '#f6f0e2'),
  ),
];

/** Cabinet doors in a row, from the bottom left corner of the first. */
export const drawDoors = (count, width, height, handleY) =>
  mapRange(count, index =>
    transformGroup(
      `translate(${index * width} ${-height})`,
      drawStroke(`M0 0H${width}V${height}H0Z`, '#000000', 0.6, 0.3),
      drawRect(5, 5, width - 10, height - 10, '#00000010'),
      drawStroke(`M5 ${height - 5}H${width - 5}V5`, '#ffffff', 0.6, 0.25),
      drawRect(width / 2 - 6, handleY, 12, 1.6, BRASS, 0.8),
    ),
  );
