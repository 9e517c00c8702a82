import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import BootSplash from 'react-native-bootsplash';

export const device = {
  getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  setKeepAwake: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
  hideSplashScreen: () => BootSplash.hide({fade: true}),
};
