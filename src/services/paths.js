const FILE_SCHEME = 'file://';

export const convertPathToUri = path =>
  FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');

/** Libraries return either a percent-encoded file URI or a plain path. */
export const convertUriToPath = uriOrPath =>
  uriOrPath.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uriOrPath.slice(FILE_SCHEME.length))
    : uriOrPath;

export const getBaseName = path => path.slice(path.lastIndexOf('/') + 1);

export const removeExtension = path => path.replace(/\.[^./]*$/, '');
