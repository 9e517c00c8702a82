import {getVersionedFiles} from '../nativeVersion';
import {readText} from '../projectFiles';

export const checkVersion = rootDirectory =>
  getVersionedFiles(rootDirectory)
    .filter(
      ({relativePath, text}) => readText(rootDirectory, relativePath) !== text,
    )
    .map(
      ({relativePath}) =>
        `${relativePath}: version differs from package.json; run npm run sync-version`,
    );
