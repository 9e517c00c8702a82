import {checkAppName} from '../../scripts/nativeChecks/checkAppName';
import {copyNativeProject} from './support/temporaryProject';

let project;

beforeEach(() => {
  project = copyNativeProject();
});

test('accepts the committed project', () => {
  expect(checkAppName(project.directory)).toEqual([]);
});

test('reports projects that start another component', () => {
  project.writeFile('app.json', JSON.stringify({name: 'Other'}));

  expect(checkAppName(project.directory)).toEqual([
    expect.stringContaining('MainActivity.kt: expected "Other"'),
    expect.stringContaining('SceneDelegate.swift: expected "Other"'),
  ]);
});
