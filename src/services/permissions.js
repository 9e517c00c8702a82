import {Platform} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
} from 'react-native-permissions';

const getCameraPermission = () =>
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

export const permissions = {
  checkCamera: () => check(getCameraPermission()),
  requestCamera: () => request(getCameraPermission()),
  openSettings: () => openSettings('application'),
};
