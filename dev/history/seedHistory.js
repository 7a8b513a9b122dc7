import { hexToBytes } from '@noble/hashes/utils.js';
import { configureStore } from '@reduxjs/toolkit';
import { summarizeLog } from '../../src/domain/history/storedSession';
import { buildSessionKey } from '../../src/domain/session/sessionKey';
import {
  historySlice,
  selectSessionByKey,
} from '../../src/store/slices/historySlice';
import { renameSite, storeSession } from '../../src/store/thunks/historyThunks';
import { readLogBytes } from './readLogBytes';

/**
 * Adds `entries` to the adapter's log and stores them on the phone, as an
 * earlier download would have. Each holds the options of `addLogEntry`, and
 * optionally a `site`: `{lat, lon, label?}`.
 *
 * @returns The stored sessions.
 */
export async function seedHistory(environment, entries) {
  const { adapter, controls } = environment;
  const { serial } = adapter.getInfo();
  const services = environment.launchServices();
  const { sessionRepository } = services;
  const { dispatch, getState } = configureStore({
    reducer: { history: historySlice.reducer },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  const sessions = [];
  for (const { site, ...options } of entries) {
    const sessionNumber = controls.addLogEntry(options);
    const key = buildSessionKey({ serial, sessionNumber });
    const bytes = hexToBytes(controls.getLogEntryHex(sessionNumber));

    if (site) {
      await sessionRepository.writeLocation(key, site);
    }
    const summary = summarizeLog(readLogBytes(bytes));
    await dispatch(storeSession({ serial, sessionNumber, summary, bytes }));
    await sessionRepository.writeLastLogOffset(serial, sessionNumber);

    const session = selectSessionByKey(getState(), key);
    if (site?.label) {
      await dispatch(renameSite({ siteId: session.siteId, label: site.label }));
    }
    sessions.push(session);
  }
  return sessions;
}
