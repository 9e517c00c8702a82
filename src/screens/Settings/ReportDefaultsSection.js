import {useTranslation} from 'react-i18next';

import {saveBusinessProfile} from '../../actions/businessProfile';
import {ReportDefaultsFields} from '../../components/ReportDefaultsFields';
import {SectionHeader} from '../../components/SectionHeader';
import {useBusinessProfile} from '../../hooks/useBusinessProfile';
import {useRunAction} from '../../hooks/useRunAction';

export function ReportDefaultsSection() {
  const {t} = useTranslation();
  const runAction = useRunAction();
  const profile = useBusinessProfile();
  return (
    <>
      <SectionHeader title={t('businessProfile.reportDefaults')} />
      <ReportDefaultsFields
        values={profile}
        onChange={(name, value) =>
          runAction(saveBusinessProfile({[name]: value}))
        }
      />
    </>
  );
}
