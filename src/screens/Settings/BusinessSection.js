import {useNavigation} from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {ListRow} from '../../components/ListRow';
import {Photo} from '../../components/Photo';
import {useBusinessProfile} from '../../hooks/useBusinessProfile';
import {useDisplayUri} from '../../hooks/useLibrary';
import {colors, radius, sizes} from '../../theme';

export function BusinessSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getDisplayUri = useDisplayUri();
  const {companyName, logoUri} = useBusinessProfile();
  return (
    <ListRow
      icon={Store}
      leading={
        logoUri ? (
          <Photo
            uri={getDisplayUri(logoUri)}
            resizeMode="contain"
            style={styles.logo}
          />
        ) : undefined
      }
      title={t('businessProfile.title')}
      subtitle={companyName || t('settings.profilePrompt')}
      onPress={() => navigation.navigate('BusinessProfile')}
    />
  );
}

const styles = StyleSheet.create({
  logo: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.card,
    backgroundColor: colors.paper,
  },
});
