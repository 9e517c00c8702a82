/** The asynchronous methods of the Node fakes that the browser may call. */
export const REMOTE_METHODS = {
  billing: [
    'getProduct',
    'purchase',
    'restore',
    'queryPurchases',
    'acknowledgePurchase',
    'needsUserInput',
  ],
  camera: ['capturePhoto'],
  device: ['setKeepAwake', 'hideSplashScreen'],
  documentPicker: ['needsUserInput'],
  fileSystem: [
    'exists',
    'getFileSize',
    'listDirectory',
    'makeDirectory',
    'copyFile',
    'moveFile',
    'remove',
    'readBase64',
    'readBase64Range',
    'writeBase64',
    'appendBase64',
    'getFreeBytes',
  ],
  imageProcessor: ['resizeImage', 'getImageSize', 'captureView'],
  keyValueStorage: ['getAllKeys', 'getMany', 'setMany', 'removeMany'],
  pdfGenerator: ['generatePdf'],
  permissions: ['checkCamera', 'requestCamera', 'openSettings'],
  photoPicker: ['pickPhotos', 'needsUserInput'],
  shareService: ['composeMail', 'shareFile', 'needsUserInput'],
};

/** Methods that take a listener and return a function that removes it. */
export const REMOTE_SUBSCRIPTIONS = {
  billing: ['addPurchaseListener'],
  camera: ['subscribe'],
};
