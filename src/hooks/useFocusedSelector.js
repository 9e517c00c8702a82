import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useSelector, useStore} from 'react-redux';

/**
 * Like `useSelector`, but while another screen covers this one it returns the
 * last value and does not call `selectValue`, so a long list costs an edit nothing.
 * @param {(state: object) => any} selectValue Must return the same reference for the same state.
 */
export function useFocusedSelector(selectValue) {
  const isFocused = useIsFocused();
  const store = useStore();
  const [lastValue, setLastValue] = useState(() =>
    selectValue(store.getState()),
  );
  const value = useSelector(state =>
    isFocused ? selectValue(state) : lastValue,
  );
  if (value !== lastValue) {
    setLastValue(value);
  }
  return value;
}
