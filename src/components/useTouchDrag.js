import {useRef} from 'react';

/**
 * Returns the props of a view that follows one finger. `onStart`, `onMove` and
 * `onEnd` receive its `{x, y}` in that view, whose children must ignore touches.
 */
export function useTouchDrag({onStart, onMove, onEnd, onCancel}) {
  const dragRef = useRef(null);

  /** `locationX` is unreliable on Android once the finger has left the view. */
  function trackTouch({changedTouches}) {
    const {identifier, origin} = dragRef.current;
    const touch = changedTouches.find(item => item.identifier === identifier);
    if (touch) {
      dragRef.current.position = {
        x: touch.pageX - origin.x,
        y: touch.pageY - origin.y,
      };
    }
    return dragRef.current.position;
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({nativeEvent}) {
      const {identifier, locationX, locationY, pageX, pageY} = nativeEvent;
      const origin = {x: pageX - locationX, y: pageY - locationY};
      const position = {x: locationX, y: locationY};
      dragRef.current = {identifier, origin, position};
      onStart(position);
    },
    onResponderMove: ({nativeEvent}) => onMove(trackTouch(nativeEvent)),
    onResponderRelease: ({nativeEvent}) => onEnd?.(trackTouch(nativeEvent)),
    onResponderTerminate: () => onCancel?.(),
  };
}
