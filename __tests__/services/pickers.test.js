import {
  expectCacheFile,
  fillDisk,
  PLATFORMS,
  setPlatform,
  writeTemporaryFile,
} from './support/phone';
import {pathToFileURL} from 'node:url';
import {launchImageLibrary} from 'react-native-image-picker';
import {documentPicker} from '../../src/services/documentPicker';
import {photoPicker} from '../../src/services/photoPicker';
import {
  CachesDirectoryPath,
  disk,
  iosTemporaryDirectory,
} from './support/mockReactNativeFs';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

function pickWithResponse(response, limit = 0) {
  launchImageLibrary.mockResolvedValue(response);
  return photoPicker.pickPhotos({limit});
}

const createAsset = fileName => ({
  uri: pathToFileURL(writeTemporaryFile(fileName, 'photo')).href,
});

describe('photoPicker', () => {
  test('asks for unchanged photos without a permission prompt', async () => {
    await pickWithResponse({didCancel: true}, 3);
    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      selectionLimit: 3,
      assetRepresentationMode: 'compatible',
    });
  });

  test.each(PLATFORMS)('on %s returns cache files in order', async platform => {
    setPlatform(platform);
    const assets = ['b 1.jpg', 'a.png'].map(createAsset);
    expect(await pickWithResponse({assets})).toEqual({
      status: 'picked',
      photos: [
        {path: `${CachesDirectoryPath}/b 1.jpg`, size: 5},
        {path: `${CachesDirectoryPath}/a.png`, size: 5},
      ],
    });
  });

  test('enforces the limit that an older Android picker ignores', async () => {
    setPlatform('android');
    const assets = ['a.jpg', 'b.jpg', 'c.jpg'].map(createAsset);
    expect((await pickWithResponse({assets}, 2)).photos).toHaveLength(2);
  });

  test.each([
    [{didCancel: true}, 'cancelled'],
    [{errorCode: 'permission'}, 'denied'],
  ])('maps %j to %s', async (response, status) => {
    expect(await pickWithResponse(response)).toEqual({status, photos: []});
  });

  test('rejects any other error with its message', async () => {
    await expect(
      pickWithResponse({
        errorCode: 'others',
        errorMessage: 'Unsupported file type',
      }),
    ).rejects.toThrow('Unsupported file type');
  });

  test('reports the failed copy of a full Android phone as ENOSPC', async () => {
    const errorMessage = 'java.io.IOException: write failed: ENOSPC';
    await expect(
      pickWithResponse({errorCode: 'others', errorMessage}),
    ).rejects.toMatchObject({code: 'ENOSPC'});
  });

  test('reports the absent file of a full iPhone as ENOSPC', async () => {
    fillDisk();
    const assets = [{uri: `file://${iosTemporaryDirectory}/absent.jpg`}];
    await expect(pickWithResponse({assets})).rejects.toMatchObject({
      code: 'ENOSPC',
    });
  });
});

describe('documentPicker', () => {
  test('returns null on cancel', async () => {
    expect(await documentPicker.pickDocument()).toBeNull();
  });

  test.each([
    ['ios', 'bookmark://Ym9vaw=='],
    ['android', 'content://downloads/document/msf%3A12'],
  ])('on %s copies %s', async (platform, uri) => {
    setPlatform(platform);
    disk.documentPaths[uri] = writeTemporaryFile('original.zip', 'archive');
    const destinationPath = `${CachesDirectoryPath}/import.zip`;

    const pickedDocument = await documentPicker.pickDocument();
    await pickedDocument.copyTo(destinationPath);

    expectCacheFile(destinationPath, 'import.zip', 'archive');
  });
});
