import {getBuildNumber, getVersionedFiles} from '../../scripts/nativeVersion';
import {copyNativeProject} from './support/temporaryProject';

const getVersionedTexts = version => {
  const project = copyNativeProject();
  project.writeFile('package.json', JSON.stringify({version}));
  const [gradle, xcode] = getVersionedFiles(project.directory);
  return {gradleText: gradle.text, xcodeText: xcode.text};
};

test('the build number increases across a minor version', () => {
  expect(getBuildNumber('1.3.0')).toBeGreaterThan(getBuildNumber('1.2.99'));
});

test.each(['1.2.100', '1.2', '1.2.3-beta.1'])('rejects version %s', version => {
  expect(() => getBuildNumber(version)).toThrow(`Invalid version "${version}"`);
});

test('applies the version to the Gradle project', () => {
  const {gradleText} = getVersionedTexts('2.3.4');

  expect(gradleText).toMatch(/versionCode 20304\s+versionName "2\.3\.4"/);
});

test('applies the version to both Xcode configurations', () => {
  const {xcodeText} = getVersionedTexts('2.3.4');

  expect(xcodeText.match(/MARKETING_VERSION = 2\.3\.4;/g)).toHaveLength(2);
  expect(xcodeText.match(/CURRENT_PROJECT_VERSION = 20304;/g)).toHaveLength(2);
});
