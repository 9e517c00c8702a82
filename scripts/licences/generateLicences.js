// Writes the data of the Licences screen: the font, the direct dependencies
// and every other package that a release bundle contains.
import fs from 'node:fs';
import path from 'node:path';

import {buildReleaseBundle} from '../nativeChecks/checkReleaseBundle';
import {PATHS, ROOT_DIRECTORY, readJson, readText} from '../projectFiles';
import {readPackageLicence, unwrapLines} from './readLicence';

const PACKAGE_DIRECTORY_PATTERN = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/;
/** These ship no licence file; their sources carry the same notice as react-native. */
const COVERED_PACKAGE_PATTERN = /\/(@react-native\/[^/]+|metro-runtime)$/;

const listPackageDirectories = () => {
  const {dependencies} = readJson(ROOT_DIRECTORY, 'package.json');
  const directDirectories = Object.keys(dependencies).map(name =>
    path.join(ROOT_DIRECTORY, 'node_modules', name),
  );
  const bundledDirectories = ['android', 'ios']
    .flatMap(platform => buildReleaseBundle(ROOT_DIRECTORY, platform))
    .map(source => source.replaceAll(path.sep, '/'))
    .map(source => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0])
    .filter(directory => directory && !COVERED_PACKAGE_PATTERN.test(directory));
  return [...directDirectories, ...bundledDirectories];
};

const font = {
  name: 'Plus Jakarta Sans',
  licence: 'OFL-1.1',
  text: unwrapLines(readText(ROOT_DIRECTORY, `${PATHS.fonts}/OFL.txt`)),
};
const packagesById = new Map(
  [...new Set(listPackageDirectories())]
    .map(readPackageLicence)
    .map(entry => [`${entry.name} ${entry.version}`, entry]),
);
const packages = [...packagesById.keys()]
  .sort()
  .map(id => packagesById.get(id));

fs.writeFileSync(
  path.join(ROOT_DIRECTORY, PATHS.licences),
  `${JSON.stringify([font, ...packages], null, 2)}\n`,
);
