import {createContext, useImperativeHandle, useMemo, useRef} from 'react';
import {ScrollView} from 'react-native';

import {spacing} from '../theme';

/** Holds `{setFocusedFrame, revealFocusedFrame}` for `TextField`, or null outside a `FormScrollView`. */
export const FieldRevealContext = createContext(null);

/**
 * A `ScrollView` that keeps its focused `TextField` and that field's error in
 * view while the keyboard shrinks it or the text grows.
 */
export function FormScrollView({ref, onScroll, onLayout, ...scrollViewProps}) {
  const scrollViewRef = useRef(null);
  const focusedFrameRef = useRef(null);
  const viewport = useRef({offset: 0, height: 0}).current;
  useImperativeHandle(ref, () => scrollViewRef.current, []);

  const fieldReveal = useMemo(() => {
    function revealFocusedFrame() {
      if (!focusedFrameRef.current || viewport.height === 0) {
        return;
      }
      const contentView = scrollViewRef.current.getInnerViewRef();
      focusedFrameRef.current.measureLayout(
        contentView,
        (_x, top, _width, height) => {
          const minOffset = top + height + spacing.sm - viewport.height;
          if (minOffset > viewport.offset) {
            scrollViewRef.current?.scrollTo({y: minOffset});
          }
        },
      );
    }
    function setFocusedFrame(frame) {
      focusedFrameRef.current = frame;
      revealFocusedFrame();
    }
    return {setFocusedFrame, revealFocusedFrame};
  }, [viewport]);

  return (
    <FieldRevealContext value={fieldReveal}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={event => {
          viewport.offset = event.nativeEvent.contentOffset.y;
          onScroll?.(event);
        }}
        onLayout={event => {
          viewport.height = event.nativeEvent.layout.height;
          fieldReveal.revealFocusedFrame();
          onLayout?.(event);
        }}
        {...scrollViewProps}
      />
    </FieldRevealContext>
  );
}
