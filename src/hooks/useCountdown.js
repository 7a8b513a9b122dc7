import { useEffect, useReducer } from 'react';

const SECOND_MS = 1000;

/**
 * Returns the whole seconds left until `deadlineMs` (Unix time), and renders
 * again as they change. Returns 0 once it has passed or when it is null.
 */
export function useCountdown(deadlineMs) {
  const [tickCount, addTick] = useReducer(count => count + 1, 0);
  const remainingMs = Math.max(0, (deadlineMs ?? 0) - Date.now());

  useEffect(() => {
    if (remainingMs === 0) {
      return undefined;
    }
    const timeoutId = setTimeout(addTick, remainingMs % SECOND_MS || SECOND_MS);
    return () => clearTimeout(timeoutId);
  }, [remainingMs, tickCount]);

  return Math.ceil(remainingMs / SECOND_MS);
}
