import { AdapterError } from '../../domain/AdapterError';

export function throwIfCancelled(signal) {
  if (signal?.aborted) {
    throw new AdapterError('cancelled');
  }
}

/** Settles like `promise`, or rejects with `cancelled` when `signal` aborts. */
export async function awaitUnlessCancelled(promise, signal) {
  let handleAbort;
  try {
    const value = await new Promise((resolve, reject) => {
      handleAbort = () => reject(new AdapterError('cancelled'));
      signal?.addEventListener('abort', handleAbort);
      promise.then(resolve, reject);
      throwIfCancelled(signal);
    });
    throwIfCancelled(signal);
    return value;
  } finally {
    signal?.removeEventListener('abort', handleAbort);
  }
}
