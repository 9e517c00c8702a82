import fs from 'node:fs';
import path from 'node:path';

import {listFiles, readJson} from '../projectFiles';
import {compareValues} from './comparisons';
import {runCommand} from './runCommand';

/** patch-package names its files `@scope+name+version.patch`. */
const checkPatchVersion = (rootDirectory, patchPath) => {
  const nameParts = path.basename(patchPath, '.patch').split('+');
  const patchVersion = nameParts.pop();
  const {version} = readJson(
    rootDirectory,
    `node_modules/${nameParts.join('/')}/package.json`,
  );
  return compareValues(`Version of ${patchPath}`, patchVersion, version);
};

/** A patch can be reversed only when all of it is applied. */
const checkPatchApplied = (rootDirectory, patchPath) => {
  try {
    runCommand(
      'patch',
      [
        '--dry-run',
        '--reverse',
        '--force',
        '--fuzz=0',
        '--strip=2',
        `--input=${path.join(rootDirectory, patchPath)}`,
      ],
      fs.realpathSync(path.join(rootDirectory, 'node_modules')),
    );
    return [];
  } catch (error) {
    return [`${patchPath} is not applied: ${error.message}`];
  }
};

export const checkPatches = rootDirectory =>
  listFiles(rootDirectory, 'patches', /\.patch$/).flatMap(patchPath => [
    ...checkPatchVersion(rootDirectory, patchPath),
    ...checkPatchApplied(rootDirectory, patchPath),
  ]);
