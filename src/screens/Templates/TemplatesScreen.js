import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {readableColumn, spacing} from '../../theme';
import {CommonNoteList} from './CommonNoteList';
import {RoomTemplateList} from './RoomTemplateList';

const SECTIONS = ['rooms', 'notes'];

export function TemplatesScreen() {
  const {t} = useTranslation();
  const [section, setSection] = useState('rooms');
  return (
    <Screen>
      <Header title={t('templates.title')} />
      <View style={styles.sections}>
        <SegmentedControl
          label={t('templates.title')}
          options={SECTIONS.map(value => ({
            value,
            label: t(`templates.sections.${value}`),
          }))}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'rooms' ? <RoomTemplateList /> : <CommonNoteList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: {
    ...readableColumn,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
