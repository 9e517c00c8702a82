function createAbortError() {
  return Object.assign(new Error('The operation was cancelled by its signal'), {
    name: 'AbortError',
  });
}

/** @param {AbortSignal} [signal] */
export function assertNotCancelled(signal) {
  if (signal?.aborted) {
    throw createAbortError();
  }
}

/** Settles as `promise` does, or rejects as soon as `signal` aborts. */
export function rejectOnCancel(promise, signal) {
  return new Promise((resolve, reject) => {
    signal?.addEventListener('abort', () => reject(createAbortError()));
    promise.then(resolve, reject);
  });
}
