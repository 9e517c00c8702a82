import {checkPropertyLists} from '../../scripts/nativeChecks/checkPropertyLists';
import {PATHS} from '../../scripts/projectFiles';
import {copyNativeProject} from './support/temporaryProject';

let project;

beforeEach(() => {
  project = copyNativeProject();
});

test('accepts the committed project', () => {
  expect(checkPropertyLists(project.directory)).toEqual([]);
});

test('rejects malformed XML', () => {
  project.replaceText(PATHS.infoPlist, '</array>', '');

  expect(() => checkPropertyLists(project.directory)).toThrow(
    'Info.plist is not valid XML',
  );
});

test('rejects a launch screen that does not exist', () => {
  project.replaceText(PATHS.infoPlist, 'BootSplash', 'LaunchScreen');

  expect(() => checkPropertyLists(project.directory)).toThrow(
    'LaunchScreen.storyboard',
  );
});

test('reports an unintended usage description', () => {
  project.replaceText(
    PATHS.infoPlist,
    '<dict>',
    '<dict><key>NSMicrophoneUsageDescription</key><string>Audio</string>',
  );

  expect(checkPropertyLists(project.directory)).toEqual([
    'Usage descriptions: unexpected NSMicrophoneUsageDescription',
  ]);
});

test('reports an empty usage description', () => {
  project.replaceText(PATHS.infoPlist, /Shineproof uses the camera[^<]+/, '');

  expect(checkPropertyLists(project.directory)).toEqual([
    'NSCameraUsageDescription is empty',
  ]);
});

test('reports a font that is not declared', () => {
  project.writeFile(`${PATHS.fonts}/Extra.ttf`, '');

  expect(checkPropertyLists(project.directory)).toEqual([
    'UIAppFonts: missing Extra.ttf',
  ]);
});

test('reports a missing encryption declaration', () => {
  project.replaceText(
    PATHS.infoPlist,
    'ITSAppUsesNonExemptEncryption',
    'Other',
  );

  expect(checkPropertyLists(project.directory)).toEqual([
    'ITSAppUsesNonExemptEncryption: expected false, actual undefined',
  ]);
});

test('reports declared tracking', () => {
  project.replaceText(PATHS.privacyManifest, '<false/>', '<true/>');

  expect(checkPropertyLists(project.directory)).toEqual([
    'NSPrivacyTracking: expected false, actual true',
  ]);
});

test('reports declared data collection', () => {
  project.replaceText(
    PATHS.privacyManifest,
    '<array/>',
    '<array><dict/></array>',
  );

  expect(checkPropertyLists(project.directory)).toEqual([
    'NSPrivacyCollectedDataTypes: expected [], actual [{}]',
  ]);
});
