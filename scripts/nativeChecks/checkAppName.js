import {PATHS, readJson, readText} from '../projectFiles';
import {compareValues} from './comparisons';
import {getCaptures} from './parsers';

const PATTERNS_BY_PATH = {
  [`${PATHS.androidSources}/MainActivity.kt`]:
    /getMainComponentName\(\): String = "(\w+)"/g,
  [`${PATHS.iosSources}/SceneDelegate.swift`]: /withModuleName: "(\w+)"/g,
};

/** Both projects must start the component that index.js registers. */
export const checkAppName = rootDirectory => {
  const {name} = readJson(rootDirectory, 'app.json');
  return Object.entries(PATTERNS_BY_PATH).flatMap(([sourcePath, pattern]) => {
    const [actual] = getCaptures(readText(rootDirectory, sourcePath), pattern);
    return compareValues(`Component name in ${sourcePath}`, actual, name);
  });
};
