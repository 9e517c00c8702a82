import path from 'node:path';

import {PATHS, listFiles} from '../projectFiles';
import {compareSets, compareValues} from './comparisons';
import {readPlist, readXml} from './parsers';

const INTENDED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const checkInfoPlist = rootDirectory => {
  const info = readPlist(rootDirectory, PATHS.infoPlist);
  const usageKeys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );
  const fontNames = listFiles(rootDirectory, PATHS.fonts, /\.ttf$/).map(
    fontPath => path.basename(fontPath),
  );
  // Throws when the launch screen is absent or malformed.
  readXml(
    rootDirectory,
    `${PATHS.iosSources}/${info.UILaunchStoryboardName}.storyboard`,
  );
  return [
    ...compareSets('Usage descriptions', usageKeys, INTENDED_USAGE_KEYS),
    ...usageKeys.filter(key => !info[key]).map(key => `${key} is empty`),
    ...compareSets('UIAppFonts', info.UIAppFonts ?? [], fontNames),
    ...compareValues(
      'ITSAppUsesNonExemptEncryption',
      info.ITSAppUsesNonExemptEncryption,
      false,
    ),
  ];
};

const checkPrivacyManifest = rootDirectory => {
  const privacy = readPlist(rootDirectory, PATHS.privacyManifest);
  return [
    ...compareValues('NSPrivacyTracking', privacy.NSPrivacyTracking, false),
    ...compareValues(
      'NSPrivacyCollectedDataTypes',
      privacy.NSPrivacyCollectedDataTypes,
      [],
    ),
  ];
};

export const checkPropertyLists = rootDirectory => [
  ...checkInfoPlist(rootDirectory),
  ...checkPrivacyManifest(rootDirectory),
];
