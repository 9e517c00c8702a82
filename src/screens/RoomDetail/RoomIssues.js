import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {IssueRow} from '../../components/IssueRow';
import {SectionHeader} from '../../components/SectionHeader';
import {useIssueRowProps} from '../../hooks/useIssueRowProps';
import {spacing} from '../../theme';

export function RoomIssues({job, room}) {
  const {t} = useTranslation();
  const getIssueRowProps = useIssueRowProps(job);
  const issues = job.issues.filter(issue => issue.roomId === room.id);
  if (issues.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader title={t('issueEditor.issues')} />
      {issues.map(issue => (
        <IssueRow key={issue.id} {...getIssueRowProps(issue)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.md, marginTop: spacing.sm},
});
