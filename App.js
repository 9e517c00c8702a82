import './src/languages/i18n';

import {KeyboardAvoidingView, StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ErrorBoundary} from './src/app/ErrorBoundary';
import {LibraryLifecycle} from './src/app/LibraryLifecycle';
import {LibraryProvider} from './src/app/LibraryProvider';
import {PurchaseLifecycle} from './src/app/PurchaseLifecycle';
import {StorageBanner} from './src/app/StorageBanner';
import {usePurchaseUpdates} from './src/app/usePurchaseUpdates';
import {SheetProvider} from './src/components/sheets/SheetProvider';
import {ToastHost} from './src/components/toast';
import {ServicesContext} from './src/hooks/useServices';
import {AppNavigator} from './src/navigation/AppNavigator';
import {colors} from './src/theme';

/**
 * @param props.services See docs/services.md.
 * @param [props.navigationRef] Receives the navigation container.
 */
export function App({services, navigationRef}) {
  const purchaseUpdates = usePurchaseUpdates(services.billing);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        {/* One for the app: a view that mounts while the keyboard is open gets no keyboard event. */}
        <KeyboardAvoidingView behavior="padding" style={styles.root}>
          <ServicesContext value={services}>
            <LibraryProvider>
              <LibraryLifecycle />
              <PurchaseLifecycle {...purchaseUpdates} />
              <ErrorBoundary>
                <SheetProvider>
                  <StorageBanner>
                    <AppNavigator ref={navigationRef} />
                  </StorageBanner>
                </SheetProvider>
              </ErrorBoundary>
            </LibraryProvider>
          </ServicesContext>
        </KeyboardAvoidingView>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});
