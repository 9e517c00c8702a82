const DEFAULT_FREE_BYTES = 32 * 1024 ** 3;

/** How an operation uses storage, which decides the faults that apply to it. */
export const Access = {
  READ: {isMutating: false, needsSpace: false},
  MUTATE: {isMutating: true, needsSpace: false},
  WRITE: {isMutating: true, needsSpace: true},
};

export const createCodedError = (code, message) =>
  Object.assign(new Error(`${code}: ${message}`), {code});

const createFaultControls = state => ({
  setDiskFull(isDiskFull) {
    state.diskFullAtCount = isDiskFull ? 0 : Infinity;
  },
  /** Lets `operationCount` more mutating operations succeed. */
  fillDiskAfter(operationCount) {
    state.diskFullAtCount = state.operationCount + operationCount;
  },
  /** Lets `operationCount` more mutating operations succeed. */
  terminateAfter(operationCount) {
    state.terminateAtCount = state.operationCount + operationCount;
  },
  /** Undoes `terminateAfter`, as launching the app again does. */
  clearTermination() {
    state.terminateAtCount = Infinity;
    state.isTerminated = false;
  },
  setReadError(hasReadError) {
    state.hasReadError = hasReadError;
  },
  setFreeBytes(freeBytes) {
    state.freeBytes = freeBytes;
  },
  /** Makes `fileSystem.readBase64Range` return at most `length` bytes. */
  setMaxReadLength(length) {
    state.maxReadLength = length;
  },
  setDelay(operationName, milliseconds) {
    state.getOperation(operationName).delayMs = milliseconds;
  },
  failOnce(operationName, error = new Error(`${operationName} failed`)) {
    state.getOperation(operationName).errors.push(error);
  },
  isTerminated: () => state.isTerminated,
  getOperationCount: () => state.operationCount,
  getKeyValueBytesWritten: () => state.keyValueBytesWritten,
});

/**
 * Holds the injected faults of one launch. Tests use `faults`; each fake
 * declares its asynchronous operations with `defineOperation`.
 */
export function createFaultInjector() {
  const operations = new Map();
  const state = {
    diskFullAtCount: Infinity,
    terminateAtCount: Infinity,
    isTerminated: false,
    hasReadError: false,
    freeBytes: DEFAULT_FREE_BYTES,
    maxReadLength: Infinity,
    operationCount: 0,
    keyValueBytesWritten: 0,
    getOperation(name) {
      if (!operations.has(name)) {
        const knownNames = [...operations.keys()].join(', ');
        throw new Error(`Unknown operation ${name}; expected ${knownNames}`);
      }
      return operations.get(name);
    },
  };

  const isDiskFull = () => state.operationCount >= state.diskFullAtCount;

  function assertRunning(name) {
    if (state.isTerminated) {
      throw createCodedError('ETERMINATED', `${name} after termination`);
    }
  }

  function admitOperation(name, {isMutating, needsSpace}) {
    if (isMutating && state.operationCount >= state.terminateAtCount) {
      state.isTerminated = true;
    }
    assertRunning(name);
    const isOutOfSpace = needsSpace && isDiskFull();
    if (isMutating) {
      state.operationCount += 1;
    }
    if (isOutOfSpace) {
      throw createCodedError('ENOSPC', `no space left on device in ${name}`);
    }
  }

  function defineOperation(name, access, implementation) {
    const operation = {delayMs: 0, errors: []};
    operations.set(name, operation);
    return async (...args) => {
      // As on a phone, no effect is visible before the caller yields.
      await (operation.delayMs > 0 &&
        new Promise(resolve => setTimeout(resolve, operation.delayMs)));
      admitOperation(name, access);
      if (operation.errors.length > 0) {
        throw operation.errors.shift();
      }
      return implementation(...args);
    };
  }

  return {
    faults: createFaultControls(state),
    state,
    assertRunning,
    defineOperation,
    isDiskFull,
  };
}
