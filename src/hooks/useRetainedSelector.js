import {useState} from 'react';
import {useSelector} from 'react-redux';

/**
 * Returns `record`, or the last one after it is deleted, so that its screen can
 * still render while it animates away.
 */
export function useRetainedRecord(record) {
  const [lastRecord, setLastRecord] = useState(record);
  if (record && record !== lastRecord) {
    setLastRecord(record);
  }
  return record ?? lastRecord;
}

/** Like `useSelector`, but keeps a deleted record; see `useRetainedRecord`. */
export function useRetainedSelector(selectRecord) {
  return useRetainedRecord(useSelector(selectRecord));
}
