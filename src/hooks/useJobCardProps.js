import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';

import {copyJobStructure} from '../actions/jobs';
import {useLibrary} from './useLibrary';
import {useRunAction} from './useRunAction';

/** Returns the `JobCard` props that are the same for every job. They keep their identity. */
export function useJobCardProps() {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const {files} = useLibrary();

  return useMemo(
    () => ({
      getDisplayUri: files.getDisplayUri,
      onOpen: jobId => navigation.navigate('JobDetail', {jobId}),
      onTakePhotos: (jobId, slot) =>
        navigation.navigate('Camera', {jobId, slot}),
      onPreview: jobId => navigation.navigate('ReportPreview', {jobId}),
      async onRepeat(sourceJobId) {
        const jobId = await runAction(copyJobStructure(sourceJobId));
        if (jobId) {
          navigation.navigate('Camera', {jobId, slot: 'before'});
        }
      },
    }),
    [navigation, runAction, files],
  );
}
