import {Platform} from 'react-native';
import {version} from 'react-native/package.json';

// The preset reports 1000.0.0, for which React Navigation calls deprecated APIs.
const [major, minor, patch] = version.split('.').map(Number);
Platform.constants.reactNativeVersion = {major, minor, patch};
Platform.constants.isDisableAnimations = true;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
