import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors} from '../theme';

/**
 * The frame of a screen: clear of the status bar and the side insets.
 * `ActionPanel`, or else the scrolling content, clears the bottom inset.
 */
export function Screen({background = 'background', children}) {
  // `SafeAreaView` measures its own position, so it jumps during a transition.
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.fill,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          backgroundColor: colors[background],
        },
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
