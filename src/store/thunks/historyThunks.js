import { createSite, findSiteAt } from '../../domain/chargerSites';
import { buildSessionKey } from '../../domain/storedSession';
import {
  historyLoaded,
  historyLoadFailed,
  historyLoadStarted,
  selectSiteById,
  selectSitesById,
  sessionStored,
  siteStored,
} from '../slices/historySlice';

/** Reads the stored summaries and sites, but no log. */
export function loadHistory() {
  return async (dispatch, getState, { sessionRepository, siteRepository }) => {
    dispatch(historyLoadStarted());
    try {
      const { records: sites } = await siteRepository.readSites();
      const { records: sessions, unreadableCount } =
        await sessionRepository.readSessions();
      dispatch(
        historyLoaded({ ...indexHistory(sessions, sites), unreadableCount }),
      );
    } catch {
      dispatch(historyLoadFailed());
    }
  };
}

function indexHistory(sessions, sites) {
  const sessionsByKey = {};
  const sitesById = Object.fromEntries(sites.map(site => [site.id, site]));
  sessions.forEach(session => {
    sessionsByKey[session.key] = session;
    if (session.location) {
      // An unreadable site record costs only its label.
      sitesById[session.siteId] ??= createSite(
        session.siteId,
        session.location,
      );
    }
  });
  return { sessionsByKey, sitesById };
}

/**
 * Stores a downloaded entry, or rejects when a write fails. The summary is what
 * makes a session stored, so it is written last; the writes before it can be
 * repeated.
 *
 * @param {?Uint8Array} entry.bytes Null for an entry that was not transferred.
 */
export function storeSession({ serial, sessionNumber, summary, bytes }) {
  return async (dispatch, getState, { sessionRepository, clock }) => {
    const key = buildSessionKey({ serial, sessionNumber });
    const logBlobRef = bytes && (await sessionRepository.writeLog(key, bytes));
    // An unreadable location must not keep the session out of History.
    const location = await sessionRepository
      .readLocation(key)
      .catch(() => null);
    const site = location && (await dispatch(findOrStoreSite(key, location)));
    const session = {
      key,
      serial,
      sessionNumber,
      downloadedAt: clock.now(),
      ...summary,
      logBlobRef,
      location,
      siteId: site?.id ?? null,
    };
    await sessionRepository.writeSession(session);
    dispatch(sessionStored(session));
  };
}

function findOrStoreSite(sessionKey, location) {
  return async (dispatch, getState) => {
    const sites = Object.values(selectSitesById(getState()));
    return (
      findSiteAt(sites, location) ??
      dispatch(storeSite(createSite(sessionKey, location)))
    );
  };
}

function storeSite(site) {
  return async (dispatch, getState, { siteRepository }) => {
    await siteRepository.writeSite(site);
    dispatch(siteStored(site));
    return site;
  };
}

/** An empty `label` restores the coordinates. Resolves false when it cannot be stored. */
export function renameSite({ siteId, label }) {
  return async (dispatch, getState) => {
    const site = selectSiteById(getState(), siteId);
    try {
      await dispatch(storeSite({ ...site, label: label || null }));
      return true;
    } catch {
      return false;
    }
  };
}
