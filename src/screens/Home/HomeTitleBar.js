import {useNavigation} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {spacing} from '../../theme';

export function HomeTitleBar({canSearch, onSearch}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <AppText
        role="heading"
        variant="display"
        color="textStrong"
        style={styles.title}>
        {t('home.title')}
      </AppText>
      {canSearch && (
        <IconButton icon={Search} label={t('home.search')} onPress={onSearch} />
      )}
      <IconButton
        icon={Settings}
        label={t('home.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: {flex: 1},
});
