import { createSelector } from '@reduxjs/toolkit';
import { groupVisitsBySite } from '../../domain/chargerSites';
import {
  computeHistoryTotals,
  groupSessionsByMonth,
  sortSessions,
} from '../../domain/sessionHistory';
import { selectSessionsByKey, selectSitesById } from '../slices/historySlice';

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
