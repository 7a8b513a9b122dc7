import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { isSignInEnd, signedIn } from './accountSlice';

const initialState = {
  /** The charging networks, `[{id, name, link}]`, or null while unknown. */
  networks: null,
  /** Counts the lists that the server has sent. */
  revision: 0,
  /**
   * `{networkId, step, isRedirected?, error?}`, where `step` is opening,
   * inBrowser, completing, linked or failed.
   */
  linking: null,
};

export const networksSlice = createSlice({
  name: 'networks',
  initialState,
  reducers: {
    networksRestored(state, { payload: networks }) {
      state.networks ??= networks;
    },
    networksReceived(state, { payload: networks }) {
      state.networks = networks;
      state.revision += 1;
    },
    linkingStarted(state, { payload: networkId }) {
      state.linking = { networkId, step: 'opening' };
    },
    redirectReceived(state, { payload: networkId }) {
      state.linking = { networkId, step: 'completing', isRedirected: true };
    },
    linkingUpdated(state, { payload: changes }) {
      state.linking &&= { ...state.linking, ...changes };
    },
    linkingDismissed(state) {
      state.linking = null;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(signedIn, isSignInEnd), () => initialState),
  selectors: {
    selectNetworks: state => state.networks,
    selectNetwork: (state, networkId) =>
      state.networks?.find(({ id }) => id === networkId),
    selectNetworksRevision: state => state.revision,
    selectLinking: state => state.linking,
    selectHasEnabledLink: state =>
      state.networks?.some(({ link }) => link?.enabled) ?? false,
    selectNeedsRelinking: state =>
      state.networks?.some(
        ({ link }) => link?.enabled && link.needsRelinking,
      ) ?? false,
  },
});

export const {
  networksRestored,
  networksReceived,
  linkingStarted,
  redirectReceived,
  linkingUpdated,
  linkingDismissed,
} = networksSlice.actions;
export const {
  selectNetworks,
  selectNetwork,
  selectNetworksRevision,
  selectLinking,
  selectHasEnabledLink,
  selectNeedsRelinking,
} = networksSlice.selectors;
