import { DRIVER_EMAIL } from '../../dev/scenarios/accountSetup';
import {
  requestSignInCode,
  signIn,
} from '../../src/store/thunks/accountThunks';
import { advanceTimers } from './launchStore';

/** Enough fake time for a few requests to the in-memory backend. */
export const RESPONSE_MS = 500;

/** Advances fake time, and resolves to the value or the error of `promise`. */
export async function settleRequest(promise, durationMs = RESPONSE_MS) {
  const outcome = promise.catch(error => error);
  await advanceTimers(durationMs);
  return outcome;
}

export async function signInWithCode(
  { store, controls },
  email = DRIVER_EMAIL,
) {
  await settleRequest(store.dispatch(requestSignInCode(email)));
  const [{ code }] = controls.listMail();
  return settleRequest(store.dispatch(signIn({ email, code })));
}
