import {useNavigation} from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import appManifest from '../../../app.json';
import {AppText} from '../../components/AppText';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import {spacing} from '../../theme';

export function AboutSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('settings.about')} />
      <ListRow
        icon={ShieldCheck}
        title={t('settings.privacyTitle')}
        style={styles.privacy}>
        <AppText variant="detail" color="textMuted">
          {t('settings.privacyStatement')}
        </AppText>
      </ListRow>
      <ListRow
        icon={ScrollText}
        title={t('licences.title')}
        subtitle={t('settings.licencesMessage')}
        onPress={() => navigation.navigate('Licences')}
      />
      <AppText
        variant="caption"
        color="textMuted"
        align="center"
        style={styles.version}>
        {t('settings.version', {version: appManifest.version})}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  privacy: {alignItems: 'flex-start'},
  version: {paddingTop: spacing.sm},
});
