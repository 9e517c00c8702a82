import fs from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

const MACOS_EXECUTABLES = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const DISABLED_FEATURES = [
  // The address bar's popups load in a renderer of their own for each new page,
  // which costs about as much as launching the app.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // This list replaces Playwright's, so it repeats the entries that matter here.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

/** Returns the executable's path, or throws an error that says what to install. */
export function findChromium({CHROMIUM_PATH, PATH = ''} = process.env) {
  const executablesOnPath = PATH.split(path.delimiter).flatMap(directory =>
    EXECUTABLE_NAMES.map(name => path.join(directory, name)),
  );
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : [...executablesOnPath, ...MACOS_EXECUTABLES];
  const executablePath = candidates.find(file => fs.existsSync(file));
  if (!executablePath) {
    const location = CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on PATH';
    throw new Error(
      `Chromium was not found ${location}. Install Chromium or Google Chrome ` +
        '(on Debian: apt install chromium), or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

export function launchChromium() {
  const executablePath = findChromium();
  return require('playwright-core').chromium.launch({
    executablePath,
    args: [
      // Phones do not hint glyphs; hinting changes text widths.
      '--font-render-hinting=none',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
    ],
  });
}
