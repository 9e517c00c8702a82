import {CAMERA_SCENES} from '../fakes/createFakeCamera';
import {BILLING_CONTROLS} from './billingControls';

const SLOW_RESIZE_MS = 3000;
const SLOW_PDF_MS = 8000;

const toSceneLabel = ({sceneName, isClean}) =>
  `${sceneName.replace(/[A-Z]/g, ' $&').toLowerCase()}, ${isClean ? 'clean' : 'untidy'}`;

/**
 * The panel's controls. A control with `options` (label -> value) is a menu
 * that starts on its first option; any other is a switch that starts off.
 * `apply(services, value)` configures the Node fakes. `getValue(services)` is
 * for a value that the app also changes; `restartsApp` is for one that the app
 * reads only at launch.
 */
export const PANEL_CONTROLS = [
  {
    group: 'Camera and photos',
    label: 'Camera scene',
    options: Object.fromEntries(
      CAMERA_SCENES.map((scene, index) => [toSceneLabel(scene), index]),
    ),
    apply: ({camera}, sceneIndex) => camera.setSceneIndex(sceneIndex),
    getValue: ({camera}) => camera.getState().sceneIndex,
  },
  {
    group: 'Camera and photos',
    label: 'Camera permission',
    options: {
      Granted: ['granted', 'granted'],
      'Asks, then granted': ['denied', 'granted'],
      'Asks, then denied': ['denied', 'denied'],
      Blocked: ['blocked', 'blocked'],
      Unavailable: ['unavailable', 'unavailable'],
    },
    apply: ({permissions}, [status, afterRequest]) =>
      permissions.setCameraStatus(status, {afterRequest}),
  },
  {
    group: 'Camera and photos',
    label: 'Camera fails to start',
    apply: ({camera}, isOn) => camera.setAvailable(!isOn),
  },
  {
    group: 'Camera and photos',
    label: 'Photo library denied',
    apply: ({photoPicker}, isOn) => photoPicker.setAccessDenied(isOn),
  },
  {
    group: 'Camera and photos',
    label: 'Slow resize',
    apply: ({faults}, isOn) =>
      faults.setDelay('imageProcessor.resizeImage', isOn ? SLOW_RESIZE_MS : 0),
  },
  {
    group: 'Reports',
    label: 'No mail account',
    apply: ({shareService}, isOn) => shareService.setHasMailAccount(!isOn),
  },
  {
    group: 'Reports',
    label: 'Slow PDF',
    apply: ({faults}, isOn) =>
      faults.setDelay('pdfGenerator.generatePdf', isOn ? SLOW_PDF_MS : 0),
  },
  ...BILLING_CONTROLS,
  {
    group: 'System',
    label: 'Locale',
    options: {
      'English (US)': 'en-US',
      'English (UK)': 'en-GB',
      'English (Australia)': 'en-AU',
      'German (Germany)': 'de-DE',
    },
    apply: ({device}, locale) => device.setLocale(locale),
    restartsApp: true,
  },
  {
    group: 'System',
    label: 'Text size',
    options: {'100%': 1, '130%': 1.3, '150%': 1.5, '200%': 2, '310%': 3.1},
    apply: ({device}, textScale) => device.setTextScale(textScale),
    restartsApp: true,
  },
  {
    group: 'System',
    label: 'Disk full',
    apply: ({faults}, isOn) => faults.setDiskFull(isOn),
  },
  {
    group: 'System',
    label: 'Read error at launch',
    apply: ({faults}, isOn) => faults.setReadError(isOn),
  },
];
