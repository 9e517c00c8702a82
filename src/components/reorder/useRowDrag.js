import {useContext, useEffect, useLayoutEffect, useRef, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';

import {ReorderScrollContext} from './ReorderScrollView';
import {getAutoScrollOffset, getDragPosition} from './dragGeometry';

/** A late frame must not make the screen jump. */
const MAX_FRAME_MS = 50;

/**
 * Tracks the drag of one row. React renders only when the drag starts and
 * ends; in between, the rows follow the shared values `offset` and `order`.
 */
export function useRowDrag({keys, gap, onMove}) {
  const scroller = useContext(ReorderScrollContext);
  const heightsByKey = useRef(new Map()).current;
  const sessionRef = useRef(null);
  const [activeIndex, setActiveIndex] = useState(null);
  const offset = useSharedValue(0);
  const order = useSharedValue(null);

  // The rows lose their displacement with the render that reorders them.
  useLayoutEffect(() => {
    if (activeIndex === null) {
      order.value = null;
      offset.value = 0;
    }
  }, [activeIndex, order, offset]);

  useEffect(() => () => cancelAnimationFrame(sessionRef.current?.frameId), []);

  function updatePosition(session) {
    const {heights, fromIndex} = session;
    const distance = session.pointerY - session.startY + session.scrollDistance;
    const position = getDragPosition({heights, fromIndex, distance});
    offset.value = position.offset;
    session.overshoot = distance - position.offset;
    if (position.toIndex !== session.toIndex) {
      session.toIndex = position.toIndex;
      order.value = {
        fromIndex,
        toIndex: position.toIndex,
        height: heights[fromIndex],
      };
    }
  }

  function scheduleAutoScroll(session, viewport, previousTime) {
    session.frameId = requestAnimationFrame(time => {
      const scrollOffset = getAutoScrollOffset({
        viewport,
        pointerY: session.pointerY,
        elapsedMs: Math.min(time - (previousTime ?? time), MAX_FRAME_MS),
      });
      const step = scrollOffset - viewport.offset;
      const isPastListEnd = step * session.overshoot > 0;
      if (step !== 0 && !isPastListEnd) {
        viewport.offset = scrollOffset;
        session.scrollDistance += step;
        scroller.scrollTo(scrollOffset);
        updatePosition(session);
      }
      scheduleAutoScroll(session, viewport, time);
    });
  }

  function startDrag(fromIndex, pointerY) {
    if (sessionRef.current) {
      return;
    }
    const session = {
      fromIndex,
      heights: keys.map(key => heightsByKey.get(key) + gap),
      startY: pointerY,
      pointerY,
      scrollDistance: 0,
    };
    sessionRef.current = session;
    setActiveIndex(fromIndex);
    updatePosition(session);
    scroller?.measure(viewport => {
      if (sessionRef.current === session) {
        scheduleAutoScroll(session, viewport);
      }
    });
  }

  function updateDrag(index, pointerY) {
    const session = sessionRef.current;
    if (session?.fromIndex === index) {
      session.pointerY = pointerY;
      updatePosition(session);
    }
  }

  function endDrag(index, {isCancelled}) {
    const session = sessionRef.current;
    if (session?.fromIndex !== index) {
      return;
    }
    cancelAnimationFrame(session.frameId);
    sessionRef.current = null;
    setActiveIndex(null);
    if (!isCancelled && session.toIndex !== index) {
      onMove(index, session.toIndex);
    }
  }

  return {
    activeIndex,
    offset,
    order,
    setRowHeight: (index, height) => heightsByKey.set(keys[index], height),
    startDrag,
    updateDrag,
    endDrag,
  };
}
