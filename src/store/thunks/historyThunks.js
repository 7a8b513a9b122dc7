import { createSite, findSiteAt } from '../../domain/history/chargerSites';
import {
  parseSessionKey,
  summarizeLog,
} from '../../domain/history/storedSession';
import { buildSessionKey } from '../../domain/session/sessionKey';
import {
  historyLoaded,
  historyLoadFailed,
  historyLoadStarted,
  selectSiteById,
  selectSitesById,
  sessionStored,
  siteStored,
} from '../slices/historySlice';
import { readSessionLog } from './sessionLogThunks';

/** Reads the stored summaries and sites, and a log only to rebuild its summary. */
export function loadHistory() {
  return async (dispatch, getState, { sessionRepository, siteRepository }) => {
    dispatch(historyLoadStarted());
    try {
      const { records: sites } = await siteRepository.readSites();
      const { records, unreadableKeys } =
        await sessionRepository.readSessions();
      const rebuiltSessions = await dispatch(
        rebuildSessions(unreadableKeys, sites),
      );
      dispatch(
        historyLoaded({
          ...indexHistory([...records, ...rebuiltSessions], sites),
          unreadableCount: unreadableKeys.length - rebuiltSessions.length,
        }),
      );
    } catch {
      dispatch(historyLoadFailed());
    }
  };
}

/** Resolves the sessions whose unreadable record it replaced, using their logs. */
function rebuildSessions(keys, sites) {
  return async dispatch => {
    const sessions = [];
    for (const key of keys) {
      try {
        sessions.push(await dispatch(rebuildSession(key, sites)));
      } catch {
        // History counts it as unreadable, and the next launch tries again.
      }
    }
    return sessions;
  };
}

function rebuildSession(key, sites) {
  return async (dispatch, getState, { sessionRepository, clock }) => {
    const logBlobRef = sessionRepository.getLogBlobRef(key);
    const log = await dispatch(readSessionLog({ logBlobRef }));
    const location = await readOptionalLocation(sessionRepository, key);
    const session = {
      key,
      ...parseSessionKey(key),
      downloadedAt: clock.now(),
      ...summarizeLog(log),
      logBlobRef,
      location,
      siteId: location && (findSiteAt(sites, location)?.id ?? key),
    };
    await sessionRepository.writeSession(session);
    return session;
  };
}

/** An unreadable location must not keep its session out of History. */
function readOptionalLocation(sessionRepository, key) {
  return sessionRepository.readLocation(key).catch(() => null);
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
    const location = await readOptionalLocation(sessionRepository, key);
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
