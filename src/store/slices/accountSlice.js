import { createSlice, isAnyOf } from '@reduxjs/toolkit';

const initialState = {
  /** `{id, email}` while signed in. Each sign-in stores a new object. */
  account: null,
  /** The email of an account whose token the server stopped accepting. */
  expiredEmail: null,
  /** The account's `[{id, serial, linkedAt}]`, or null while unknown. */
  linkedAdapters: null,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    /** Also dispatched for a stored account, before `appStarted`. */
    signedIn: (state, { payload: account }) => ({ ...initialState, account }),
    signedOut: () => initialState,
    signInExpired: (state, { payload: expiredEmail }) => ({
      ...initialState,
      expiredEmail,
    }),
    /** The payload is the id of the account. */
    accountDeleted: () => initialState,
    linkedAdaptersChanged(state, { payload: links }) {
      state.linkedAdapters = links;
    },
  },
  selectors: {
    selectAccount: state => state.account,
    selectAccountId: state => state.account?.id ?? null,
    selectIsSignedIn: state => state.account !== null,
    selectExpiredEmail: state => state.expiredEmail,
    selectLinkedAdapters: state => state.linkedAdapters,
  },
});

export const {
  signedIn,
  signedOut,
  signInExpired,
  accountDeleted,
  linkedAdaptersChanged,
} = accountSlice.actions;
export const {
  selectAccount,
  selectAccountId,
  selectIsSignedIn,
  selectExpiredEmail,
  selectLinkedAdapters,
} = accountSlice.selectors;

export const isSignInEnd = isAnyOf(signedOut, signInExpired, accountDeleted);
