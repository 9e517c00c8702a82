import DateTimePicker from '@react-native-community/datetimepicker';
import {parseISO} from 'date-fns/parseISO';
import {useEffect, useMemo, useRef} from 'react';
import {Platform} from 'react-native';
import {colors} from '../theme';
import {toCalendarDate} from '../utils/dates';

export function DatePicker({onChange, onDismiss, value}) {
  const callbacksRef = useRef({onChange, onDismiss});
  useEffect(() => {
    callbacksRef.current = {onChange, onDismiss};
  });

  // Android resets the open dialog whenever a handler's identity changes.
  const handlers = useMemo(
    () => ({
      onValueChange: (_event, date) =>
        callbacksRef.current.onChange(toCalendarDate(date)),
      onDismiss: () => callbacksRef.current.onDismiss(),
    }),
    [],
  );

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={parseISO(value)}
      accentColor={colors.accent}
      {...handlers}
    />
  );
}
