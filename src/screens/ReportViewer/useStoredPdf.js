import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';

import {hasStoredPdf} from '../../actions/reports/storedReports';
import {useLibrary} from '../../hooks/useLibrary';

/**
 * Checks that a report's file exists, since the iOS viewer shows a missing one as blank.
 * @returns {{status: 'checking' | 'available' | 'unavailable', path: string, markUnavailable: Function}}
 */
export function useStoredPdf({pdfUri}) {
  const dispatch = useDispatch();
  const {files} = useLibrary();
  const [result, setResult] = useState(null);

  useEffect(() => {
    dispatch(hasStoredPdf({pdfUri}))
      .catch(() => false)
      .then(exists =>
        setResult({pdfUri, status: exists ? 'available' : 'unavailable'}),
      );
  }, [dispatch, pdfUri]);

  return {
    status: result && result.pdfUri === pdfUri ? result.status : 'checking',
    path: files.getPath(pdfUri),
    markUnavailable: () => setResult({pdfUri, status: 'unavailable'}),
  };
}
