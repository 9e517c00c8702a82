import '../../src/languages/i18n';

import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';

import {SheetProvider} from '../../src/components/sheets/SheetProvider';
import {LibraryContext} from '../../src/hooks/useLibrary';
import {ServicesContext} from '../../src/hooks/useServices';
import {createTestServices} from './createTestLibrary';

const Stack = createStackNavigator();
const SCREEN_OPTIONS = {headerShown: false, animation: 'none'};

// The stack starts a transition in an animation frame, after the `act` that navigated.
global.requestAnimationFrame = callback =>
  setTimeout(() => act(() => void callback(Date.now())));

/** Stands in for a screen that a test only navigates to. */
export const BlankScreen = () => null;

/** For a press that starts file I/O, whose updates a `findBy` query or `waitFor` must await. */
export const pressWithoutFlush = name =>
  fireEvent.press(screen.getByRole('button', {name}));

/** Does not wait for the handler's promise, which a sheet keeps pending until it closes. */
export const press = (name, role = 'button') =>
  act(async () => {
    fireEvent.press(screen.getByRole(role, {name}));
  });

export const typeText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

/**
 * Renders a stack of `routes`, the first one on top, over a seeded library.
 * @param {(services: object) => Promise<object>} options.seed A function of dev/sampleData.
 * @returns The result of `seed`, with `services`, `navigation` and `navigate`.
 */
export async function renderScreens(routes, {seed}) {
  const services = createTestServices();
  const library = await seed(services);
  const navigation = createNavigationContainerRef();
  render(
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <LibraryContext value={library}>
          <Provider store={library.store}>
            <SheetProvider>
              <NavigationContainer ref={navigation}>
                <Stack.Navigator
                  detachInactiveScreens={false}
                  screenOptions={SCREEN_OPTIONS}>
                  {Object.entries(routes).map(([name, component]) => (
                    <Stack.Screen
                      key={name}
                      name={name}
                      component={component}
                    />
                  ))}
                </Stack.Navigator>
              </NavigationContainer>
            </SheetProvider>
          </Provider>
        </LibraryContext>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  await act(async () => {});
  const navigate = (name, params) =>
    act(async () => navigation.navigate(name, params));
  return {...library, services, navigation, navigate};
}
