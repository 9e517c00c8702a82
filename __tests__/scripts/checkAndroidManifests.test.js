import {checkAndroidManifests} from '../../scripts/nativeChecks/checkAndroidManifests';
import {PATHS} from '../../scripts/projectFiles';
import {copyNativeProject} from './support/temporaryProject';

let project;

beforeEach(() => {
  project = copyNativeProject();
});

test('accepts the committed project', () => {
  expect(checkAndroidManifests(project.directory)).toEqual([]);
});

test('rejects malformed XML', () => {
  project.replaceText(PATHS.mainManifest, '</activity>', '');

  expect(() => checkAndroidManifests(project.directory)).toThrow(
    'AndroidManifest.xml is not valid XML',
  );
});

test('reports a missing permission', () => {
  project.replaceText(PATHS.mainManifest, /.*permission\.CAMERA.*/, '');

  expect(checkAndroidManifests(project.directory)).toEqual([
    'Release permissions: missing android.permission.CAMERA',
  ]);
});

test('reports a permission that a library merges in', () => {
  project.replaceText(PATHS.mainManifest, /.*WRITE_EXTERNAL_STORAGE.*/, '');

  expect(checkAndroidManifests(project.directory)).toEqual([
    'Release permissions: unexpected android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('reports network access in the release', () => {
  project.replaceText(PATHS.releaseManifest, 'tools:node="remove"', '');

  expect(checkAndroidManifests(project.directory)).toEqual([
    'Release permissions: unexpected android.permission.INTERNET',
  ]);
});

test('reports enabled backup', () => {
  project.replaceText(
    PATHS.mainManifest,
    'allowBackup="false"',
    'allowBackup="true"',
  );

  expect(checkAndroidManifests(project.directory)).toEqual([
    'android:allowBackup: expected "false", actual "true"',
  ]);
});

test('reports data that a device transfer would copy', () => {
  project.replaceText(
    `${PATHS.androidResources}/xml/data_extraction_rules.xml`,
    /(<device-transfer>\s*)<exclude[^>]+>/,
    '$1',
  );

  expect(checkAndroidManifests(project.directory)).toEqual([
    'Domains excluded from device-transfer: missing root',
  ]);
});

test('reports a reference to an undefined resource', () => {
  project.replaceText(PATHS.mainManifest, '@style/BootTheme', '@style/Other');

  expect(checkAndroidManifests(project.directory)).toEqual([
    `${PATHS.mainManifest}: missing style/Other`,
  ]);
});
