import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {colors} from '../theme';

/**
 * The frame of a screen: clear of the status bar and the side insets.
 * `ActionPanel`, or else the scrolling content, clears the bottom inset.
 */
export function Screen({background = 'background', children}) {
  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={[styles.fill, {backgroundColor: colors[background]}]}>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
