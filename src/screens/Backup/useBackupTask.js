import {useEffect, useRef, useState} from 'react';

import {useServices} from '../../hooks/useServices';

/**
 * Runs the long steps of an export or import, one at a time, with the screen kept on.
 * `task` is null, or `{stage, percentage, isCancelling}` while a step runs.
 */
export function useBackupTask() {
  const {device} = useServices();
  const [task, setTask] = useState(null);
  const controllerRef = useRef(null);
  const updateTask = fields =>
    setTask(current => current && {...current, ...fields});

  useEffect(() => () => controllerRef.current?.abort(), []);

  /**
   * Resolves to the result of `runStep({signal, onProgress})`, or to null when it is cancelled.
   * @param {'exporting' | 'checking' | 'restoring'} stage
   */
  async function runTask(stage, runStep) {
    const controller = new AbortController();
    const {signal} = controller;
    controllerRef.current = controller;
    setTask({stage, percentage: 0, isCancelling: false});
    device.setKeepAwake(true);
    try {
      return await runStep({
        signal,
        onProgress: percentage => updateTask({percentage}),
      });
    } catch (error) {
      if (signal.aborted) {
        return null;
      }
      throw error;
    } finally {
      device.setKeepAwake(false);
      setTask(null);
    }
  }

  function cancelTask() {
    controllerRef.current.abort();
    updateTask({isCancelling: true});
  }

  return {task, runTask, cancelTask};
}
