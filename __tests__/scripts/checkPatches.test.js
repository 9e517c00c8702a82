import {checkPatches} from '../../scripts/nativeChecks/checkPatches';
import {createEmptyProject} from './support/temporaryProject';

const LIBRARY_DIRECTORY = 'node_modules/@scope/library';
const PATCH_PATH = 'patches/@scope+library+1.0.0.patch';
const PATCH = `--- a/${LIBRARY_DIRECTORY}/index.js
+++ b/${LIBRARY_DIRECTORY}/index.js
@@ -1,3 +1,2 @@
 open();
-log();
 close();
`;
const ORIGINAL_SOURCE = 'open();\nlog();\nclose();\n';
const PATCHED_SOURCE = 'open();\nclose();\n';

const createPatchedProject = ({version = '1.0.0', source = PATCHED_SOURCE}) => {
  const {directory, writeFile} = createEmptyProject();
  writeFile(PATCH_PATH, PATCH);
  writeFile(`${LIBRARY_DIRECTORY}/package.json`, JSON.stringify({version}));
  writeFile(`${LIBRARY_DIRECTORY}/index.js`, source);
  return directory;
};

test('accepts an applied patch', () => {
  expect(checkPatches(createPatchedProject({}))).toEqual([]);
});

test('reports a patch that is not applied', () => {
  const directory = createPatchedProject({source: ORIGINAL_SOURCE});

  expect(checkPatches(directory)).toEqual([
    expect.stringContaining(`${PATCH_PATH} is not applied`),
  ]);
});

test('reports a patch for another version of the library', () => {
  const directory = createPatchedProject({version: '2.0.0'});

  expect(checkPatches(directory)).toEqual([
    `Version of ${PATCH_PATH}: expected "2.0.0", actual "1.0.0"`,
  ]);
});
