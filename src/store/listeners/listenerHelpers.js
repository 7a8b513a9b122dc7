/** A listener predicate that matches when any selector's result has changed. */
export function matchChange(...selectors) {
  return (action, state, previousState) =>
    selectors.some(selector => selector(state) !== selector(previousState));
}

/** A listener predicate that matches when any selector gets a new truthy result. */
export function matchActivation(...selectors) {
  return (action, state, previousState) =>
    selectors.some(
      selector =>
        selector(state) && selector(state) !== selector(previousState),
    );
}

/** Resolves true after `delayMs`, or false as soon as the effect is cancelled. */
export async function waitForDelay({ extra: { clock }, signal }, delayMs) {
  if (!signal.aborted) {
    await new Promise(resolve => {
      const timeoutId = clock.setTimeout(endDelay, delayMs);
      signal.addEventListener('abort', endDelay);

      function endDelay() {
        clock.clearTimeout(timeoutId);
        signal.removeEventListener('abort', endDelay);
        resolve();
      }
    });
  }
  return !signal.aborted;
}
