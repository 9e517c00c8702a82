import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {colors} from '../theme';
import {ROUTES} from './routes';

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
  const isMotionReduced = useReducedMotion();
  const getScreenOptions = ({route}) => ({
    headerShown: false,
    cardStyle: styles.card,
    // Not 'none': the stack would then collapse a covered screen, and its list
    // would measure every row as 0 high and mount all of them.
    ...(isMotionReduced && {animation: 'fade'}),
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

const styles = StyleSheet.create({
  card: {flex: 1},
});
