import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, radius, spacing} from '../theme';
import {ActionPanel} from './ActionPanel';
import {Screen} from './Screen';
import {useLayout} from './useLayout';

const SIDE_PANEL_WIDTH = 300;

/**
 * A screen that gives a photo all the space that `header` and `controls` leave.
 * In landscape the controls are beside the photo.
 */
export function PhotoWorkspace({header, controls, children}) {
  const {isLandscape} = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <Screen background="cameraBackground">
      {header}
      <View
        style={[
          styles.fill,
          isLandscape && [
            styles.row,
            {paddingBottom: Math.max(insets.bottom, spacing.sm)},
          ],
        ]}>
        <View style={styles.fill}>{children}</View>
        {isLandscape ? (
          <ScrollView
            style={styles.sidePanel}
            contentContainerStyle={styles.sidePanelContent}>
            {controls}
          </ScrollView>
        ) : (
          <ActionPanel>{controls}</ActionPanel>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, minWidth: 0},
  row: {flexDirection: 'row', gap: spacing.lg, paddingHorizontal: spacing.lg},
  sidePanel: {
    flexGrow: 0,
    alignSelf: 'center',
    width: SIDE_PANEL_WIDTH,
    maxHeight: '100%',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  sidePanelContent: {gap: spacing.md, padding: spacing.lg},
});
