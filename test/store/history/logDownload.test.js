import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { buildFirmwareImage } from '../../../dev/emulator/firmwareImage';
import { paired } from '../../../dev/scenarios/baseScenarios';
import { selectSessionSummary } from '../../../src/store/selectors/sessionSelectors';
import { sessionStored } from '../../../src/store/slices/historySlice';
import {
  downloadProgressed,
  downloadRequested,
  selectLogDownload,
} from '../../../src/store/slices/logDownloadSlice';
import { unpairAdapter } from '../../../src/store/thunks/adapterThunks';
import { getServices } from '../../support/getServices';
import {
  DOWNLOAD_MS,
  SHORT_ENTRY,
  buildLogScenario,
  listSessionNumbers,
  listStoredSessions,
} from '../../support/historySupport';
import { advanceTimers, launchStore } from '../../support/launchStore';
import {
  RECONNECTION_MS,
  buildSessionScenario,
  recordActions,
} from '../../support/sessionSupport';

// The default entry takes about 750 ms.
const HALF_ENTRY_MS = 400;

async function readStoredLogHex(store) {
  const [{ logBlobRef }] = listStoredSessions(store);
  return bytesToHex(
    await getServices(store).sessionRepository.readLog(logBlobRef),
  );
}

async function launchHalfwayThroughEntry() {
  const app = await launchStore({ scenario: paired });
  app.controls.addLogEntry();
  app.store.dispatch(downloadRequested());
  await advanceTimers(HALF_ENTRY_MS);
  return app;
}

test('downloads the log on connection', async () => {
  const { store } = await launchStore({
    scenario: buildLogScenario([SHORT_ENTRY, SHORT_ENTRY]),
  });

  expect(listSessionNumbers(store)).toEqual([2, 1]);
  expect(selectLogDownload(store.getState())).toMatchObject({
    status: 'upToDate',
    storedCount: 2,
  });
});

test('stores the bytes of an entry unchanged', async () => {
  const { store, controls } = await launchStore({
    scenario: buildLogScenario([{}]),
  });

  expect(await readStoredLogHex(store)).toBe(controls.getLogEntryHex(1));
});

test('does not store the entry of an active session', async () => {
  const { store } = await launchStore({ scenario: buildSessionScenario() });

  expect(listStoredSessions(store)).toEqual([]);
});

test('stores a session when it ends, with the totals that Live showed', async () => {
  const { store, controls } = await launchStore({
    scenario: buildSessionScenario(),
  });

  controls.endSession({ endReason: 'charger' });
  await advanceTimers(DOWNLOAD_MS);

  const { energyKwh, peakPowerKw, endSoc, durationMs, endReason, limits } =
    selectSessionSummary(store.getState());
  expect(listStoredSessions(store)).toMatchObject([
    { energyKwh, peakPowerKw, endSoc, durationMs, endReason, limits },
  ]);
});

test('announces a session once when downloads are requested during its transfer', async () => {
  const { store } = await launchHalfwayThroughEntry();
  const actions = recordActions(store, sessionStored);

  store.dispatch(downloadRequested());
  store.dispatch(downloadRequested());
  await advanceTimers(DOWNLOAD_MS);

  expect(actions).toHaveLength(1);
});

test('lists only later entries after a restart', async () => {
  const { controls, restartApp } = await launchStore({
    scenario: buildLogScenario([SHORT_ENTRY, SHORT_ENTRY]),
  });

  await restartApp();

  expect(controls.getReceivedRequests('listLogEntries').at(-1).params).toEqual({
    afterSessionNumber: 2,
  });
});

test('does not advance lastLogOffset over an open entry', async () => {
  const { store, controls } = await launchStore({
    scenario: buildSessionScenario(),
  });
  controls.addLogEntry(SHORT_ENTRY);
  store.dispatch(downloadRequested());
  await advanceTimers(DOWNLOAD_MS);

  controls.endSession();
  await advanceTimers(DOWNLOAD_MS);

  expect(listSessionNumbers(store).sort()).toEqual([1, 2]);
});

test('reports a disconnection as an interruption', async () => {
  const { store, controls } = await launchHalfwayThroughEntry();

  controls.setInRange(false);
  await advanceTimers(RECONNECTION_MS);

  expect(selectLogDownload(store.getState()).status).toBe('interrupted');
});

test('resumes inside the entry after a disconnection', async () => {
  const { store, controls } = await launchHalfwayThroughEntry();

  controls.dropConnection();
  await advanceTimers(RECONNECTION_MS);

  const requests = controls.getReceivedRequests('readLogEntry');
  expect(requests.filter(({ params }) => params.offset === 0)).toHaveLength(1);
  expect(await readStoredLogHex(store)).toBe(controls.getLogEntryHex(1));
});

test('retries on the same connection after a request times out', async () => {
  const { store, controls } = await launchHalfwayThroughEntry();

  controls.setFault('ignoreRequest', 'readLogEntry');
  await advanceTimers(10_000);

  expect(await readStoredLogHex(store)).toBe(controls.getLogEntryHex(1));
});

test('completes while a firmware transfer shares the link', async () => {
  const { store, controls } = await launchHalfwayThroughEntry();
  const image = buildFirmwareImage({ version: '2.0.0', sizeBytes: 60_000 });

  const transfer = getServices(store).adapterLink.sendFirmware({
    image,
    sha256: bytesToHex(sha256(image)),
  });
  await advanceTimers(DOWNLOAD_MS);
  await transfer;

  expect(await readStoredLogHex(store)).toBe(controls.getLogEntryHex(1));
});

test('lets the backfill of the active session read first', async () => {
  const { controls } = await launchStore({
    async scenario(environment) {
      environment.controls.addLogEntry(SHORT_ENTRY);
      await buildSessionScenario({ elapsedSeconds: 600 })(environment);
    },
  });

  const sessionNumbers = controls
    .getReceivedRequests('readLogEntry')
    .map(({ params }) => params.sessionNumber);
  expect(sessionNumbers.lastIndexOf(2)).toBe(sessionNumbers.indexOf(1) - 1);
});

test('dispatches progress at most ten times a second', async () => {
  const { store, controls } = await launchStore({ scenario: paired });
  controls.addLogEntry({ durationSeconds: 3600 });
  const actions = recordActions(store, downloadProgressed);

  store.dispatch(downloadRequested());
  await advanceTimers(1000);

  expect(actions.length).toBeGreaterThan(5);
  expect(actions.length).toBeLessThanOrEqual(10);
});

test('keeps the sessions after unpairing', async () => {
  const { store, restartApp } = await launchStore({
    scenario: buildLogScenario([SHORT_ENTRY]),
  });

  store.dispatch(unpairAdapter());
  await advanceTimers(1000);

  expect(listSessionNumbers(await restartApp())).toEqual([1]);
});
