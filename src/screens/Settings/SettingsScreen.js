import {useTranslation} from 'react-i18next';

import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {AboutSection} from './AboutSection';
import {BackupSection} from './BackupSection';
import {BusinessSection} from './BusinessSection';
import {PurchaseSection} from './PurchaseSection';
import {ReportDefaultsSection} from './ReportDefaultsSection';

/** Each section is a fragment: a `SectionHeader`, then its rows. */
export function SettingsScreen() {
  const {t} = useTranslation();
  return (
    <Screen>
      <Header title={t('settings.title')} />
      <ScreenScrollView>
        <BusinessSection />
        <ReportDefaultsSection />
        <BackupSection />
        <PurchaseSection />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
