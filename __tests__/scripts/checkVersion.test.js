import {checkVersion} from '../../scripts/nativeChecks/checkVersion';
import {copyNativeProject} from './support/temporaryProject';

let project;

beforeEach(() => {
  project = copyNativeProject();
});

test('accepts the committed project', () => {
  expect(checkVersion(project.directory)).toEqual([]);
});

test('reports both projects and app.json after a version change', () => {
  project.writeFile('package.json', JSON.stringify({version: '99.0.0'}));

  expect(checkVersion(project.directory)).toEqual([
    expect.stringContaining('build.gradle: version differs'),
    expect.stringContaining('project.pbxproj: version differs'),
    expect.stringContaining('app.json: version differs'),
  ]);
});
