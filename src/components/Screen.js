import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {colors} from '../theme';

/**
 * The frame of a screen: clear of the status bar, the side insets and the
 * keyboard. `ActionPanel`, or else the scrolling content, clears the bottom inset.
 */
export function Screen({background = 'background', children}) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, {backgroundColor: colors[background]}]}>
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
