/** Settles like `promise`, or resolves null after `timeoutMs`. */
export function awaitWithTimeout(promise, clock, timeoutMs) {
  return new Promise((resolve, reject) => {
    const timeoutId = clock.setTimeout(() => resolve(null), timeoutMs);
    promise.finally(() => clock.clearTimeout(timeoutId)).then(resolve, reject);
  });
}

/** Wraps `callback` to drop the calls within `intervalMs` after one that ran. */
export function throttleCalls(callback, clock, intervalMs) {
  let lastCalledAt = -Infinity;

  return (...args) => {
    // The difference is negative after the phone's clock was set back.
    if (Math.abs(clock.now() - lastCalledAt) >= intervalMs) {
      lastCalledAt = clock.now();
      callback(...args);
    }
  };
}

/** Lets touches, samples and rendering run between the slices of a long task. */
export function yieldToEventLoop(clock) {
  return new Promise(resolve => clock.setTimeout(resolve, 0));
}
