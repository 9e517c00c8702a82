import {act, renderHook} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useBottomInset} from '../../src/components/useBottomInset';

const BOTTOM_INSET = 34;

const emitKeyboardEvent = eventName =>
  act(() => DeviceEventEmitter.emit(eventName, {endCoordinates: {}}));

beforeEach(() => {
  useSafeAreaInsets.mockReturnValue({bottom: BOTTOM_INSET});
  // The first use of `Keyboard` subscribes it to the native events.
  renderHook(useBottomInset);
  emitKeyboardEvent('keyboardDidShow');
});

test('is 0 in a view that mounts while the keyboard is open', () => {
  const {result} = renderHook(useBottomInset);

  expect(result.current).toBe(0);
});

test('returns in a view that mounts while the keyboard closes', () => {
  emitKeyboardEvent('keyboardWillHide');
  const {result} = renderHook(useBottomInset);

  emitKeyboardEvent('keyboardDidHide');

  expect(result.current).toBe(BOTTOM_INSET);
});
