import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useTouchDrag} from '../../components/useTouchDrag';
import {toShapePoint} from '../../domain/annotations';
import {findLabelAt} from './labelLayout';
import {MarkedPhoto} from './MarkedPhoto';
import {
  extendStroke,
  exceedsMinDragDistance,
  moveLabel,
  startStroke,
} from './strokes';

/** Returns `shapes` with the shape of `drag` in place of the label that it moves, or appended. */
function applyDrag(shapes, drag) {
  if (!drag?.shape) {
    return shapes;
  }
  return drag.label
    ? shapes.map(shape => (shape === drag.label ? drag.shape : shape))
    : [...shapes, drag.shape];
}

/**
 * Draws with `tool`. With the text tool, a drag moves a label and a touch
 * elsewhere calls `onPlaceLabel(point)`.
 */
export function DrawingCanvas({
  tool,
  color,
  shapes,
  size,
  onChange,
  onPlaceLabel,
  ...photoProps
}) {
  const {t} = useTranslation();
  const [drag, setDrag] = useState(null);
  // Touch events can arrive faster than renders, so handlers read the ref.
  const dragRef = useRef(null);

  function updateDrag(nextDrag) {
    dragRef.current = nextDrag;
    setDrag(nextDrag);
  }

  function startDrag(position) {
    updateDrag(
      tool === 'text'
        ? {label: findLabelAt(shapes, position, size), from: position}
        : {shape: startStroke({type: tool, color}, position, size)},
    );
  }

  function continueDrag(position) {
    const {label, from, shape} = dragRef.current;
    if (label) {
      const movedLabel = moveLabel(label, {from, to: position}, size);
      updateDrag({label, from, shape: movedLabel});
    } else if (shape) {
      updateDrag({shape: extendStroke(shape, position, size)});
    }
  }

  function endDrag(position) {
    const finishedDrag = dragRef.current;
    const {label, shape} = finishedDrag;
    updateDrag(null);
    if (shape && (label || exceedsMinDragDistance(shape, size))) {
      onChange(applyDrag(shapes, finishedDrag));
    } else if (!shape && !label) {
      onPlaceLabel(toShapePoint(position, size));
    }
  }

  const dragProps = useTouchDrag({
    onStart: startDrag,
    onMove: continueDrag,
    onEnd: endDrag,
    onCancel: () => updateDrag(null),
  });
  return (
    <View
      accessible
      role="img"
      aria-label={t('annotate.canvas', {count: shapes.length})}
      {...dragProps}>
      <MarkedPhoto
        shapes={applyDrag(shapes, drag)}
        size={size}
        {...photoProps}
      />
    </View>
  );
}
