import {parse} from '@bacons/xcode/json';
import path from 'node:path';

import {PATHS, hasFile, listFiles, readJson, readText} from '../projectFiles';
import {findMissing} from './comparisons';
import {getCaptures} from './parsers';

const SOURCE_PATTERN = /\.(swift|m|mm)$/;
const RESOURCE_PATTERN = /\.(storyboard|xcassets|xcprivacy)$/;

/** Returns `[objectId, relativePath]` for each file under the object `objectId`. */
const resolveFiles = (objects, objectId, parentPath) => {
  const {children, sourceTree, path: ownPath = ''} = objects[objectId];
  // The build and `pod install` create these files.
  if (sourceTree !== '<group>' || ownPath === 'Pods') {
    return [];
  }
  const objectPath = path.posix.join(parentPath, ownPath);
  return children
    ? children.flatMap(childId => resolveFiles(objects, childId, objectPath))
    : [[objectId, objectPath]];
};

const getPhasePaths = (objects, pathsById, phaseType) =>
  Object.values(objects)
    .filter(object => object.isa === phaseType)
    .flatMap(phase => phase.files)
    .map(buildFileId => pathsById.get(objects[buildFileId].fileRef));

const listAssetImages = rootDirectory =>
  listFiles(rootDirectory, PATHS.iosSources, /\/Contents\.json$/).flatMap(
    contentsPath =>
      (readJson(rootDirectory, contentsPath).images ?? []).map(({filename}) =>
        path.posix.join(contentsPath, '..', String(filename)),
      ),
  );

export const checkXcodeProject = rootDirectory => {
  const text = readText(rootDirectory, PATHS.xcodeProject);
  const {objects, rootObject} = parse(text);
  const undefinedIds = findMissing('Object definitions', Object.keys(objects), [
    ...new Set(getCaptures(text, /\b([0-9A-F]{24})\b/g)),
  ]);
  if (undefinedIds.length > 0) {
    return undefinedIds;
  }

  const pathsById = new Map(
    resolveFiles(objects, objects[rootObject].mainGroup, 'ios'),
  );
  return [
    ...[...pathsById.values(), ...listAssetImages(rootDirectory)]
      .filter(relativePath => !hasFile(rootDirectory, relativePath))
      .map(relativePath => `Referenced file does not exist: ${relativePath}`),
    ...findMissing(
      'Sources build phase',
      getPhasePaths(objects, pathsById, 'PBXSourcesBuildPhase'),
      listFiles(rootDirectory, PATHS.iosSources, SOURCE_PATTERN),
    ),
    ...findMissing(
      'Resources build phase',
      getPhasePaths(objects, pathsById, 'PBXResourcesBuildPhase'),
      [
        ...listFiles(rootDirectory, PATHS.iosSources, RESOURCE_PATTERN),
        ...listFiles(rootDirectory, PATHS.fonts, /\.ttf$/),
      ],
    ),
  ];
};
