import { ApiError } from '../../domain/ApiError';
import {
  accountDeleted,
  linkedAdaptersChanged,
  selectAccountId,
  signedIn,
  signedOut,
  signInExpired,
} from '../slices/accountSlice';
import { callAsAccount } from './accountRequestThunks';

/**
 * A token without an account record does not sign in: iOS keeps keychain items
 * after the app is uninstalled. A record without a token is an expired sign-in.
 */
export function restoreAccount() {
  return async (dispatch, getState, { accountRepository }) => {
    const account = await accountRepository.readAccount();
    if (account === null) {
      return;
    }
    // The keychain is inaccessible until the first unlock after a reboot.
    const isTokenMissing = await accountRepository.readToken(account.id).then(
      token => token === null,
      () => false,
    );
    if (isTokenMissing) {
      dispatch(signInExpired(account.email));
      return;
    }
    dispatch(signedIn(account));
    const links = await accountRepository.readLinkedAdapters(account.id);
    dispatch(linkedAdaptersChanged(links));
  };
}

export function requestSignInCode(email) {
  return (dispatch, getState, { api }) => api.requestSignInCode({ email });
}

/** Rejects with an ApiError, still signed out. */
export function signIn({ email, code }) {
  return async (dispatch, getState, { accountRepository, api }) => {
    const { account, token } = await api.verifySignInCode({ email, code });
    try {
      await accountRepository.writeSignIn({ account, token });
    } catch {
      throw new ApiError('storage');
    }
    dispatch(signedIn(account));
  };
}

/** Works offline. Rejects, still signed in, when the record cannot be deleted. */
export function signOut() {
  return async (dispatch, getState, { accountRepository, api }) => {
    const token = await accountRepository
      .readToken(selectAccountId(getState()))
      .catch(() => null);
    try {
      await accountRepository.deleteAccount();
    } catch {
      throw new ApiError('storage');
    }
    // Best effort and not awaited: a token is unusable once either side drops it.
    Promise.allSettled([
      accountRepository.deleteToken(),
      token && api.bindToken(token).signOut(),
    ]);
    dispatch(signedOut());
  };
}

/** Rejects with an ApiError unless the server confirmed the deletion. */
export function deleteAccount() {
  return async (dispatch, getState, { accountRepository }) => {
    const accountId = selectAccountId(getState());
    await dispatch(callAsAccount(accountApi => accountApi.deleteAccount()));
    dispatch(accountDeleted(accountId));
    await Promise.allSettled([
      accountRepository.deleteAccount(),
      accountRepository.deleteToken(),
    ]);
  };
}
