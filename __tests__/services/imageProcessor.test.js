import {
  expectCacheFile,
  fillDisk,
  PLATFORMS,
  setPlatform,
  writeTemporaryFile,
} from './support/phone';
import fs from 'node:fs';
import {Image, NativeModules} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import {
  CachesDirectoryPath,
  createNativeError,
} from './support/mockReactNativeFs';

jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

const createResizedImage = jest.fn();
NativeModules.ImageResizer = {createResizedImage};
const {imageProcessor} = require('../../src/services/imageProcessor');

describe('resizeImage', () => {
  const OPTIONS = {
    sourcePath: '/cache/a 1.jpg',
    maxEdge: 2048,
    quality: 80,
    format: 'jpeg',
  };

  function setResizedFile(name) {
    const path = `${CachesDirectoryPath}/${name}`;
    fs.writeFileSync(path, 'image');
    createResizedImage.mockResolvedValue({
      path,
      name,
      uri: `file://${path}`,
      width: 2048,
      height: 1536,
      size: 5,
    });
  }

  test('asks for a downscale at an integer quality without metadata', async () => {
    setResizedFile('id.jpg');
    await imageProcessor.resizeImage(OPTIONS);
    const [
      uri,
      width,
      height,
      format,
      quality,
      mode,
      onlyScaleDown,
      rotation,
      outputPath,
      keepMeta,
    ] = createResizedImage.mock.lastCall;
    expect({uri, width, height, format, quality}).toEqual({
      uri: 'file:///cache/a%201.jpg',
      width: 2048,
      height: 2048,
      format: 'JPEG',
      quality: 80,
    });
    expect({mode, onlyScaleDown, rotation, outputPath, keepMeta}).toEqual({
      mode: 'contain',
      onlyScaleDown: true,
      rotation: 0,
      outputPath: null,
      keepMeta: false,
    });
  });

  test.each([
    ['ios', 'jpeg', 'id.jpg', 'id.jpg'],
    ['ios', 'png', 'id.png', 'id.png'],
    ['android', 'jpeg', 'id.JPEG', 'id.jpg'],
    ['android', 'png', 'id.PNG', 'id.png'],
  ])(
    'on %s returns a %s file in the cache',
    async (platform, format, nativeName, expectedName) => {
      setPlatform(platform);
      setResizedFile(nativeName);
      const {path, ...dimensions} = await imageProcessor.resizeImage({
        ...OPTIONS,
        format,
      });
      expectCacheFile(path, expectedName, 'image');
      expect(dimensions).toEqual({width: 2048, height: 1536, size: 5});
    },
  );

  test('rejects an unreadable image', async () => {
    const error = createNativeError(
      'EUNSPECIFIED',
      'Unable to load source image from path',
    );
    createResizedImage.mockRejectedValue(error);
    await expect(imageProcessor.resizeImage(OPTIONS)).rejects.toBe(error);
  });

  test('reports the failed save of a full iPhone as ENOSPC', async () => {
    fillDisk();
    createResizedImage.mockRejectedValue(
      createNativeError('ImageResizer', "Can't save the image."),
    );
    await expect(imageProcessor.resizeImage(OPTIONS)).rejects.toMatchObject({
      code: 'ENOSPC',
    });
  });
});

test('getImageSize measures the file by its URI', async () => {
  const getSize = jest
    .spyOn(Image, 'getSize')
    .mockResolvedValue({width: 4, height: 3});
  expect(await imageProcessor.getImageSize('/a 1.jpg')).toEqual({
    width: 4,
    height: 3,
  });
  expect(getSize).toHaveBeenCalledWith('file:///a%201.jpg');
});

describe.each(PLATFORMS)('captureView on %s', platform => {
  const viewRef = {current: 7};
  const captureView = () =>
    imageProcessor.captureView(viewRef, {
      width: 2048,
      height: 1536,
      quality: 80,
    });

  beforeEach(() => {
    setPlatform(platform);
    const path = writeTemporaryFile('shot.jpg', 'pixels');
    captureRef.mockResolvedValue(platform === 'ios' ? path : `file://${path}`);
  });

  test('passes the size in pixels and the quality as a fraction', async () => {
    await captureView();
    expect(captureRef).toHaveBeenCalledWith(viewRef, {
      format: 'jpg',
      quality: 0.8,
      width: 2048,
      height: 1536,
      sizeUnit: 'px',
      useRenderInContext: true,
    });
  });

  test('returns a path in the cache', async () => {
    expectCacheFile(await captureView(), 'shot.jpg', 'pixels');
  });
});
