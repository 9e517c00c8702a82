import './support/phone';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {createDeviceServices} from '../../src/services/createDeviceServices';
import {containerDirectory} from './support/mockReactNativeFs';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-pdf-renderer', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('../../src/services/billing', () => ({createBilling: () => ({})}));

test('provides every service and view of docs/services.md', () => {
  expect(Object.keys(createDeviceServices()).sort()).toEqual([
    'CameraView',
    'DatePicker',
    'HtmlView',
    'PdfView',
    'billing',
    'device',
    'documentPicker',
    'fileSystem',
    'imageProcessor',
    'keyValueStorage',
    'pdfGenerator',
    'permissions',
    'photoPicker',
    'shareService',
  ]);
});

test('has no member that its fake lacks', () => {
  const fakes = createFakeServices({dataDirectory: containerDirectory});
  const missingMembers = Object.entries(createDeviceServices()).flatMap(
    ([serviceName, service]) =>
      Object.keys(service)
        .filter(memberName => !(memberName in fakes[serviceName]))
        .map(memberName => `${serviceName}.${memberName}`),
  );
  expect(missingMembers).toEqual([]);
});
