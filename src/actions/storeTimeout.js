export const STORE_TIMEOUT_MS = 15000;
const TICK_MS = 500;

/**
 * Settles as `request` does, or rejects with code `offline` after `STORE_TIMEOUT_MS`.
 * @param {() => boolean} [shouldCountTime] The timeout is paused while it returns false.
 */
export function applyStoreTimeout(request, shouldCountTime = () => true) {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    let elapsedMs = 0;
    timer = setInterval(() => {
      elapsedMs += shouldCountTime() ? TICK_MS : 0;
      if (elapsedMs >= STORE_TIMEOUT_MS) {
        const error = new Error(`Store timeout after ${STORE_TIMEOUT_MS} ms`);
        reject(Object.assign(error, {code: 'offline'}));
      }
    }, TICK_MS);
  });
  return Promise.race([request, timeout]).finally(() => clearInterval(timer));
}
