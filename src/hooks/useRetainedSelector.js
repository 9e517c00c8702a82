import {useState} from 'react';
import {useSelector} from 'react-redux';

/**
 * Like `useSelector`, but keeps the last record after it is deleted, so that
 * its screen can still render while it animates away.
 */
export function useRetainedSelector(selectRecord) {
  const record = useSelector(selectRecord);
  const [lastRecord, setLastRecord] = useState(record);
  if (record && record !== lastRecord) {
    setLastRecord(record);
  }
  return record ?? lastRecord;
}
