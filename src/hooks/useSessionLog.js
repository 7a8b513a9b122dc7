import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

/**
 * Reads a stored session's log for as long as the calling screen is mounted.
 * Logs are too large to keep in the store.
 *
 * @param readLog A thunk of src/store/thunks/sessionLogThunks.js.
 * @returns {{status: 'loading'|'loaded'|'missing', log?: object}}
 */
export function useSessionLog({ logBlobRef }, readLog) {
  const dispatch = useDispatch();
  const [result, setResult] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;

    function finishRead(outcome) {
      if (!signal.aborted) {
        setResult({ logBlobRef, ...outcome });
      }
    }

    dispatch(readLog({ logBlobRef, signal })).then(
      log => finishRead({ status: 'loaded', log }),
      () => finishRead({ status: 'missing' }),
    );
    return () => controller.abort();
  }, [dispatch, logBlobRef, readLog]);

  return result?.logBlobRef === logBlobRef ? result : { status: 'loading' };
}
