import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {ActionPanel} from '../../components/ActionPanel';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {CheckboxRow} from '../../components/CheckboxRow';
import {FormField} from '../../components/FormField';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {useSheets} from '../../components/sheets/useSheets';
import {MAX_COUNT_PER_JOB} from '../../domain/limits';
import {useRetainedSelector} from '../../hooks/useRetainedSelector';
import {selectJob} from '../../store/selectors';
import {spacing} from '../../theme';
import {IssuePhotoField} from './IssuePhotoField';
import {IssueTypeField} from './IssueTypeField';
import {RoomField} from './RoomField';
import {useIssueForm} from './useIssueForm';

export function IssueEditorScreen({route}) {
  const {t} = useTranslation();
  const {confirm} = useSheets();
  const {jobId, ...params} = route.params;
  const job = useRetainedSelector(state => selectJob(state, jobId));
  const form = useIssueForm(job, params);
  const {draft, isNew, storedIssue, setFields} = form;
  const limit = MAX_COUNT_PER_JOB.issues;
  const isOverLimit = !storedIssue && job.issues.length >= limit;

  async function confirmIssueDeletion() {
    const messageKey = storedIssue.photoUri ? 'messageWithPhoto' : 'message';
    const isConfirmed = await confirm({
      title: t('issueEditor.deleteIssue.title'),
      message: t(`issueEditor.deleteIssue.${messageKey}`),
      confirmLabel: t('issueEditor.deleteIssue.action'),
    });
    if (isConfirmed) {
      form.deleteAndClose();
    }
  }

  return (
    <Screen>
      <Header
        isModal
        title={t(isNew ? 'issueEditor.newTitle' : 'issueEditor.editTitle')}
        subtitle={job.title}>
        {!isNew && storedIssue && (
          <IconButton
            icon={Trash}
            label={t('issueEditor.deleteIssue.action')}
            onPress={confirmIssueDeletion}
          />
        )}
      </Header>
      <ScreenScrollView contentContainerStyle={styles.content}>
        {isOverLimit && <Banner message={t('limits.issues', {limit})} />}
        <IssueTypeField
          value={draft.type}
          onChange={type => setFields({type})}
        />
        <CheckboxRow
          label={t('issueEditor.isPreExisting')}
          isChecked={draft.isPreExisting}
          onChange={isPreExisting => setFields({isPreExisting})}
          style={styles.checkbox}
        />
        {!isOverLimit && <IssuePhotoField job={job} form={form} />}

        <FormField
          control={form.control}
          name="description"
          multiline
          label={t('issueEditor.description')}
          placeholder={t('issueEditor.descriptionPlaceholder')}
        />

        {job.rooms.length > 0 && (
          <RoomField
            job={job}
            roomId={draft.roomId}
            onChange={roomId => setFields({roomId})}
          />
        )}
      </ScreenScrollView>
      <ActionPanel>
        <Button
          label={t('issueEditor.save')}
          isDisabled={isOverLimit}
          onPress={form.saveAndClose}
        />
      </ActionPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg},
  checkbox: {marginVertical: -spacing.sm},
});
