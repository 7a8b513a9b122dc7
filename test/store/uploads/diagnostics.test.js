import { paired } from '../../../dev/scenarios/baseScenarios';
import {
  deleteAccount,
  signOut,
} from '../../../src/store/thunks/accountThunks';
import { unpairAdapter } from '../../../src/store/thunks/adapterThunks';
import { setDiagnosticsOptIn } from '../../../src/store/thunks/diagnosticsThunks';
import {
  setSimulationSpeed,
  startSimulation,
} from '../../../src/store/thunks/simulationThunks';
import { selectPhase } from '../../../src/store/selectors/sessionSelectors';
import { downloadRequested } from '../../../src/store/slices/logDownloadSlice';
import {
  RESPONSE_MS,
  settleRequest,
  signInWithCode,
} from '../../support/accountSupport';
import { DOWNLOAD_MS, listStoredSessions } from '../../support/historySupport';
import { advanceTimers, launchStore } from '../../support/launchStore';
import {
  ALL_ATTEMPTS_MS,
  buildReportScenario,
  getLogHex,
  getUpload,
  listRequestBodies,
  listUploadRecordKeys,
  OTHER_EMAIL,
  reportSession,
  terminateAtUploadWrite,
  terminateAtWrite,
} from '../../support/uploadSupport';

async function launchJoined(scenario = buildReportScenario([])) {
  const app = await launchStore({ scenario });
  await app.store.dispatch(setDiagnosticsOptIn(true));
  return app;
}

async function downloadSession({ store, controls }, startedAt = Date.now()) {
  controls.addLogEntry({ durationSeconds: 10, startedAt });
  store.dispatch(downloadRequested());
  await advanceTimers(DOWNLOAD_MS);
}

function listRequestedNumbers({ controls }) {
  return listRequestBodies(controls, 'sendDiagnostics').map(
    body => body.session.sessionNumber,
  );
}

async function launchWithQueuedSession() {
  const app = await launchJoined();
  app.controls.setOnline(false);
  await downloadSession(app);
  expect(listUploadRecordKeys(app.environment)).toHaveLength(1);
  return app;
}

test('sends a session with its log once, also across a restart', async () => {
  const app = await launchJoined();

  await downloadSession(app);
  await app.restartApp();

  expect(
    listRequestBodies(app.controls, 'sendDiagnostics').map(getLogHex),
  ).toEqual([app.controls.getLogEntryHex(1)]);
});

test.each([
  ['started before the driver joined', () => Date.now() - 1000],
  ['has no start time', () => null],
  ['has a start time in the future', () => Date.now() + 3_600_000],
])('does not send a session that %s', async (title, getStartedAt) => {
  const app = await launchJoined();

  await downloadSession(app, getStartedAt());

  expect(listStoredSessions(app.store)).toHaveLength(1);
  expect(listRequestedNumbers(app)).toEqual([]);
});

test('does not send a session from between leaving and joining again', async () => {
  const app = await launchJoined();
  await app.store.dispatch(setDiagnosticsOptIn(false));
  await downloadSession(app);

  await app.store.dispatch(setDiagnosticsOptIn(true));
  await downloadSession(app);

  expect(listRequestedNumbers(app)).toEqual([2]);
});

test('never sends the simulation', async () => {
  const app = await launchJoined();
  await settleRequest(app.store.dispatch(unpairAdapter()));

  app.store.dispatch(startSimulation());
  app.store.dispatch(setSimulationSpeed(10));
  await advanceTimers(80_000);

  expect(selectPhase(app.store.getState())).toBe('ended');
  expect(listRequestedNumbers(app)).toEqual([]);
});

test('sends nothing until a driver who joined while signed out signs in', async () => {
  const app = await launchJoined(paired);
  await downloadSession(app);
  expect(app.controls.getBackendRequests()).toEqual([]);

  await signInWithCode(app);

  expect(listRequestedNumbers(app)).toEqual([1]);
});

