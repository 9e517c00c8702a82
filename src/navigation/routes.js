import {HomeScreen} from '../screens/Home/HomeScreen';

/** The screens of the stack by route name. The first one is shown at launch. */
export const ROUTES = {
  Home: HomeScreen,
};
