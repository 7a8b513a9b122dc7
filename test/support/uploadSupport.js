import { bytesToHex } from '@noble/hashes/utils.js';
import { toByteArray } from 'base64-js';
import { addSignIn } from '../../dev/scenarios/accountSetup';
import { selectUploadById } from '../../src/store/slices/uploadsSlice';
import {
  prepareReport,
  submitReport,
} from '../../src/store/thunks/reportThunks';
import { RESPONSE_MS } from './accountSupport';
import {
  buildHistoryScenario,
  LEIPZIG,
  listStoredSessions,
  SHORT_ENTRY,
} from './historySupport';
import { advanceTimers } from './launchStore';

export const DESCRIPTION = 'The charger stopped after a minute.';
export const OTHER_EMAIL = 'other@voltspan.test';

/** Longer than three timeouts and the delays between them. */
export const ALL_ATTEMPTS_MS = 70_000;

/** A signed-in driver whose History holds `entries`. */
export function buildReportScenario(
  entries = [{ ...SHORT_ENTRY, site: LEIPZIG }],
) {
  return async environment => {
    await buildHistoryScenario(entries)(environment);
    await addSignIn(environment);
  };
}

/** Reports `session`, waits for one response and resolves the report's id. */
export async function reportSession(
  store,
  session = listStoredSessions(store)[0],
) {
  const { sessionSnapshot } = await store.dispatch(prepareReport(session));
  const id = await store.dispatch(
    submitReport({
      sessionSnapshot,
      description: DESCRIPTION,
      contactBack: true,
    }),
  );
  await advanceTimers(RESPONSE_MS);
  return id;
}

export function getUpload(store, id) {
  return selectUploadById(store.getState(), id);
}

export function listUploadRecordKeys({ phone }) {
  return Object.keys(phone.state.records).filter(key =>
    key.startsWith('upload/'),
  );
}

export function listRequestBodies(controls, operationId) {
  return controls.getBackendRequests(operationId).map(({ body }) => body);
}

export function getLogHex({ log }) {
  return bytesToHex(toByteArray(log));
}

/** Ends the app's process before the storage write at `writeIndex` from now. */
export function terminateAtWrite({ phone }, writeIndex) {
  const { appProcess } = phone;
  let writeCount = 0;
  phone.events.on('storageWrite', () => {
    if (writeCount++ === writeIndex) {
      appProcess.terminate();
    }
  });
  return appProcess.signal;
}

/** Ends the app's process before it next writes or deletes an upload record. */
export function terminateAtUploadWrite({ phone: { appProcess, events } }) {
  events.on('storageWrite', ({ key }) => {
    if (key.startsWith('upload/')) {
      appProcess.terminate();
    }
  });
}
