// Renders logo.svg to every app icon and splash image of both phone projects.
import fs from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Shineproof/Images.xcassets';
const BACKGROUND_COLOR = '#121212';
const SPLASH_LOGO_POINTS = 120;
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

// `size` is in points. `logoRatio` is the logo's share of that size.
// `cornerRatio` is the background's corner radius; without it there is no background.
const ANDROID_IMAGES = [
  {name: 'ic_launcher', size: 48, logoRatio: 0.62, cornerRatio: 0.2},
  {name: 'ic_launcher_round', size: 48, logoRatio: 0.58, cornerRatio: 0.5},
  // A launcher may mask all but the central 66-point circle of an adaptive icon.
  {name: 'ic_launcher_foreground', size: 108, logoRatio: 0.39},
  {name: 'ic_launcher_monochrome', size: 108, logoRatio: 0.39, isWhite: true},
  {
    name: 'bootsplash_logo',
    resourceType: 'drawable',
    size: 288,
    logoRatio: SPLASH_LOGO_POINTS / 288,
  },
];

const STORE_ICON = {logoRatio: 0.62, cornerRatio: 0};

const IMAGES = [
  ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) =>
    ANDROID_IMAGES.map(({name, resourceType = 'mipmap', ...image}) => ({
      ...image,
      scale,
      outputPath: `${ANDROID_RESOURCES}/${resourceType}-${density}/${name}.png`,
    })),
  ),
  ...[1, 2, 3].map(scale => ({
    size: SPLASH_LOGO_POINTS,
    logoRatio: 1,
    scale,
    outputPath: `${IOS_ASSETS}/BootSplashLogo.imageset/BootSplashLogo@${scale}x.png`,
  })),
  // Xcode derives the other sizes. The App Store rejects an alpha channel.
  {
    ...STORE_ICON,
    size: 1024,
    hasAlpha: false,
    outputPath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
  },
  {...STORE_ICON, size: 512, outputPath: 'android/play-store-icon.png'},
];

const composeSvg = (logo, {size, scale = 1, ...image}) => {
  const pixels = size * scale;
  const offset = (pixels * (1 - image.logoRatio)) / 2;
  const background =
    image.cornerRatio === undefined
      ? ''
      : `<rect width="100%" height="100%" rx="${pixels * image.cornerRatio}" fill="${BACKGROUND_COLOR}"/>`;
  const content = image.isWhite ? logo.replace(/#\w{6}/g, '#FFFFFF') : logo;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}">
    ${background}
    <g transform="translate(${offset} ${offset}) scale(${image.logoRatio})">${content}</g>
  </svg>`;
};

const writeImage = async (logo, {outputPath, hasAlpha = true, ...image}) => {
  const absolutePath = path.join(ROOT_DIRECTORY, outputPath);
  const rendered = sharp(Buffer.from(composeSvg(logo, image)));
  await fs.mkdir(path.dirname(absolutePath), {recursive: true});
  await (hasAlpha ? rendered : rendered.removeAlpha())
    .png({compressionLevel: 9})
    .toFile(absolutePath);
};

const generateIcons = async () => {
  const logo = await fs.readFile(path.join(__dirname, 'logo.svg'), 'utf8');
  await Promise.all(IMAGES.map(image => writeImage(logo, image)));
  console.log(`Wrote ${IMAGES.length} images.`);
};

generateIcons();
