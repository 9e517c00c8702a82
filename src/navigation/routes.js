import {HomeScreen} from '../screens/Home/HomeScreen';
import {NewJobScreen} from '../screens/NewJob/NewJobScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';

/** The screens of the stack by route name. The first one is shown at launch. */
export const ROUTES = {
  Home: HomeScreen,
  NewJob: NewJobScreen,
  Settings: SettingsScreen,
};
