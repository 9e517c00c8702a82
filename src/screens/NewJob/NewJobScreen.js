import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {StepBar} from '../../components/StepBar';
import {useAndroidBack} from '../../components/useAndroidBack';
import {selectClient, selectProperty} from '../../store/selectors';
import {readableColumn, spacing} from '../../theme';
import {ClientStep} from './ClientStep';
import {PropertyStep} from './PropertyStep';
import {RoomsStep} from './RoomsStep';

/** The last step is the Camera screen, which replaces this one. */
const STEPS = ['client', 'property', 'rooms', 'camera'];

function getFirstStep({clientId, propertyId}) {
  if (propertyId) {
    return 'rooms';
  }
  return clientId ? 'property' : 'client';
}

/** Route params `clientId` and `propertyId` are optional; each skips its step. */
export function NewJobScreen({navigation, route: {params = {}}}) {
  const {t} = useTranslation();
  const firstStep = getFirstStep(params);
  const [step, setStep] = useState(firstStep);
  const [clientId, setClientId] = useState(params.clientId);
  const [propertyId, setPropertyId] = useState(params.propertyId);
  const [sourceKey, setSourceKey] = useState(null);
  const property = useSelector(state => selectProperty(state, propertyId));
  const client = useSelector(state =>
    selectClient(state, clientId ?? property?.clientId),
  );

  const stepIndex = STEPS.indexOf(step);
  const isFirstStep = step === firstStep;
  const showPreviousStep = () => setStep(STEPS[stepIndex - 1]);
  useAndroidBack(showPreviousStep, !isFirstStep);

  function chooseClient(id) {
    setClientId(id);
    setStep('property');
  }

  function chooseProperty(id) {
    setPropertyId(id);
    setStep('rooms');
  }

  return (
    <Screen>
      <Header
        title={t('newJob.title')}
        subtitle={t('newJob.step', {
          number: stepIndex + 1,
          total: STEPS.length,
        })}
        onBack={isFirstStep ? undefined : showPreviousStep}>
        {!isFirstStep && (
          <IconButton
            icon={X}
            label={t('common.close')}
            onPress={navigation.goBack}
          />
        )}
      </Header>
      <View style={styles.column}>
        <StepBar
          steps={STEPS.map((_, index) =>
            index <= stepIndex ? 'done' : 'pending',
          )}
        />
      </View>
      {step === 'client' && (
        <ClientStep selectedId={clientId} onChoose={chooseClient} />
      )}
      {step === 'property' && (
        <PropertyStep
          client={client}
          selectedId={propertyId}
          onChoose={chooseProperty}
        />
      )}
      {step === 'rooms' && (
        <RoomsStep
          client={client}
          property={property}
          selectedKey={sourceKey}
          onSelect={setSourceKey}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    ...readableColumn,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
