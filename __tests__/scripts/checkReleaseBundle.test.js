import {
  checkReleaseBundle,
  compileBytecode,
  findForbiddenModules,
  getHermescCommand,
} from '../../scripts/nativeChecks/checkReleaseBundle';
import {
  NODE_MODULES_DIRECTORY,
  copyNativeProject,
} from './support/temporaryProject';

/** Metro follows the node_modules symbolic link only into a watched directory. */
const METRO_CONFIG = `
  const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
  module.exports = mergeConfig(getDefaultConfig(__dirname), {
    maxWorkers: 1,
    watchFolders: [${JSON.stringify(NODE_MODULES_DIRECTORY)}],
  });
`;

const createProjectWithEntry = entrySource => {
  const project = copyNativeProject();
  project.writeFile('metro.config.js', METRO_CONFIG);
  project.writeFile('index.js', entrySource);
  return project;
};

test('reports a module from dev/ that the entry point imports', () => {
  const project = createProjectWithEntry("require('./dev/fake');");
  project.writeFile('dev/fake.js', 'module.exports = {};');

  expect(checkReleaseBundle(project.directory, 'android')).toEqual([
    'Development module in the release bundle: dev/fake.js',
  ]);
});

test('rejects an import that only Node can resolve', () => {
  const project = createProjectWithEntry("require('node:fs');");

  expect(() => checkReleaseBundle(project.directory, 'ios')).toThrow(
    'Unable to resolve module node:fs',
  );
});

test('rejects a bundle that Hermes cannot compile', () => {
  const {directory, writeFile} = copyNativeProject();
  writeFile('index.bundle', 'var pattern = /(/;');

  expect(() => compileBytecode(directory, 'index.bundle')).toThrow(
    'Invalid regular expression',
  );
});

test.each([
  ['linux', 'x64', /linux64-bin.hermesc$/],
  ['linux', 'arm64', /^qemu-x86_64$/],
  ['darwin', 'arm64', /osx-bin.hermesc$/],
])('on %s %s starts hermesc with %s', (platform, arch, expectedCommand) => {
  const [command] = getHermescCommand('/app', {platform, arch});

  expect(command).toMatch(expectedCommand);
});

test('reports react-native-web', () => {
  const sources = ['/app/node_modules/react-native-web/dist/index.js'];

  expect(findForbiddenModules('/app', sources)).toEqual([
    expect.stringContaining('react-native-web/dist/index.js'),
  ]);
});

test('accepts modules whose paths only resemble forbidden ones', () => {
  const sources = [
    '/dev/app/node_modules/react-native-webview/index.js',
    '/dev/app/node_modules/library/dev/index.js',
  ];

  expect(findForbiddenModules('/dev/app', sources)).toEqual([]);
});
