import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {radius, shadows, sizes, spacing} from '../../theme';
import {Icon} from '../Icon';

export const ROW_GAP = spacing.sm;

/** Shorter than the distance at which the scroll view would take the touch. */
const ACTIVATION_DISTANCE = 2;
const SHIFT_ANIMATION = {duration: 140};
const ACTION_STEPS = {moveUp: -1, moveDown: 1};

/** Returns how far the row at `index` moves to make room for the dragged row. */
function getRowShift(index, {fromIndex, toIndex, height}) {
  'worklet';
  if (index > fromIndex && index <= toIndex) {
    return -height;
  }
  return index < fromIndex && index >= toIndex ? height : 0;
}

function DragHandle({index, rowCount, label, drag, onMove}) {
  const {t} = useTranslation();
  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: ACTIVATION_DISTANCE,
    onActivate: event => drag.startDrag(index, event.absoluteY),
    onUpdate: event => drag.updateDrag(index, event.absoluteY),
    onDeactivate: event => drag.endDrag(index, {isCancelled: event.canceled}),
  });
  const actionNames = [
    index > 0 && 'moveUp',
    index < rowCount - 1 && 'moveDown',
  ].filter(Boolean);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={t('common.reorder.handle', {name: label})}
        accessibilityActions={actionNames.map(name => ({
          name,
          label: t(`common.reorder.${name}`),
        }))}
        onAccessibilityAction={({nativeEvent}) =>
          onMove(index + ACTION_STEPS[nativeEvent.actionName])
        }
        style={styles.handle}>
        <Icon
          icon={GripVertical}
          color={drag.activeIndex === index ? 'accent' : 'textMuted'}
          size={sizes.largeIcon}
        />
      </View>
    </GestureDetector>
  );
}

/** One row of a `ReorderList`. `drag` is the result of `useRowDrag`. */
export function ReorderRow({renderContent, ...handleProps}) {
  const {index, drag} = handleProps;
  const {offset, order} = drag;
  const shift = useSharedValue(0);

  useAnimatedReaction(
    () => order.value && getRowShift(index, order.value),
    targetShift => {
      shift.value =
        targetShift === null ? 0 : withTiming(targetShift, SHIFT_ANIMATION);
    },
  );
  const animatedStyle = useAnimatedStyle(() => {
    const isDragged = order.value?.fromIndex === index;
    return {transform: [{translateY: isDragged ? offset.value : shift.value}]};
  });

  return (
    <Animated.View
      onLayout={({nativeEvent}) =>
        drag.setRowHeight(index, nativeEvent.layout.height)
      }
      style={[drag.activeIndex === index && styles.dragged, animatedStyle]}>
      {renderContent(<DragHandle {...handleProps} />)}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dragged: {
    zIndex: 1,
    borderRadius: radius.card,
    boxShadow: shadows.floating,
  },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
