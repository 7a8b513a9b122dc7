import { addListener } from '@reduxjs/toolkit';

/** Resolves true once `predicate(state)` holds, or false after `timeoutMs`. */
export function waitForState(predicate, timeoutMs) {
  return async (dispatch, getState, { clock }) => {
    if (predicate(getState())) {
      return true;
    }
    return new Promise(resolve => {
      const timeoutId = clock.setTimeout(() => settleWait(false), timeoutMs);
      const unsubscribe = dispatch(
        addListener({
          predicate: (action, state) => predicate(state),
          effect: () => settleWait(true),
        }),
      );

      function settleWait(isSatisfied) {
        clock.clearTimeout(timeoutId);
        unsubscribe();
        resolve(isSatisfied);
      }
    });
  };
}
