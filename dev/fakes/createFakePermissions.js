import {Access} from './faultInjector';

export function createFakePermissions({injector}) {
  let cameraStatus = 'granted';
  let promptAnswer = 'denied';
  let openSettingsCount = 0;

  const defineMethod = (name, implementation) =>
    injector.defineOperation(
      `permissions.${name}`,
      Access.READ,
      implementation,
    );

  return {
    checkCamera: defineMethod('checkCamera', () => cameraStatus),
    requestCamera: defineMethod('requestCamera', () => {
      if (cameraStatus === 'denied') {
        cameraStatus = promptAnswer;
      }
      return cameraStatus;
    }),
    openSettings: defineMethod('openSettings', () => {
      openSettingsCount += 1;
    }),
    /** While `status` is `denied`, a request changes it to `afterRequest`. */
    setCameraStatus(status, {afterRequest = status} = {}) {
      cameraStatus = status;
      promptAnswer = afterRequest;
    },
    getOpenSettingsCount: () => openSettingsCount,
  };
}
