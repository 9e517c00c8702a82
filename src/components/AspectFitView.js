import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

/**
 * Fills its parent and centres the largest box of `aspectRatio` (width / height) in it.
 * @param {(size: {width, height}, bounds: {width, height}) => React.ReactNode} props.children
 *   Renders the box at `size`; `bounds` is the whole area.
 */
export function AspectFitView({aspectRatio, children}) {
  const [bounds, setBounds] = useState(null);

  function handleLayout({nativeEvent: {layout}}) {
    // A screen that is covered by another reports an empty layout.
    if (layout.width > 0 && layout.height > 0) {
      setBounds({width: layout.width, height: layout.height});
    }
  }

  function renderBox() {
    const width = Math.min(bounds.width, bounds.height * aspectRatio);
    return children({width, height: width / aspectRatio}, bounds);
  }

  return (
    <View onLayout={handleLayout} style={styles.area}>
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        {bounds && renderBox()}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {flex: 1, overflow: 'hidden'},
  content: {alignItems: 'center', justifyContent: 'center'},
});
