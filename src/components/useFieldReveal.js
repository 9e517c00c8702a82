import {useRef} from 'react';

import {spacing} from '../theme';

/**
 * Keeps a focused multiline field and its error in view while the keyboard
 * shrinks the scroll view or the text grows. Spread `scrollViewProps` on the
 * scroll view, `frameProps` on a `View` around the field and `inputProps` on the field.
 */
export function useFieldReveal() {
  const scrollViewRef = useRef(null);
  const frameRef = useRef(null);
  const viewport = useRef({offset: 0, height: 0}).current;
  const isFocusedRef = useRef(false);

  function revealField() {
    if (!isFocusedRef.current) {
      return;
    }
    const contentView = scrollViewRef.current.getInnerViewRef();
    frameRef.current.measureLayout(contentView, (_x, top, _width, height) => {
      const minOffset = top + height + spacing.sm - viewport.height;
      if (minOffset > viewport.offset) {
        scrollViewRef.current?.scrollTo({y: minOffset});
      }
    });
  }

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onScroll({nativeEvent}) {
        viewport.offset = nativeEvent.contentOffset.y;
      },
      onLayout({nativeEvent}) {
        viewport.height = nativeEvent.layout.height;
        revealField();
      },
    },
    frameProps: {ref: frameRef, collapsable: false, onLayout: revealField},
    inputProps: {
      onFocus() {
        isFocusedRef.current = true;
        revealField();
      },
      onBlur() {
        isFocusedRef.current = false;
      },
    },
  };
}
