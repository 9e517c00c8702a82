import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {ActionPanel} from '../../components/ActionPanel';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {selectEntitlement} from '../../store/selectors';
import {PurchaseOffer} from './PurchaseOffer';
import {UnlockSummary} from './UnlockSummary';

/** With the route parameter `isGatedSend`, unlocking returns to the report. */
export function UnlockScreen({navigation, route}) {
  const {t} = useTranslation();
  const {unlocked} = useSelector(selectEntitlement);
  const isFocused = useIsFocused();
  const shouldReturn = unlocked && isFocused && route.params?.isGatedSend;

  useEffect(() => {
    if (shouldReturn) {
      navigation.goBack();
    }
  }, [navigation, shouldReturn]);

  return (
    <Screen>
      <Header isModal />
      {unlocked ? (
        <>
          <UnlockSummary />
          <ActionPanel>
            <Button label={t('common.done')} onPress={navigation.goBack} />
          </ActionPanel>
        </>
      ) : (
        <PurchaseOffer />
      )}
    </Screen>
  );
}
