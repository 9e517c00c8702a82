import {pickFile} from '@dr.pogodin/react-native-fs';
import {fileSystem} from './fileSystem';

async function pickDocument() {
  // No type filter: providers label ZIP files with several MIME types.
  const [uri] = await pickFile();
  if (!uri) {
    return null;
  }
  // `uri` is a content URI or a bookmark, which supports copying but is no path.
  return {copyTo: destinationPath => fileSystem.copyFile(uri, destinationPath)};
}

export const documentPicker = {pickDocument};
