import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {SearchField} from '../../components/SearchField';
import {useAndroidBack} from '../../components/useAndroidBack';
import {spacing} from '../../theme';

export function JobSearchBar({query, onChangeQuery, onClose}) {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  useAndroidBack(onClose, isFocused);
  return (
    <View style={styles.bar}>
      <SearchField
        autoFocus
        label={t('home.search')}
        value={query}
        onChangeText={onChangeQuery}
        style={styles.field}
      />
      <Button
        variant="text"
        isCompact
        label={t('common.cancel')}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  field: {flex: 1},
});
