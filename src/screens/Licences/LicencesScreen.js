import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {GroupedList} from '../../components/GroupedList';
import {Header} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {useSheets} from '../../components/sheets/useSheets';
import {spacing} from '../../theme';
// Written by `npm run generate-licences`.
import {joinDetails} from '../../utils/joinDetails';
import licences from './licences.json';
import {LicenceSheet} from './LicenceSheet';

const GROUPS = [{items: licences}];
const getEntryKey = ({name, version}) => `${name} ${version}`;

export function LicencesScreen() {
  const {t} = useTranslation();
  const {openSheet} = useSheets();
  return (
    <Screen>
      <Header title={t('licences.title')} />
      <GroupedList
        groups={GROUPS}
        getItemKey={getEntryKey}
        ListHeaderComponent={
          <AppText
            variant="detail"
            color="textMuted"
            style={styles.introduction}>
            {t('licences.introduction')}
          </AppText>
        }
        renderItem={entry => (
          <ListRow
            title={entry.name}
            subtitle={joinDetails([entry.version, entry.licence])}
            onPress={() => openSheet(LicenceSheet, entry)}
            style={styles.row}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {paddingTop: spacing.xs, paddingBottom: spacing.md},
  row: {flexGrow: 1},
});
