import {setPlatform} from './support/phone';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import BootSplash from 'react-native-bootsplash';
import {check, openSettings, request} from 'react-native-permissions';
import {device} from '../../src/services/device';
import {permissions} from '../../src/services/permissions';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

describe('device', () => {
  test('getLocale returns a language tag', () => {
    expect(device.getLocale()).toMatch(/^[a-z]{2,3}(-\w+)*$/);
  });

  test.each([
    [true, activateKeepAwake, deactivateKeepAwake],
    [false, deactivateKeepAwake, activateKeepAwake],
  ])(
    'setKeepAwake(%s) sets the screen timeout',
    (isEnabled, expectedCall, oppositeCall) => {
      device.setKeepAwake(isEnabled);
      expect(expectedCall).toHaveBeenCalledTimes(1);
      expect(oppositeCall).not.toHaveBeenCalled();
    },
  );

  test('hideSplashScreen fades the splash screen', async () => {
    await device.hideSplashScreen();
    expect(BootSplash.hide).toHaveBeenCalledWith({fade: true});
  });
});

describe('permissions', () => {
  describe.each([
    ['ios', 'ios.permission.CAMERA'],
    ['android', 'android.permission.CAMERA'],
  ])('on %s', (platform, expectedPermission) => {
    test.each([
      ['checkCamera', check, 'denied'],
      ['requestCamera', request, 'blocked'],
    ])('%s returns the camera status', async (method, libraryCall, status) => {
      setPlatform(platform);
      libraryCall.mockResolvedValueOnce(status);
      expect(await permissions[method]()).toBe(status);
      expect(libraryCall).toHaveBeenCalledWith(expectedPermission);
    });
  });

  test("openSettings opens the app's page", async () => {
    await permissions.openSettings();
    expect(openSettings).toHaveBeenCalledWith('application');
  });
});
