import {createStackNavigator} from '@react-navigation/stack';
import {useState} from 'react';

import {useScreenOptions} from '../../navigation/useScreenOptions';
import {ClientStep} from './ClientStep';
import {PropertyStep} from './PropertyStep';
import {RoomsStep} from './RoomsStep';
import {StepFrame} from './StepFrame';

/** The steps are a stack of their own, so that every kind of Back goes one step back. */
const Steps = createStackNavigator();

function getFirstStepName({clientId, propertyId}) {
  if (propertyId) {
    return 'RoomsStep';
  }
  return clientId ? 'PropertyStep' : 'ClientStep';
}

/** Route params `clientId` and `propertyId` are optional; each skips its step. */
export function NewJobScreen({navigation, route: {params = {}}}) {
  const screenOptions = useScreenOptions();
  const firstStepName = getFirstStepName(params);
  const [clientId, setClientId] = useState(params.clientId);
  const [propertyId, setPropertyId] = useState(params.propertyId);
  const [sourceKey, setSourceKey] = useState(null);

  function openCamera(jobId) {
    // After Close during the write, `replace` would replace the screen below.
    if (navigation.isFocused()) {
      navigation.replace('Camera', {jobId, slot: 'before'});
    }
  }

  const renderFrame = ({route: {name}, children}) => (
    <StepFrame
      stepName={name}
      onClose={name === firstStepName ? undefined : () => navigation.pop()}>
      {children}
    </StepFrame>
  );

  return (
    <Steps.Navigator
      initialRouteName={firstStepName}
      screenLayout={renderFrame}
      screenOptions={screenOptions}>
      <Steps.Screen name="ClientStep">
        {() => <ClientStep selectedId={clientId} onSelect={setClientId} />}
      </Steps.Screen>
      <Steps.Screen name="PropertyStep">
        {() => (
          <PropertyStep
            clientId={clientId}
            selectedId={propertyId}
            onSelect={setPropertyId}
          />
        )}
      </Steps.Screen>
      <Steps.Screen name="RoomsStep">
        {() => (
          <RoomsStep
            key={propertyId}
            propertyId={propertyId}
            selectedKey={sourceKey}
            onSelect={setSourceKey}
            onCreate={openCamera}
          />
        )}
      </Steps.Screen>
    </Steps.Navigator>
  );
}
