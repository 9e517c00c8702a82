import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';

/**
 * Passes files chosen in the browser to the picker fakes. The browser refers
 * to them by upload ID, so it can never name a path on the host.
 */
export function createPickerBridge({dataDirectory, getServices}) {
  const uploadPaths = new Map();
  const pickedDocuments = new Map();

  async function storeUpload(fileName, stream) {
    const uploadId = randomUUID();
    const directory = path.join(dataDirectory, 'uploads');
    const uploadPath = path.join(directory, uploadId + path.extname(fileName));
    fs.mkdirSync(directory, {recursive: true});
    await pipeline(stream, fs.createWriteStream(uploadPath));
    uploadPaths.set(uploadId, uploadPath);
    return uploadId;
  }

  const methods = {
    selectPhotos(uploadIds) {
      getServices().photoPicker.setNextResult({
        status: uploadIds.length > 0 ? 'picked' : 'cancelled',
        paths: uploadIds.map(uploadId => uploadPaths.get(uploadId)),
      });
    },
    selectDocument(uploadId) {
      getServices().documentPicker.setNextPath(uploadPaths.get(uploadId));
    },
    async pickDocument() {
      const pickedDocument = await getServices().documentPicker.pickDocument();
      const documentId = pickedDocument && randomUUID();
      pickedDocuments.set(documentId, pickedDocument);
      return documentId;
    },
    copyDocument: (documentId, destinationPath) =>
      pickedDocuments.get(documentId).copyTo(destinationPath),
  };

  return {storeUpload, methods};
}
