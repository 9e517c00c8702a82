import {checkAutolinking} from '../../scripts/nativeChecks/checkAutolinking';
import {PATHS} from '../../scripts/projectFiles';
import {copyNativeProject} from './support/temporaryProject';

test('reports a library that is not linked on one platform', () => {
  const project = copyNativeProject();
  project.writeFile(
    'react-native.config.js',
    "module.exports = {dependencies: {'react-native-svg': {platforms: {ios: null}}}};",
  );

  expect(checkAutolinking(project.directory)).toEqual([
    'Packages linked on ios: missing react-native-svg',
  ]);
});

test('reports a different application identifier', () => {
  const project = copyNativeProject();
  project.replaceText(
    PATHS.appGradle,
    'applicationId "app.shineproof"',
    'applicationId "com.example"',
  );

  expect(checkAutolinking(project.directory)).toEqual([
    'Android applicationId: expected "app.shineproof", actual "com.example"',
  ]);
});
