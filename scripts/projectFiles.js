import fs from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** Paths relative to the root directory. */
export const PATHS = {
  androidSources: 'android/app/src/main/java/app/shineproof',
  androidResources: 'android/app/src/main/res',
  appGradle: 'android/app/build.gradle',
  mainManifest: 'android/app/src/main/AndroidManifest.xml',
  releaseManifest: 'android/app/src/release/AndroidManifest.xml',
  iosSources: 'ios/Shineproof',
  infoPlist: 'ios/Shineproof/Info.plist',
  privacyManifest: 'ios/Shineproof/PrivacyInfo.xcprivacy',
  storeKitConfiguration: 'ios/Shineproof.storekit',
  xcodeProject: 'ios/Shineproof.xcodeproj/project.pbxproj',
  billingAdapter: 'src/services/billing.js',
  fonts: 'src/assets/fonts',
  appJson: 'app.json',
  licences: 'src/screens/Licences/licences.json',
};

export const readText = (rootDirectory, relativePath) =>
  fs.readFileSync(path.join(rootDirectory, relativePath), 'utf8');

export const readJson = (rootDirectory, relativePath) =>
  JSON.parse(readText(rootDirectory, relativePath));

export const hasFile = (rootDirectory, relativePath) =>
  fs.existsSync(path.join(rootDirectory, relativePath));

/** Lists the paths under `directory` that match `pattern`, relative to `rootDirectory`. */
export const listFiles = (rootDirectory, directory, pattern) =>
  fs
    .readdirSync(path.join(rootDirectory, directory), {recursive: true})
    .map(entry => path.posix.join(directory, ...entry.split(path.sep)))
    .filter(relativePath => pattern.test(relativePath));
