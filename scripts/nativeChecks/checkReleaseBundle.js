import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {readJson} from '../projectFiles';
import {runCommand, runReactNativeCli} from './runCommand';

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const FORBIDDEN_MODULE_PATTERN =
  /^(dev|__tests__)\/|(^|\/)node_modules\/(react-native-web|react-dom)\//;

/** @param sources The absolute paths that a Metro source map lists. */
export const findForbiddenModules = (rootDirectory, sources) =>
  sources
    .map(source => path.relative(rootDirectory, source))
    .map(source => source.replaceAll(path.sep, '/'))
    .filter(source => FORBIDDEN_MODULE_PATTERN.test(source))
    .map(source => `Development module in the release bundle: ${source}`);

/** The only Linux build of hermesc is for x86-64, so other processors emulate it. */
export const getHermescCommand = (rootDirectory, {platform, arch}) => [
  ...(platform === 'linux' && arch !== 'x64' ? ['qemu-x86_64'] : []),
  path.join(
    rootDirectory,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[platform],
  ),
];

/** Throws when Hermes rejects the bundle. */
export const compileBytecode = (rootDirectory, bundlePath) => {
  const [command, ...commandArguments] = [
    ...getHermescCommand(rootDirectory, process),
    ...['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath],
  ];
  runCommand(command, commandArguments, rootDirectory);
};

/**
 * Bundles and compiles as the Gradle and Xcode release builds do.
 * Returns the absolute path of each bundled module.
 */
export const buildReleaseBundle = (rootDirectory, platform) => {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'bundle-'));
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  try {
    runReactNativeCli(rootDirectory, [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ]);
    compileBytecode(rootDirectory, bundlePath);
    return readJson(outputDirectory, 'index.bundle.map').sources;
  } finally {
    fs.rmSync(outputDirectory, {recursive: true});
  }
};

export const checkReleaseBundle = (rootDirectory, platform) =>
  findForbiddenModules(
    rootDirectory,
    buildReleaseBundle(rootDirectory, platform),
  );
