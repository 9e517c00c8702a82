import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';

import {prepareLogo} from '../../actions/businessProfile';
import {useDisplayUri} from '../../hooks/useLibrary';
import {usePickLibraryPhotos} from '../../hooks/usePickLibraryPhotos';
import {useServices} from '../../hooks/useServices';

/**
 * Holds a change of logo until the profile is saved. `logoPath` is what
 * `saveBusinessProfile` takes: undefined while unchanged, null once removed.
 */
export function useLogoDraft(savedLogoUri) {
  const dispatch = useDispatch();
  const {fileSystem} = useServices();
  const getDisplayUri = useDisplayUri();
  const pickLibraryPhotos = usePickLibraryPhotos();
  const [logoPath, setLogoPath] = useState(undefined);
  const [error, setError] = useState(null);
  const [isLoading, setIsLoading] = useState(false);

  useEffect(
    () => () => {
      if (logoPath) {
        // The system empties the cache, so a failed removal needs no retry.
        fileSystem.remove(logoPath).catch(() => {});
      }
    },
    [fileSystem, logoPath],
  );

  async function pickLogo() {
    const [photo] = await pickLibraryPhotos();
    if (!photo) {
      return;
    }
    setError(null);
    setIsLoading(true);
    try {
      setLogoPath(await dispatch(prepareLogo(photo)));
    } catch (logoError) {
      setError(logoError);
    } finally {
      setIsLoading(false);
    }
  }

  function removeLogo() {
    setError(null);
    setLogoPath(savedLogoUri ? null : undefined);
  }

  const isChanged = logoPath !== undefined;
  return {
    logoPath,
    isChanged,
    displayUri: isChanged
      ? logoPath && fileSystem.getDisplayUri(logoPath)
      : getDisplayUri(savedLogoUri),
    error,
    isLoading,
    pickLogo,
    removeLogo,
  };
}
