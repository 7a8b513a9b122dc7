import { createSelector } from '@reduxjs/toolkit';
import { groupVisitsBySite } from '../../domain/history/chargerSites';
import {
  computeHistoryTotals,
  groupSessionsByMonth,
  sortSessions,
} from '../../domain/history/sessionHistory';
import { hasReadableLog } from '../../domain/history/storedSession';
import { selectPairedAdapter } from '../slices/adapterSlice';
import { selectSessionsByKey, selectSitesById } from '../slices/historySlice';
import { selectSessionRecord } from '../slices/sessionSlice';

/** Every stored session, newest first. */
export const selectStoredSessions = createSelector(
  selectSessionsByKey,
  sessionsByKey => sortSessions(Object.values(sessionsByKey)),
);

export function selectHasStoredSessions(state) {
  return selectStoredSessions(state).length > 0;
}

export const selectSessionsByMonth = createSelector(
  selectStoredSessions,
  groupSessionsByMonth,
);

export const selectHistoryTotals = createSelector(
  selectStoredSessions,
  computeHistoryTotals,
);

export const selectVisitGroups = createSelector(
  selectStoredSessions,
  selectSitesById,
  groupVisitsBySite,
);

/** The visit groups that have a site, one for each pin on the map. */
export const selectVisitedSites = createSelector(selectVisitGroups, groups =>
  groups.filter(({ site }) => site !== null),
);

/**
 * The paired adapter's newest stored session, if it is later than the last one
 * that the phone saw live. Otherwise null.
 */
export function selectLastUnobservedSession(state) {
  const serial = selectPairedAdapter(state)?.serial;
  const record = selectSessionRecord(state);
  const observedNumber =
    record?.serial === serial ? record?.session.sessionNumber : 0;
  const session = selectStoredSessions(state).find(
    candidate => candidate.serial === serial && hasReadableLog(candidate),
  );
  return session?.sessionNumber > observedNumber ? session : null;
}
