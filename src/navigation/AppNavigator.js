import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';

import {colors} from '../theme';
import {ROUTES} from './routes';
import {useScreenOptions} from './useScreenOptions';

const Stack = createStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    primary: colors.accent,
  },
};

/** These screens use drags of their own, which the swipe-back gesture would take. */
const ROUTES_WITHOUT_SWIPE_BACK = ['Annotate', 'Camera', 'PhotoViewer'];

export function AppNavigator({ref}) {
  const screenOptions = useScreenOptions();
  const getScreenOptions = ({route}) => ({
    ...screenOptions,
    ...(ROUTES_WITHOUT_SWIPE_BACK.includes(route.name) && {
      gestureEnabled: false,
    }),
  });
  return (
    <NavigationContainer ref={ref} theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={getScreenOptions}>
        {Object.entries(ROUTES).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
