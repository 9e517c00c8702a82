import {ScrollView, StyleSheet, View} from 'react-native';

import {ActionPanel} from '../../components/ActionPanel';
import {useLayout} from '../../components/useLayout';
import {colors, radius, spacing} from '../../theme';

const SIDEBAR_WIDTH = 400;

/** Puts the controls above and below the pages, or beside them in a wide landscape window. */
export function PreviewLayout({controls, pages, actions}) {
  const {isWide, isLandscape} = useLayout();
  const hasSidebar = isWide && isLandscape;
  const controlList = (
    <ScrollView
      style={hasSidebar ? styles.fill : styles.topControls}
      contentContainerStyle={[
        styles.controls,
        hasSidebar && styles.sidebarControls,
      ]}>
      {controls}
    </ScrollView>
  );
  const actionPanel = <ActionPanel>{actions}</ActionPanel>;
  // The pages keep their position in the tree, so rotating does not reload them.
  return (
    <View style={[styles.fill, hasSidebar && styles.row]}>
      <View style={styles.fill}>
        {!hasSidebar && controlList}
        <View style={styles.fill}>{pages}</View>
      </View>
      {hasSidebar ? (
        <View style={styles.sidebar}>
          {controlList}
          {actionPanel}
        </View>
      ) : (
        actionPanel
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  sidebar: {
    width: SIDEBAR_WIDTH,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderTopLeftRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  sidebarControls: {paddingVertical: spacing.lg},
  topControls: {flexGrow: 0, maxHeight: '55%', marginBottom: spacing.sm},
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
