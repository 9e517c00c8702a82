import {AnnotateScreen} from '../screens/Annotate/AnnotateScreen';
import {CameraScreen} from '../screens/Camera/CameraScreen';
import {HomeScreen} from '../screens/Home/HomeScreen';
import {NewJobScreen} from '../screens/NewJob/NewJobScreen';
import {PhotoViewerScreen} from '../screens/PhotoViewer/PhotoViewerScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {UnlockScreen} from '../screens/Unlock/UnlockScreen';

/** The screens of the stack by route name. The first one is shown at launch. */
export const ROUTES = {
  Home: HomeScreen,
  Annotate: AnnotateScreen,
  Camera: CameraScreen,
  PhotoViewer: PhotoViewerScreen,
  NewJob: NewJobScreen,
  Settings: SettingsScreen,
  Unlock: UnlockScreen,
};
