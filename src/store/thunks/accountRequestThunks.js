import { ApiError } from '../../domain/ApiError';
import { ignoreError } from '../../utils/promises';
import { selectAccount, signInExpired } from '../slices/accountSlice';

/**
 * Resolves to the result of `sendRequest(accountApi)`, whose routes use the
 * token of the signed-in account. A 401 signs that account out.
 *
 * The request is bound to the current sign-in. If that ends first, the thunk
 * rejects with kind `unauthorized` whatever the response is, so neither a late
 * result nor a late 401 reaches the next sign-in.
 *
 * @param {string} [options.accountId] Sends nothing unless this account is the
 *   signed-in one.
 */
export function callAsAccount(sendRequest, { accountId } = {}) {
  return async (dispatch, getState, { accountRepository, api }) => {
    const account = selectAccount(getState());
    if (account === null || (accountId && accountId !== account.id)) {
      throw new ApiError('unauthorized');
    }

    function assertSameSignIn() {
      if (selectAccount(getState()) !== account) {
        throw new ApiError('unauthorized');
      }
    }

    try {
      const token = await readToken(accountRepository, account);
      assertSameSignIn();
      const result = await sendRequest(api.bindToken(token));
      assertSameSignIn();
      return result;
    } catch (error) {
      assertSameSignIn();
      if (error.kind === 'unauthorized') {
        dispatch(signInExpired(account.email));
        // A token that cannot be deleted gets another 401 after a restart.
        await accountRepository.deleteToken().catch(ignoreError);
      }
      throw error;
    }
  };
}

async function readToken(accountRepository, account) {
  const token = await accountRepository.readToken(account.id).catch(() => {
    throw new ApiError('storage');
  });
  if (token === null) {
    throw new ApiError('unauthorized');
  }
  return token;
}
