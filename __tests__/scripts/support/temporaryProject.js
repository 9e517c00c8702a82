import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {PATHS, ROOT_DIRECTORY, readText} from '../../../scripts/projectFiles';

const NATIVE_PROJECT_PATHS = [
  'app.json',
  'package.json',
  'android/app/src',
  'ios/Podfile',
  PATHS.appGradle,
  PATHS.iosSources,
  PATHS.xcodeProject,
  PATHS.storeKitConfiguration,
  PATHS.billingAdapter,
  PATHS.fonts,
];

export const NODE_MODULES_DIRECTORY = fs.realpathSync(
  path.join(ROOT_DIRECTORY, 'node_modules'),
);

const temporaryDirectories = [];

afterEach(() => {
  for (const directory of temporaryDirectories.splice(0)) {
    fs.rmSync(directory, {recursive: true});
  }
});

/** Creates a directory that is removed after the test. */
export const createEmptyProject = () => {
  const directory = fs.realpathSync(
    fs.mkdtempSync(path.join(os.tmpdir(), 'project-')),
  );
  temporaryDirectories.push(directory);

  const writeFile = (relativePath, text) => {
    const filePath = path.join(directory, relativePath);
    fs.mkdirSync(path.dirname(filePath), {recursive: true});
    fs.writeFileSync(filePath, text);
  };

  return {
    directory,
    writeFile,
    removeFile: relativePath => fs.rmSync(path.join(directory, relativePath)),
    replaceText: (relativePath, pattern, replacement) => {
      const text = readText(directory, relativePath);
      writeFile(relativePath, text.replace(pattern, replacement));
    },
  };
};

/** Copies the phone projects, so that a test can introduce a fault. */
export const copyNativeProject = () => {
  const project = createEmptyProject();
  for (const relativePath of NATIVE_PROJECT_PATHS) {
    fs.cpSync(
      path.join(ROOT_DIRECTORY, relativePath),
      path.join(project.directory, relativePath),
      {recursive: true},
    );
  }
  fs.symlinkSync(
    NODE_MODULES_DIRECTORY,
    path.join(project.directory, 'node_modules'),
  );
  return project;
};
