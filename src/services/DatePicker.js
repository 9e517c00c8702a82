import DateTimePicker from '@react-native-community/datetimepicker';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {useEffect, useMemo, useRef} from 'react';
import {Platform} from 'react-native';

export function DatePicker({onChange, onDismiss, value}) {
  const callbacksRef = useRef({onChange, onDismiss});
  useEffect(() => {
    callbacksRef.current = {onChange, onDismiss};
  });

  // Android resets the open dialog whenever a handler's identity changes.
  const handlers = useMemo(
    () => ({
      onValueChange: (_event, date) =>
        callbacksRef.current.onChange(format(date, 'yyyy-MM-dd')),
      onDismiss: () => callbacksRef.current.onDismiss(),
    }),
    [],
  );

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={parseISO(value)}
      {...handlers}
    />
  );
}
