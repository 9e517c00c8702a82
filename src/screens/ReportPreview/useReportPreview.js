import {useEffect, useEffectEvent, useState} from 'react';
import {useDispatch} from 'react-redux';

import {markJobReady} from '../../actions/jobs';
import {prepareImages} from '../../actions/reports/prepareImages';
import {writePreview} from '../../actions/reports/previewReport';

/** Prepares the images once for each content; a new status or a resized shot does not repeat it. */
function usePreparedReport(source, imageCache) {
  const dispatch = useDispatch();
  const {contentHash} = source;
  const [result, setResult] = useState({});
  const prepareReport = useEffectEvent(options =>
    dispatch(prepareImages(source, options)),
  );

  useEffect(() => {
    const abortController = new AbortController();
    const {signal} = abortController;
    const updateResult = fields =>
      !signal.aborted && setResult({contentHash, ...fields});
    prepareReport({
      imageCache,
      signal,
      onProgress: progress => updateResult({progress}),
    }).then(
      prepared => updateResult({prepared}),
      error => updateResult({error}),
    );
    return () => abortController.abort();
  }, [contentHash, imageCache]);

  return result.contentHash === contentHash ? result : {};
}

/**
 * Renders the preview, and moves a draft to ready once that succeeds.
 * @returns {{progress?, error?, unreadableUris: string[], preview?: {htmlPath, pageCount, estimatedBytes}}}
 */
export function useReportPreview({
  source,
  imageCache,
  paper,
  layout,
  reportNumber,
}) {
  const dispatch = useDispatch();
  const jobId = source.records.job.id;
  const {prepared, progress, error} = usePreparedReport(source, imageCache);
  const [result, setResult] = useState({});

  useEffect(() => {
    if (!prepared) {
      return undefined;
    }
    let isCurrent = true;
    dispatch(
      writePreview(prepared, {imageCache, paper, layout, reportNumber}),
    ).then(
      preview => {
        if (isCurrent) {
          setResult({prepared, preview});
          dispatch(markJobReady(jobId));
        }
      },
      writeError => isCurrent && setResult({prepared, error: writeError}),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, imageCache, jobId, layout, paper, prepared, reportNumber]);

  const written = prepared && result.prepared === prepared ? result : {};
  return {
    progress,
    preview: written.preview,
    error: error ?? written.error,
    unreadableUris: prepared?.unreadableUris ?? [],
  };
}
