import {valibotResolver} from '@hookform/resolvers/valibot';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';

import {discardNewIssue} from '../../actions/issues';
import {
  createIssueDraft,
  createIssueDraftSchema,
  getDraftPhotoTarget,
  saveIssueDraft,
} from '../../domain/issueDrafts';
import {deleteIssue, getIssue, saveIssue} from '../../domain/issues';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useEditJob} from '../../hooks/useEditJob';
import {useRunAction} from '../../hooks/useRunAction';
import {createId} from '../../utils/createId';

/**
 * Holds the draft of an issue. An own photo needs a stored issue, so
 * `prepareForPhoto` stores a new one early; leaving without Save discards it.
 * @param {{issueId?: string, roomId?: string}} params Without `issueId` the issue is new.
 */
export function useIssueForm(job, params) {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const {applyEdit} = useEditJob(job.id);
  const [issueId] = useState(() => params.issueId ?? createId());
  const isNew = !params.issueId;
  const storedIssue = getIssue(job, issueId);
  /** The job as it was before a new issue was stored early; null once that issue is saved. */
  const previousJobRef = useRef(null);

  const {control, formState, handleSubmit, setValue, trigger} = useForm({
    defaultValues: createIssueDraft(job, {...params, issueId}),
    resolver: (values, ...resolverArgs) => {
      const hasPhoto = Boolean(getDraftPhotoTarget(job, values));
      const schema = createIssueDraftSchema({hasPhoto});
      return valibotResolver(schema)(values, ...resolverArgs);
    },
  });
  const draft = useWatch({control});
  const photoTarget = getDraftPhotoTarget(job, draft);
  const hasPhoto = Boolean(photoTarget);
  const {isDirty, isSubmitted} = formState;
  const allowLeaving = useDiscardGuard(isDirty || (isNew && hasPhoto));

  useEffect(() => {
    if (isSubmitted && hasPhoto) {
      trigger('description');
    }
  }, [isSubmitted, hasPhoto, trigger]);

  useEffect(
    () => () => {
      const previousJob = previousJobRef.current;
      if (previousJob) {
        runAction(discardNewIssue({issueId, previousJob}));
      }
    },
    [issueId, runAction],
  );

  /** Resolves to false when the edit is refused, which a toast then explains. */
  async function tryEdit(transformJob, options) {
    return (await applyEdit(transformJob, options)) !== undefined;
  }

  function closeEditor() {
    allowLeaving();
    navigation.goBack();
  }

  /** Resolves to whether the issue is stored. */
  async function prepareForPhoto() {
    if (storedIssue) {
      return true;
    }
    previousJobRef.current = job;
    return tryEdit(saveIssue, draft);
  }

  return {
    control,
    draft,
    isNew,
    storedIssue,
    photoTarget,
    prepareForPhoto,
    setFields(fields) {
      for (const [name, value] of Object.entries(fields)) {
        setValue(name, value, {shouldDirty: true});
      }
    },
    saveAndClose: handleSubmit(async values => {
      if (await tryEdit(saveIssueDraft, values)) {
        previousJobRef.current = null;
        closeEditor();
      }
    }),
    deleteAndClose() {
      closeEditor();
      applyEdit(deleteIssue, {issueId});
    },
  };
}
