import { createSlice } from '@reduxjs/toolkit';

export const historySlice = createSlice({
  name: 'history',
  initialState: {
    /** @type {'loading'|'loaded'|'failed'} */
    status: 'loading',
    /** @type {Record<string, import('../../domain/history/storedSession').StoredSession>} */
    sessionsByKey: {},
    /** @type {Record<string, import('../../domain/history/chargerSites').ChargerSite>} */
    sitesById: {},
    /** Session records that exist but cannot be read. */
    unreadableCount: 0,
  },
  reducers: {
    historyLoadStarted(state) {
      state.status = 'loading';
    },
    historyLoaded: (state, { payload }) => ({ ...payload, status: 'loaded' }),
    historyLoadFailed(state) {
      state.status = 'failed';
    },
    /** Fires once per session, after its summary and log are written. */
    sessionStored(state, { payload: session }) {
      state.sessionsByKey[session.key] = session;
    },
    siteStored(state, { payload: site }) {
      state.sitesById[site.id] = site;
    },
  },
  selectors: {
    selectHistoryStatus: state => state.status,
    selectSessionsByKey: state => state.sessionsByKey,
    selectSessionByKey: (state, key) => state.sessionsByKey[key] ?? null,
    selectSitesById: state => state.sitesById,
    selectSiteById: (state, siteId) => state.sitesById[siteId] ?? null,
    selectUnreadableCount: state => state.unreadableCount,
  },
});

export const {
  historyLoadStarted,
  historyLoaded,
  historyLoadFailed,
  sessionStored,
  siteStored,
} = historySlice.actions;
export const {
  selectHistoryStatus,
  selectSessionsByKey,
  selectSessionByKey,
  selectSitesById,
  selectSiteById,
  selectUnreadableCount,
} = historySlice.selectors;
