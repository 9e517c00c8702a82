import {valibotResolver} from '@hookform/resolvers/valibot';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {saveBusinessProfile} from '../../actions/businessProfile';
import {ActionPanel} from '../../components/ActionPanel';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {FormFieldList} from '../../components/FormFieldList';
import {Header} from '../../components/Header';
import {ReportDefaultsFields} from '../../components/ReportDefaultsFields';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {SectionHeader} from '../../components/SectionHeader';
import {useDiscardGuard} from '../../components/useDiscardGuard';
import {businessProfileSchema} from '../../domain/schemas';
import {useBusinessProfile} from '../../hooks/useBusinessProfile';
import {getUserMessage} from '../../utils/UserError';
import {LogoButtons} from './LogoButtons';
import {ReportHeaderPreview} from './ReportHeaderPreview';
import {useLogoDraft} from './useLogoDraft';

const TEXT_FIELDS = [
  {name: 'companyName', kind: 'name'},
  {name: 'phone', kind: 'phone', isOptional: true},
  {name: 'email', kind: 'email', isOptional: true},
  {name: 'website', kind: 'website', isOptional: true},
];

function toFormValues(profile) {
  return Object.fromEntries(
    Object.keys(businessProfileSchema.entries).map(name => [
      name,
      profile[name] ?? '',
    ]),
  );
}

export function BusinessProfileScreen({navigation}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const profile = useBusinessProfile();
  const logo = useLogoDraft(profile.logoUri);
  const [saveError, setSaveError] = useState(null);
  const form = useForm({
    resolver: valibotResolver(businessProfileSchema),
    defaultValues: toFormValues(profile),
  });
  const draft = form.watch();
  const allowLeaving = useDiscardGuard(
    form.formState.isDirty || logo.isChanged,
  );

  async function saveProfile(values) {
    try {
      await dispatch(saveBusinessProfile({...values, logoPath: logo.logoPath}));
    } catch (error) {
      setSaveError(error);
      return;
    }
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen>
      <Header title={t('businessProfile.title')} />
      <ScreenScrollView>
        <ReportHeaderPreview profile={draft} logoDisplayUri={logo.displayUri} />
        <LogoButtons logo={logo} />
        <FormFieldList
          form={form}
          fields={TEXT_FIELDS.map(field => ({
            ...field,
            label: t(`businessProfile.${field.name}`),
          }))}
        />
        <SectionHeader title={t('businessProfile.reportDefaults')} />
        <ReportDefaultsFields
          values={draft}
          onChange={(name, value) =>
            form.setValue(name, value, {shouldDirty: true})
          }
        />
      </ScreenScrollView>
      <ActionPanel>
        {saveError && (
          <Banner tone="danger" message={getUserMessage(saveError)} />
        )}
        <Button
          label={t('common.save')}
          isDisabled={logo.isLoading}
          onPress={form.handleSubmit(saveProfile)}
        />
      </ActionPanel>
    </Screen>
  );
}
