import {checkXcodeProject} from '../../scripts/nativeChecks/checkXcodeProject';
import {PATHS} from '../../scripts/projectFiles';
import {copyNativeProject} from './support/temporaryProject';

let project;

beforeEach(() => {
  project = copyNativeProject();
});

test('accepts the committed project', () => {
  expect(checkXcodeProject(project.directory)).toEqual([]);
});

test('reports a referenced file that does not exist', () => {
  project.removeFile('ios/Shineproof/BillingError.swift');

  expect(checkXcodeProject(project.directory)).toEqual([
    'Referenced file does not exist: ios/Shineproof/BillingError.swift',
  ]);
});

test('reports an asset catalog image that does not exist', () => {
  project.removeFile(
    `${PATHS.iosSources}/Images.xcassets/AppIcon.appiconset/AppIcon.png`,
  );

  expect(checkXcodeProject(project.directory)).toEqual([
    expect.stringMatching(/does not exist: .*AppIcon\.png$/),
  ]);
});

test('reports a source file that is not in the project', () => {
  project.writeFile('ios/Shineproof/Extra.swift', '');

  expect(checkXcodeProject(project.directory)).toEqual([
    'Sources build phase: missing ios/Shineproof/Extra.swift',
  ]);
});

test('reports a referenced source file that is not compiled', () => {
  project.replaceText(
    PATHS.xcodeProject,
    /.*BillingModuleBridge\.m in Sources \*\/,\n/,
    '',
  );

  expect(checkXcodeProject(project.directory)).toEqual([
    'Sources build phase: missing ios/Shineproof/BillingModuleBridge.m',
  ]);
});

test('reports a font that is not copied into the app', () => {
  project.replaceText(
    PATHS.xcodeProject,
    /.*-Bold\.ttf in Resources \*\/,\n/,
    '',
  );

  expect(checkXcodeProject(project.directory)).toEqual([
    'Resources build phase: missing src/assets/fonts/PlusJakartaSans-Bold.ttf',
  ]);
});

test('reports a reference to an undefined object', () => {
  project.replaceText(
    PATHS.xcodeProject,
    /fileRef = \w+/,
    `fileRef = ${'A'.repeat(24)}`,
  );

  expect(checkXcodeProject(project.directory)).toEqual([
    `Object definitions: missing ${'A'.repeat(24)}`,
  ]);
});
