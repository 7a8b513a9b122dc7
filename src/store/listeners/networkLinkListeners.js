import { ignoreError } from '../../utils/promises';
import { selectCanRefreshAccountData } from '../selectors/accountSelectors';
import { selectAttempt } from '../selectors/autoChargeSelectors';
import { isSignInEnd, selectAccountId } from '../slices/accountSlice';
import { networksReceived } from '../slices/networksSlice';
import { appStarted } from '../slices/phoneSlice';
import {
  handleLinkRedirect,
  refreshNetworks,
  restoreNetworks,
} from '../thunks/networkLinkThunks';
import { matchActivation } from './listenerHelpers';

// A failed request or storage access leaves the list until the next refresh.
export function addNetworkLinkListeners(startListening) {
  startListening({
    actionCreator: appStarted,
    async effect(action, { dispatch, extra: { linking } }) {
      linking.onUrl(url => dispatch(handleLinkRedirect(url)));
      await dispatch(restoreNetworks()).catch(ignoreError);
      await dispatch(handleLinkRedirect(await linking.getInitialUrl()));
    },
  });

  startListening({
    predicate: matchActivation(
      selectCanRefreshAccountData,
      state => selectAttempt(state)?.status === 'relinkRequired',
    ),
    effect: (action, { dispatch }) =>
      dispatch(refreshNetworks()).catch(ignoreError),
  });

  startListening({
    actionCreator: networksReceived,
    async effect({ payload: networks }, { getState, extra }) {
      const accountId = selectAccountId(getState());
      await extra.networkRepository
        .writeNetworks(accountId, networks)
        .catch(ignoreError);
    },
  });

  startListening({
    matcher: isSignInEnd,
    effect: (action, { extra }) =>
      extra.networkRepository.deleteNetworks().catch(ignoreError),
  });
}
