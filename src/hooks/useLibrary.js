import {createContext, useContext} from 'react';

export const LibraryContext = createContext(null);

/** Returns `{files, flushState, reloadLibrary}` for the open library. */
export function useLibrary() {
  return useContext(LibraryContext);
}

/** Returns a function from a stored URI, or null, to a URI that `Image` can load, or null. */
export function useDisplayUri() {
  const {files} = useLibrary();
  return uri => (uri ? files.getDisplayUri(uri) : null);
}
