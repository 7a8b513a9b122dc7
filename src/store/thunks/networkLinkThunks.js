import { parseLinkRedirect } from '../../domain/linkRedirect';
import { selectAccountId } from '../slices/accountSlice';
import {
  linkingStarted,
  linkingUpdated,
  networksReceived,
  networksRestored,
  redirectReceived,
  selectLinking,
  selectNetwork,
  selectNetworksRevision,
} from '../slices/networksSlice';
import { callAsAccount } from './accountRequestThunks';

/** Rejects with an ApiError. */
export function refreshNetworks() {
  return async (dispatch, getState) => {
    const revision = selectNetworksRevision(getState());
    const networks = await dispatch(
      callAsAccount(accountApi => accountApi.listNetworks()),
    );
    // A change that completed meanwhile is more recent than this list.
    if (selectNetworksRevision(getState()) === revision) {
      dispatch(networksReceived(networks));
    }
  };
}

function changeLinks(sendRequest) {
  return async dispatch =>
    dispatch(networksReceived(await dispatch(callAsAccount(sendRequest))));
}

/** Rejects with an ApiError. */
export function setLinkEnabled(networkId, enabled) {
  return changeLinks(accountApi =>
    accountApi.updateNetworkLink({ networkId, enabled }),
  );
}

/** Rejects with an ApiError. */
export function unlinkNetwork(networkId) {
  return changeLinks(accountApi => accountApi.unlinkNetwork(networkId));
}

function failLinking({ kind, code, retryAfterMs }) {
  const error = { kind, code, retryAfterMs };
  return linkingUpdated({ step: 'failed', error });
}

/** Opens the network's sign-in page, which returns to `handleLinkRedirect`. */
export function beginLinking(networkId) {
  return async (dispatch, getState, { linking }) => {
    dispatch(linkingStarted(networkId));
    try {
      const { authorizationUrl } = await dispatch(
        callAsAccount(accountApi =>
          accountApi.createNetworkAuthorization({ networkId }),
        ),
      );
      dispatch(linkingUpdated({ step: 'inBrowser' }));
      await linking
        .openUrl(authorizationUrl)
        .catch(() => dispatch(failLinking({ code: 'noBrowser' })));
    } catch (error) {
      dispatch(failLinking(error));
    }
  };
}

export function handleLinkRedirect(url) {
  return async (dispatch, getState) => {
    const redirect = parseLinkRedirect(url);
    if (!redirect || selectIsRedirectRepeated(getState(), redirect.networkId)) {
      return;
    }
    const { networkId, state, code, error: oauthError } = redirect;
    dispatch(redirectReceived(networkId));
    if (!state || !code) {
      dispatch(failLinking({ code: oauthError }));
      return;
    }
    try {
      await dispatch(
        changeLinks(accountApi =>
          accountApi.completeNetworkLink({ networkId, state, code }),
        ),
      );
      dispatch(linkingUpdated({ step: 'linked' }));
    } catch (error) {
      dispatch(failLinking(error));
    }
  };
}

/** Android delivers the launch URL again when it recreates the app. */
function selectIsRedirectRepeated(state, networkId) {
  return (
    selectLinking(state)?.step === 'completing' ||
    selectNetwork(state, networkId)?.link?.needsRelinking === false
  );
}

export function restoreNetworks() {
  return async (dispatch, getState, { networkRepository }) => {
    const accountId = selectAccountId(getState());
    const networks = await networkRepository.readNetworks(accountId);
    if (selectAccountId(getState()) === accountId) {
      dispatch(networksRestored(networks));
    }
  };
}
