import {remoteServices} from '../remote';
import {CameraView} from '../views/CameraView';
import {DatePicker} from '../views/DatePicker';
import {createHtmlView} from '../views/createHtmlView';
import {createPdfView} from '../views/createPdfView';
import {billing} from './billing';
import {createShareService} from './createShareService';
import {drawView} from './drawView';
import {documentPicker, photoPicker} from './pickers';

function createDisplayUriGetter({libraryDirectory, cacheDirectory}) {
  const directories = {library: libraryDirectory, cache: cacheDirectory};
  return path => {
    for (const [route, directory] of Object.entries(directories)) {
      if (path.startsWith(`${directory}/`)) {
        const segments = path.slice(directory.length + 1).split('/');
        const encodedPath = segments.map(encodeURIComponent).join('/');
        return `${location.origin}/${route}/${encodedPath}`;
      }
    }
    throw new Error(`${path} is outside the sandbox`);
  };
}

/** The services of docs/services.md: the Node fakes plus their user interface. */
export function createPreviewServices(configuration) {
  const {libraryDirectory, cacheDirectory, locale, fontFileNames} =
    configuration;
  const {device, fileSystem, imageProcessor} = remoteServices;
  const getDisplayUri = createDisplayUriGetter(configuration);

  return {
    ...remoteServices,
    billing,
    device: {...device, getLocale: () => locale},
    fileSystem: {
      ...fileSystem,
      libraryDirectory,
      cacheDirectory,
      getDisplayUri,
    },
    imageProcessor: {
      ...imageProcessor,
      async captureView(viewRef, options) {
        const jpegBase64 = await drawView(viewRef.current, {
          ...options,
          fontFileNames,
        });
        return imageProcessor.captureView({jpegBase64}, options);
      },
    },
    documentPicker,
    photoPicker,
    shareService: createShareService(getDisplayUri),
    CameraView,
    DatePicker,
    HtmlView: createHtmlView(getDisplayUri),
    PdfView: createPdfView(getDisplayUri),
  };
}
