import {useNavigation} from '@react-navigation/native';

import {getIssuePhotoTarget, getPhoto} from '../domain/photos';
import {useDisplayUri} from './useLibrary';

/** Returns a function from an issue of `job` to the props of an `IssueRow` that opens it. */
export function useIssueRowProps(job) {
  const navigation = useNavigation();
  const getDisplayUri = useDisplayUri();
  return issue => {
    const target = getIssuePhotoTarget(job, issue);
    return {
      issue,
      photoUri: getDisplayUri(target && getPhoto(job, target).displayedUri),
      onPress: () =>
        navigation.navigate('IssueEditor', {jobId: job.id, issueId: issue.id}),
    };
  };
}
