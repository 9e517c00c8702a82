import fs from 'node:fs';
import path from 'node:path';

import {readPackageLicence} from '../../scripts/licences/readLicence';
import {PATHS, ROOT_DIRECTORY, readJson} from '../../scripts/projectFiles';
import {createTestDirectory} from '../support/createTestLibrary';

const licences = readJson(ROOT_DIRECTORY, PATHS.licences);

function createPackageWithoutLicenceFile(manifest) {
  const directory = createTestDirectory();
  fs.writeFileSync(
    path.join(directory, 'package.json'),
    JSON.stringify({name: 'sample', ...manifest}),
  );
  return directory;
}

describe('the list that npm run generate-licences writes', () => {
  test('has the installed licence of every dependency in package.json', () => {
    const {dependencies} = readJson(ROOT_DIRECTORY, 'package.json');
    const expectedEntries = Object.keys(dependencies).map(name =>
      readPackageLicence(path.join(ROOT_DIRECTORY, 'node_modules', name)),
    );

    expect(licences).toEqual(expect.arrayContaining(expectedEntries));
  });

  test('has no package that package-lock.json lacks', () => {
    const {packages} = readJson(ROOT_DIRECTORY, 'package-lock.json');
    const lockedIds = Object.entries(packages).map(
      ([directory, {version}]) =>
        `${directory.split('node_modules/').pop()} ${version}`,
    );
    const listedIds = licences
      .filter(({version}) => version)
      .map(({name, version}) => `${name} ${version}`);

    expect(listedIds.filter(id => !lockedIds.includes(id))).toEqual([]);
  });

  test('has the licence of the font', () => {
    const font = licences.find(({name}) => name === 'Plus Jakarta Sans');

    expect(font.text).toContain('SIL OPEN FONT LICENSE Version 1.1');
  });
});

describe('a package without a licence file', () => {
  test('gets the MIT text under its author when it declares MIT', () => {
    const directory = createPackageWithoutLicenceFile({
      license: 'MIT',
      author: 'Sample Software <hello@example.com>',
    });

    expect(readPackageLicence(directory).text).toContain(
      'Copyright (c) Sample Software\n\nPermission is hereby granted',
    );
  });

  test('is an error under any other licence', () => {
    const directory = createPackageWithoutLicenceFile({
      license: 'ISC',
      author: 'Sample Software',
    });

    expect(() => readPackageLicence(directory)).toThrow(
      'sample has no licence file',
    );
  });
});
