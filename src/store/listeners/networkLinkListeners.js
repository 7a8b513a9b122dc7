import { selectCanRefreshAccountData } from '../selectors/accountSelectors';
import { selectAttempt } from '../selectors/autoChargeSelectors';
import { selectAccountId } from '../slices/accountSlice';
import {
  isSignInEnd,
  networksReceived,
  networksRestored,
} from '../slices/networksSlice';
import { appStarted } from '../slices/phoneSlice';
import {
  handleLinkRedirect,
  refreshNetworks,
} from '../thunks/networkLinkThunks';
import { matchActivation } from './listenerHelpers';

// A failed request or storage access leaves the list until the next refresh.
export function addNetworkLinkListeners(startListening) {
  startListening({
    actionCreator: appStarted,
    async effect(action, { dispatch, extra: { linking } }) {
      linking.onUrl(url => dispatch(handleLinkRedirect(url)));
      await Promise.allSettled([dispatch(restoreNetworks())]);
      await dispatch(handleLinkRedirect(await linking.getInitialUrl()));
    },
  });

  startListening({
    predicate: matchActivation(
      selectCanRefreshAccountData,
      state => selectAttempt(state)?.status === 'relinkRequired',
    ),
    effect: (action, { dispatch }) =>
      Promise.allSettled([dispatch(refreshNetworks())]),
  });

  startListening({
    actionCreator: networksReceived,
    async effect({ payload: networks }, { getState, extra }) {
      const accountId = selectAccountId(getState());
      await Promise.allSettled([
        extra.networkRepository.writeNetworks(accountId, networks),
      ]);
    },
  });

  startListening({
    matcher: isSignInEnd,
    effect: (action, { extra }) =>
      Promise.allSettled([extra.networkRepository.deleteNetworks()]),
  });
}

function restoreNetworks() {
  return async (dispatch, getState, { networkRepository }) => {
    const accountId = selectAccountId(getState());
    const networks = await networkRepository.readNetworks(accountId);
    if (selectAccountId(getState()) === accountId) {
      dispatch(networksRestored(networks));
    }
  };
}
