import fs from 'node:fs';
import path from 'node:path';

import {readJson} from '../projectFiles';
import {compareValues, findMissing} from './comparisons';
import {runReactNativeCli} from './runCommand';

const APPLICATION_ID = 'app.shineproof';

const hasPodspec = (rootDirectory, packageName) =>
  fs
    .readdirSync(path.join(rootDirectory, 'node_modules', packageName))
    .some(fileName => fileName.endsWith('.podspec'));

/** Every dependency with native code must be linked on both platforms. */
export const checkAutolinking = rootDirectory => {
  const {project, dependencies} = JSON.parse(
    runReactNativeCli(rootDirectory, ['config']),
  );
  const nativePackages = Object.keys(
    readJson(rootDirectory, 'package.json').dependencies,
  ).filter(name => name !== 'react-native' && hasPodspec(rootDirectory, name));
  const getLinkedPackages = platform =>
    Object.keys(dependencies).filter(
      name => dependencies[name].platforms[platform],
    );
  return [
    ...compareValues(
      'Android applicationId',
      project.android?.applicationId,
      APPLICATION_ID,
    ),
    ...['android', 'ios'].flatMap(platform =>
      findMissing(
        `Packages linked on ${platform}`,
        getLinkedPackages(platform),
        nativePackages,
      ),
    ),
  ];
};
