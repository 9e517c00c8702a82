import fs from 'node:fs';
import path from 'node:path';
import {Access} from './faultInjector';

/** Results are queued; with none queued the user cancels. */
export function createFakePhotoPicker({sandbox, injector}) {
  const queuedResults = [];
  let isAccessDenied = false;

  function copyToCache(sourcePath) {
    const bytes = fs.readFileSync(sourcePath);
    return {
      path: sandbox.writeCacheFile(path.extname(sourcePath), bytes),
      size: bytes.length,
    };
  }

  function pickPhotos({limit}) {
    if (isAccessDenied) {
      return {status: 'denied', photos: []};
    }
    const {status, paths} = queuedResults.shift() ?? {
      status: 'cancelled',
      paths: [],
    };
    const selectedPaths = limit === 0 ? paths : paths.slice(0, limit);
    return {status, photos: selectedPaths.map(copyToCache)};
  }

  return {
    pickPhotos: injector.defineOperation(
      'photoPicker.pickPhotos',
      Access.MUTATE,
      pickPhotos,
    ),
    /** `paths` may be anywhere on the host, like the phone's photo library. */
    setNextResult({status = 'picked', paths = []}) {
      queuedResults.push({status, paths});
    },
    setAccessDenied(isDenied) {
      isAccessDenied = isDenied;
    },
    needsUserInput: () => !isAccessDenied && queuedResults.length === 0,
  };
}

/** Paths are queued; with none queued, or null, the user cancels. */
export function createFakeDocumentPicker({sandbox, injector}) {
  const queuedPaths = [];

  const copyDocument = injector.defineOperation(
    'documentPicker.copyTo',
    Access.WRITE,
    (sourcePath, destinationPath) =>
      fs.copyFileSync(
        sourcePath,
        sandbox.checkPath(destinationPath),
        fs.constants.COPYFILE_EXCL,
      ),
  );

  function pickDocument() {
    const sourcePath = queuedPaths.shift();
    return sourcePath
      ? {copyTo: destinationPath => copyDocument(sourcePath, destinationPath)}
      : null;
  }

  return {
    pickDocument: injector.defineOperation(
      'documentPicker.pickDocument',
      Access.READ,
      pickDocument,
    ),
    setNextPath(sourcePath) {
      queuedPaths.push(sourcePath);
    },
    needsUserInput: () => queuedPaths.length === 0,
  };
}
