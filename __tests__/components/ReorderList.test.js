import '../../src/languages/i18n';

import {fireEvent, render, screen} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {ReorderList} from '../../src/components/reorder/ReorderList';
import {
  getAutoScrollOffset,
  getDragPosition,
} from '../../src/components/reorder/dragGeometry';

function renderList() {
  const onMove = jest.fn();
  render(
    <GestureHandlerRootView>
      <ReorderList
        items={['Kitchen', 'Bathroom', 'Hallway']}
        getItemKey={name => name}
        getItemLabel={name => name}
        renderItem={(_name, {handle}) => handle}
        onMove={onMove}
      />
    </GestureHandlerRootView>,
  );
  return {onMove};
}

const getHandle = name => screen.getByLabelText(`Reorder ${name}`);

describe('screen-reader actions', () => {
  test.each([
    ['moveUp', 0],
    ['moveDown', 2],
  ])('%s moves the middle row to index %i', (actionName, expectedIndex) => {
    const {onMove} = renderList();

    fireEvent(getHandle('Bathroom'), 'accessibilityAction', {
      nativeEvent: {actionName},
    });

    expect(onMove.mock.calls).toEqual([[1, expectedIndex]]);
  });

  test.each([
    ['Kitchen', 'Move down'],
    ['Hallway', 'Move up'],
  ])('the end row %s offers only "%s"', (name, expectedLabel) => {
    renderList();

    const {accessibilityActions} = getHandle(name).props;

    expect(accessibilityActions.map(({label}) => label)).toEqual([
      expectedLabel,
    ]);
  });
});

describe('getDragPosition', () => {
  const heights = [40, 60, 100, 40];

  test.each([
    [49, 1],
    [51, 2],
    [121, 3],
    [-19, 1],
    [-21, 0],
  ])('a drag of %i from index 1 ends at index %i', (distance, toIndex) => {
    expect(getDragPosition({heights, fromIndex: 1, distance})).toEqual({
      offset: distance,
      toIndex,
    });
  });

  test('keeps the row within the list', () => {
    expect(getDragPosition({heights, fromIndex: 1, distance: 900})).toEqual({
      offset: 140,
      toIndex: 3,
    });
  });
});

describe('getAutoScrollOffset', () => {
  const viewport = {top: 100, bottom: 700, offset: 50, maxOffset: 65};

  test.each([
    ['keeps the offset in the middle', 400, 10, 50],
    ['scrolls up at the top edge', 100, 10, 40],
    ['scrolls down at the bottom edge', 700, 10, 60],
    ['stops at the end of the content', 700, 50, 65],
  ])('%s', (_name, pointerY, elapsedMs, expectedOffset) => {
    expect(getAutoScrollOffset({viewport, pointerY, elapsedMs})).toBe(
      expectedOffset,
    );
  });
});
