import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Provider} from 'react-redux';

import {LoadingState} from '../components/LoadingState';
import {SheetProvider} from '../components/sheets/SheetProvider';
import {LibraryContext} from '../hooks/useLibrary';
import {useServices} from '../hooks/useServices';
import {RecoveryScreen} from '../screens/Recovery/RecoveryScreen';
import {openLibrary} from '../store/openLibrary';

/** Opens the library and renders `children` with its store, or the recovery screen. */
export function LibraryProvider({children}) {
  const {t} = useTranslation();
  const services = useServices();
  const [{library, error}, setResult] = useState({});

  const reloadLibrary = useCallback(async () => {
    setResult({});
    try {
      setResult({library: {...(await openLibrary(services)), reloadLibrary}});
    } catch (loadError) {
      setResult({error: loadError});
    }
    services.device.hideSplashScreen();
  }, [services]);

  useEffect(() => {
    reloadLibrary();
  }, [reloadLibrary]);

  if (error) {
    return (
      <SheetProvider>
        <RecoveryScreen error={error} onRetry={reloadLibrary} />
      </SheetProvider>
    );
  }
  if (!library) {
    return <LoadingState message={t('common.loading')} />;
  }
  return (
    <LibraryContext value={library}>
      <Provider store={library.store}>{children}</Provider>
    </LibraryContext>
  );
}