test('sends a session that was queued offline', async () => {
  const app = await launchWithQueuedSession();

  app.controls.setOnline(true);
  await advanceTimers(RESPONSE_MS);

  expect(listRequestedNumbers(app)).toEqual([1]);
});

test('does not send one account’s queue under another', async () => {
  const app = await launchWithQueuedSession();
  await settleRequest(app.store.dispatch(signOut()));

  app.controls.setOnline(true);
  await signInWithCode(app, OTHER_EMAIL);
  await downloadSession(app);

  expect(listRequestedNumbers(app)).toEqual([2]);
});

test('does not send a deleted account’s sessions under the next one', async () => {
  const app = await launchJoined();
  await downloadSession(app);

  await settleRequest(app.store.dispatch(deleteAccount()));
  await signInWithCode(app, OTHER_EMAIL);

  expect(listRequestedNumbers(app)).toEqual([1]);
  expect(listUploadRecordKeys(app.environment)).toEqual([]);
});

describe('opting out', () => {
  test('deletes the unsent diagnostics and keeps the reports', async () => {
    const app = await launchWithQueuedSession();
    const reportId = await reportSession(app.store);

    await settleRequest(app.store.dispatch(setDiagnosticsOptIn(false)));

    expect(listUploadRecordKeys(app.environment)).toEqual([
      `upload/${reportId}`,
    ]);
  });

  test('holds when the app ends before the queue is deleted', async () => {
    const app = await launchWithQueuedSession();
    terminateAtUploadWrite(app.environment);
    app.store.dispatch(setDiagnosticsOptIn(false));
    await advanceTimers(RESPONSE_MS);
    expect(listUploadRecordKeys(app.environment)).toHaveLength(1);

    app.controls.setOnline(true);
    await app.restartApp();

    expect(listRequestedNumbers(app)).toEqual([]);
    expect(listUploadRecordKeys(app.environment)).toEqual([]);
  });

  test('stops an upload whose log is being read', async () => {
    const app = await launchWithQueuedSession();
    app.environment.phone.events.on('storageRead', ({ tableName }) => {
      if (tableName === 'files') {
        app.store.dispatch(setDiagnosticsOptIn(false));
      }
    });

    app.controls.setOnline(true);
    await advanceTimers(RESPONSE_MS);

    expect(listRequestedNumbers(app)).toEqual([]);
  });
});

describe('when the server fails', () => {
  async function launchWithFault(fault) {
    const app = await launchJoined();
    app.controls.setBackendFault('sendDiagnostics', fault);
    await downloadSession(app);
    return app;
  }

  test('keeps trying beyond three attempts', async () => {
    const app = await launchWithFault({ status: 500, count: 3 });

    await advanceTimers(ALL_ATTEMPTS_MS);

    expect(app.controls.getBackendState().diagnostics).toHaveLength(1);
  });

  test('gives up a session that the server rejects, and sends the next', async () => {
    const app = await launchWithFault({ status: 400, count: 1 });

    await downloadSession(app);
    await app.restartApp({ startupMs: ALL_ATTEMPTS_MS });

    expect(listRequestedNumbers(app)).toEqual([1, 2]);
  });

  test('a rate limit on diagnostics does not delay a report', async () => {
    const { store } = await launchWithFault({
      status: 429,
      retryAfterSeconds: 600,
    });

    expect(getUpload(store, await reportSession(store)).status).toBe('sent');
  });
});

test('stores a session once when the app ends at any storage write', async () => {
  let writeIndex = 0;
  let hasTerminated;
  do {
    const app = await launchJoined();
    const processSignal = terminateAtWrite(app.environment, writeIndex++);
    await downloadSession(app);
    hasTerminated = processSignal.aborted;

    await app.restartApp({ startupMs: 3000 });

    expect(app.controls.getBackendState().diagnostics).toHaveLength(1);
  } while (hasTerminated);
  expect(writeIndex).toBeGreaterThan(5);
});
