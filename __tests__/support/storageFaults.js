export const STORAGE_FAULTS = [
  [
    'termination',
    (faults, operationCount) => faults.terminateAfter(operationCount),
  ],
  [
    'a full disk',
    (faults, operationCount) => faults.fillDiskAfter(operationCount),
  ],
];

/**
 * Runs `runOperation` once for each storage operation that it performs, with the
 * fault injected at that operation, and once more without a fault.
 * @param {() => Promise<object>} options.createLibrary Returns a fresh test library.
 * @returns {Promise<{original: object, restarted: object}[]>} The libraries before and after each restart.
 */
export async function injectFaultAtEachOperation({
  createLibrary,
  injectFault,
  runOperation,
}) {
  const results = [];
  for (
    let allowedCount = 0, isComplete = false;
    !isComplete;
    allowedCount += 1
  ) {
    const original = await createLibrary();
    const {faults} = original.services;
    const initialCount = faults.getOperationCount();
    injectFault(faults, allowedCount);
    await runOperation(original).catch(() => {});
    isComplete =
      !faults.isTerminated() &&
      faults.getOperationCount() - initialCount <= allowedCount;
    original.services.dispose();
    results.push({original, restarted: await original.restart()});
  }
  return results;
}
