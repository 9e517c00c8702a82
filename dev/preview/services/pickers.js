import {callRemote, remoteServices, uploadFile} from '../remote';
import {FileInput} from './FileInput';
import {PhotoLibrary} from './PhotoLibrary';
import {showDialog} from './showDialog';

export const photoPicker = {
  async pickPhotos({limit}) {
    if (await remoteServices.photoPicker.needsUserInput()) {
      const files = await showDialog('Photo library', close => (
        <PhotoLibrary limit={limit} onPick={close} />
      ));
      const uploadIds = await Promise.all((files ?? []).map(uploadFile));
      await callRemote('preview', 'selectPhotos', uploadIds);
    }
    return remoteServices.photoPicker.pickPhotos({limit});
  },
};

export const documentPicker = {
  async pickDocument() {
    if (await remoteServices.documentPicker.needsUserInput()) {
      const files = await showDialog('Files', close => (
        <FileInput label="Choose a file from this computer" onPick={close} />
      ));
      const uploadId = files && (await uploadFile(files[0]));
      await callRemote('preview', 'selectDocument', uploadId);
    }
    const documentId = await callRemote('preview', 'pickDocument');
    return (
      documentId && {
        copyTo: destinationPath =>
          callRemote('preview', 'copyDocument', documentId, destinationPath),
      }
    );
  },
};
