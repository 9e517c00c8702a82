import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'react-redux';

import {markOnboardingShown} from '../../actions/appSettings';
import {useSheets} from '../../components/sheets/useSheets';
import {selectAppSettings} from '../../store/selectors';
import {WelcomeSheet} from './WelcomeSheet';

/** Opens the welcome sheet on the first launch only. */
export function useWelcomeSheet() {
  const navigation = useNavigation();
  const store = useStore();
  const {openSheet} = useSheets();

  useEffect(() => {
    if (selectAppSettings(store.getState()).isOnboardingShown) {
      return;
    }
    store.dispatch(markOnboardingShown());
    openSheet(WelcomeSheet).then(isAccepted => {
      if (isAccepted) {
        navigation.navigate('BusinessProfile');
      }
    });
  }, [navigation, store, openSheet]);
}
