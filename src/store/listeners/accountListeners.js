import { ignoreError } from '../../utils/promises';
import { selectCanRefreshAccountData } from '../selectors/accountSelectors';
import { linkedAdaptersChanged, selectAccountId } from '../slices/accountSlice';
import { refreshLinkedAdapters } from '../thunks/accountLinkThunks';
import { matchChange } from './listenerHelpers';

// A failure of either effect leaves the previous list until the next refresh.
export function addAccountListeners(startListening) {
  startListening({
    predicate: matchChange(selectCanRefreshAccountData),
    async effect(action, { dispatch, getState }) {
      if (selectCanRefreshAccountData(getState())) {
        await dispatch(refreshLinkedAdapters()).catch(ignoreError);
      }
    },
  });

  startListening({
    actionCreator: linkedAdaptersChanged,
    async effect({ payload: links }, { getState, extra }) {
      const accountId = selectAccountId(getState());
      await extra.accountRepository
        .writeLinkedAdapters(accountId, links)
        .catch(ignoreError);
    },
  });
}
