import {createNavigationContainerRef} from '@react-navigation/native';
import {createRoot} from 'react-dom/client';
import {AccessibilityInfo} from 'react-native';
import {App} from '../../App';
import {applySafeAreaInsets} from './applySafeAreaInsets';
import {applyTextScale} from './applyTextScale';
import {loadFonts} from './fonts';
import {callRemote, waitForStorageIdle} from './remote';
import {createPreviewServices} from './services/createPreviewServices';

// react-native-web lacks this method, which moves a screen reader's focus.
AccessibilityInfo.sendAccessibilityEvent = () => {};

async function startApp() {
  const configuration = await callRemote('preview', 'getConfiguration');
  await loadFonts(configuration.fontFileNames);
  applySafeAreaInsets();
  applyTextScale(configuration.textScale);
  const services = createPreviewServices(configuration);
  const navigationRef = createNavigationContainerRef();

  // For the end-to-end harness and the browser's console.
  window.preview = {services, navigationRef, waitForStorageIdle};
  createRoot(document.getElementById('root')).render(
    <App services={services} navigationRef={navigationRef} />,
  );
}

startApp();
