import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from './useServices';

const IDLE_STATE = { isPending: false, error: null, retryAt: null };

/**
 * Tracks one thunk at a time. `runRequest(thunk)` resolves whether it
 * succeeded. After a 429, `retryAt` is the Unix time of the next allowed try.
 */
export function useRequest() {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const [state, setState] = useState(IDLE_STATE);
  // A second call can precede the render that would report `isPending`.
  const isRunning = useRef(false);

  async function runRequest(thunk) {
    if (isRunning.current) {
      return false;
    }
    isRunning.current = true;
    setState({ ...IDLE_STATE, isPending: true });
    try {
      await dispatch(thunk);
      setState(IDLE_STATE);
      return true;
    } catch (error) {
      const retryAt = error.retryAfterMs
        ? Date.now() + error.retryAfterMs
        : null;
      setState({ isPending: false, error, retryAt });
      haptics.playFeedback('error');
      return false;
    } finally {
      isRunning.current = false;
    }
  }

  function clearError() {
    setState(({ isPending }) => ({ ...IDLE_STATE, isPending }));
  }

  return { ...state, runRequest, clearError };
}
