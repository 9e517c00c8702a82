// Writes src/report/fontData.json: the report's two font files in base64, and
// the width of each common character in them or in the fallback, if wider.
import fs from 'node:fs';
import path from 'node:path';

import {launchChromium} from '../dev/launchChromium';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const FACES = {
  regular: {fileName: 'PlusJakartaSans-Regular.ttf', weight: 400},
  bold: {fileName: 'PlusJakartaSans-Bold.ttf', weight: 700},
};
/** Inclusive code point ranges: ASCII, Latin, Greek, Cyrillic and punctuation. */
const MEASURED_RANGES = [
  [0x20, 0x7e],
  [0xa0, 0x17f],
  [0x386, 0x3ce],
  [0x400, 0x45f],
  [0x2010, 0x2026],
];

/** Runs in the page. Returns each character's width in hundredths of an em. */
async function measureCharacters({base64, weight, characters}) {
  const source = `url(data:font/ttf;base64,${base64})`;
  document.fonts.add(await new FontFace('Report', source, {weight}).load());
  const context = document.createElement('canvas').getContext('2d');
  return characters.map(character => {
    const widths = ['Report, Arial', 'Arial'].map(family => {
      context.font = `${weight} 1000px ${family}`;
      return context.measureText(character).width;
    });
    return Math.ceil(Math.max(...widths) / 10);
  });
}

async function generateReportFont() {
  const characters = MEASURED_RANGES.flatMap(([first, last]) =>
    Array.from({length: last - first + 1}, (_, index) =>
      String.fromCodePoint(first + index),
    ),
  );
  const browser = await launchChromium();
  const faces = {};
  for (const [name, {fileName, weight}] of Object.entries(FACES)) {
    const fontPath = path.join(ROOT_DIRECTORY, 'src/assets/fonts', fileName);
    const base64 = fs.readFileSync(fontPath, 'base64');
    const page = await browser.newPage();
    const widths = await page.evaluate(measureCharacters, {
      base64,
      weight,
      characters,
    });
    faces[name] = {weight, widths, base64};
  }
  await browser.close();
  fs.writeFileSync(
    path.join(ROOT_DIRECTORY, 'src/report/fontData.json'),
    `${JSON.stringify({characters: characters.join(''), faces})}\n`,
  );
}

generateReportFont();
