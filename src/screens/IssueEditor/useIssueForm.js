import {valibotResolver} from '@hookform/resolvers/valibot';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useStore} from 'react-redux';
import * as v from 'valibot';

import {discardNewIssue} from '../../actions/issues';
import {resizeJobPhotos} from '../../actions/photoResizing';
import {useDiscardGuard} from '../../components/useDiscardGuard';
import {
  createIssueDraft,
  createIssueDraftSchema,
  getDraftPhotoTarget,
  saveIssueDraft,
} from '../../domain/issueDrafts';
import {deleteIssue, getIssue} from '../../domain/issues';
import {issueSchema} from '../../domain/schemas';
import {useEditJob} from '../../hooks/useEditJob';
import {useRunAction} from '../../hooks/useRunAction';
import {selectJob} from '../../store/selectors';
import {createId} from '../../utils/createId';

/**
 * Holds the draft of an issue. A new issue is stored as soon as it has its own
 * photo, which then survives a termination; leaving without Save discards it.
 * @param {{issueId?: string, roomId?: string}} params Without `issueId` the issue is new.
 */
export function useIssueForm(job, params) {
  const navigation = useNavigation();
  const store = useStore();
  const runAction = useRunAction();
  const {applyEdit} = useEditJob(job.id);
  const [issueId] = useState(() => params.issueId ?? createId());
  const isNew = !params.issueId;
  const storedIssue = getIssue(job, issueId);
  /** The job as it was before a new issue was given a photo; null once that issue is saved. */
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

  function setFields(fields) {
    for (const [name, value] of Object.entries(fields)) {
      setValue(name, value, {shouldDirty: true});
    }
  }

  function closeEditor() {
    allowLeaving();
    navigation.goBack();
  }

  /** Resolves to the target of the issue's own photo, or to null when the description is too long. */
  async function prepareOwnPhotoTarget() {
    if (storedIssue) {
      return {issueId};
    }
    if (!v.is(issueSchema, draft)) {
      await trigger('description', {shouldFocus: true});
      return null;
    }
    previousJobRef.current = job;
    return {issueId, newIssue: draft};
  }

  /** Drops the link to a photo of the job, and marks the own photo for removal on Save. */
  async function clearPhoto() {
    // Resizing changes the URI that identifies the removed photo.
    await runAction(resizeJobPhotos(job.id));
    const issue = getIssue(selectJob(store.getState(), job.id), issueId);
    setFields({
      photoPairId: null,
      photoSlot: null,
      removedPhotoUri: issue?.photoUri ?? null,
    });
  }

  return {
    control,
    draft,
    isNew,
    storedIssue,
    photoTarget,
    prepareOwnPhotoTarget,
    clearPhoto,
    setFields,
    saveAndClose: handleSubmit(async values => {
      const isRefused = (await applyEdit(saveIssueDraft, values)) === undefined;
      if (!isRefused) {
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
