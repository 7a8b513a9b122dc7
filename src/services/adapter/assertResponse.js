import { AdapterError } from '../../domain/AdapterError';

/** Throws invalidResponse when a well-formed result contradicts its request. */
export function assertResponse(condition, message) {
  if (!condition) {
    throw new AdapterError('invalidResponse', {
      mayHaveExecuted: true,
      cause: new Error(message),
    });
  }
}
