import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {radius, spacing} from '../theme';
import {joinDetails} from '../utils/joinDetails';
import {AppText} from './AppText';
import {ISSUE_TYPE_APPEARANCE} from './issueTypeAppearance';
import {ListRow} from './ListRow';
import {Photo} from './Photo';
import {useLayout} from './useLayout';

/** @param {?string} props.photoUri A URI that `Image` can load. */
export function IssueRow({issue, roomName, photoUri, onPress, style}) {
  const {t} = useTranslation();
  const {isWide} = useLayout();
  const details = [
    roomName,
    issue.isPreExisting && t('issueEditor.isPreExisting'),
  ].filter(Boolean);
  const photo = photoUri && (
    <Photo uri={photoUri} style={isWide ? styles.widePhoto : styles.photo} />
  );
  return (
    <ListRow
      {...ISSUE_TYPE_APPEARANCE[issue.type]}
      title={t(`common.issueType.${issue.type}`)}
      subtitle={issue.description || t('issueEditor.noDescription')}
      trailing={photo || undefined}
      onPress={onPress}
      style={style}>
      {details.length > 0 && (
        <AppText
          variant="caption"
          color="textMuted"
          numberOfLines={2}
          style={styles.details}>
          {joinDetails(details)}
        </AppText>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  photo: {width: 56, height: 56, borderRadius: radius.thumbnail},
  widePhoto: {width: 84, height: 84, borderRadius: radius.thumbnail},
  details: {marginTop: spacing.xs},
});
