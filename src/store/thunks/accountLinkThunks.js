import { fromByteArray, toByteArray } from 'base64-js';
import {
  linkedAdaptersChanged,
  selectLinkedAdapters,
} from '../slices/accountSlice';
import { callAsAccount } from './accountRequestThunks';

// These thunks reject with an ApiError, or with an AdapterError from signing.

export function refreshLinkedAdapters() {
  return async (dispatch, getState) => {
    const previousLinks = selectLinkedAdapters(getState());
    const links = await dispatch(
      callAsAccount(accountApi => accountApi.listLinkedAdapters()),
    );
    // A link or unlink that completed meanwhile is more recent than the list.
    if (selectLinkedAdapters(getState()) === previousLinks) {
      dispatch(linkedAdaptersChanged(links));
    }
  };
}

/** Serials are broadcast, so the connected adapter proves its identity. */
export function linkAdapter() {
  return async (dispatch, getState, { adapterLink }) => {
    const link = await dispatch(
      callAsAccount(async accountApi => {
        const { nonce } = await accountApi.createLinkChallenge();
        const proof = await adapterLink.signLinkChallenge(toByteArray(nonce));
        return accountApi.linkAdapter({
          nonce,
          certificate: fromByteArray(proof.certificate),
          signature: fromByteArray(proof.signature),
        });
      }),
    );
    const otherLinks = selectOtherLinks(getState(), link.serial);
    dispatch(linkedAdaptersChanged([link, ...otherLinks]));
  };
}

export function unlinkAdapter({ id, serial }) {
  return async dispatch => {
    try {
      await dispatch(callAsAccount(accountApi => accountApi.unlinkAdapter(id)));
    } catch (error) {
      // notFound: already unlinked, or moved to another account.
      if (error.code !== 'notFound') {
        throw error;
      }
    }
    dispatch(removeLinkedAdapter(serial));
  };
}

/** Records that the server has no link for `serial`. */
export function removeLinkedAdapter(serial) {
  return (dispatch, getState) =>
    dispatch(linkedAdaptersChanged(selectOtherLinks(getState(), serial)));
}

function selectOtherLinks(state, serial) {
  const links = selectLinkedAdapters(state) ?? [];
  return links.filter(link => link.serial !== serial);
}
