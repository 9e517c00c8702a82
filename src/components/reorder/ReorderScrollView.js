import {createContext, useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import {ScreenScrollView} from '../ScreenScrollView';

export const ReorderScrollContext = createContext(null);

/** A `ScreenScrollView` that scrolls while a row of a `ReorderList` in it is dragged to its edge. */
export function ReorderScrollView(scrollViewProps) {
  const viewportRef = useRef(null);
  const scrollViewRef = useRef(null);
  const offsetRef = useRef(0);
  const contentHeightRef = useRef(0);

  const scroller = useMemo(
    () => ({
      /** `top` and `bottom` are window coordinates. */
      measure: onMeasure =>
        viewportRef.current.measureInWindow((_x, top, _width, height) =>
          onMeasure({
            top,
            bottom: top + height,
            offset: offsetRef.current,
            maxOffset: Math.max(0, contentHeightRef.current - height),
          }),
        ),
      scrollTo: y => scrollViewRef.current.scrollTo({y, animated: false}),
      scrollToEnd: () => scrollViewRef.current.scrollToEnd(),
    }),
    [],
  );

  return (
    <ReorderScrollContext value={scroller}>
      <View ref={viewportRef} collapsable={false} style={styles.viewport}>
        <ScreenScrollView
          {...scrollViewProps}
          ref={scrollViewRef}
          onScroll={({nativeEvent}) => {
            offsetRef.current = nativeEvent.contentOffset.y;
          }}
          onContentSizeChange={(_width, height) => {
            contentHeightRef.current = height;
          }}
        />
      </View>
    </ReorderScrollContext>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1},
});
