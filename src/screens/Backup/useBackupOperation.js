import {useRef, useState} from 'react';

import {useServices} from '../../hooks/useServices';
import {removeExpiredTemporaryDirectories} from '../../store/temporaryFiles';

/**
 * Runs one export or import at a time and keeps how it ended: `outcome` is null,
 * `{operation, result}` or `{operation, error}`.
 * @param {{export?: Function, import: Function}} flows
 */
export function useBackupOperation(flows) {
  const {fileSystem} = useServices();
  const [outcome, setOutcome] = useState(null);
  const isRunningRef = useRef(false);

  async function startOperation(operation) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setOutcome(null);
    // The app can run for days, and an earlier export may hold the space that this needs.
    await removeExpiredTemporaryDirectories(fileSystem).catch(() => {});
    try {
      setOutcome({operation, result: await flows[operation]()});
    } catch (error) {
      setOutcome({operation, error});
    }
    isRunningRef.current = false;
  }

  return {outcome, startOperation, clearOutcome: () => setOutcome(null)};
}
