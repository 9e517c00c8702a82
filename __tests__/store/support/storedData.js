import {editJob} from '../../../src/actions/jobs';
import {setPhoto} from '../../../src/domain/photos';
import {createLibraryWithJob} from '../../support/createTestLibrary';

export async function addFile({services, files}) {
  const sourcePath = `${services.fileSystem.cacheDirectory}/source.jpg`;
  await services.fileSystem.writeBase64(sourcePath, btoa('photo'));
  return files.addFile(sourcePath, 'jpg');
}

export async function createLibraryWithPhotoFile() {
  const library = await createLibraryWithJob();
  const uri = await addFile(library);
  const target = {pairId: library.getJob().photoPairs[0].id, slot: 'before'};
  await library.store.dispatch(
    editJob(library.jobId, job =>
      setPhoto(job, {target, uri, captureSource: 'camera'}),
    ),
  );
  return {...library, uri, path: library.files.getPath(uri)};
}

export function overwriteValue({services, files}, relativeKey, value) {
  return services.keyValueStorage.setMany({
    [`${files.datasetId}/${relativeKey}`]: value,
  });
}
