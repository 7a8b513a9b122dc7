import { paired } from '../../../dev/scenarios/baseScenarios';
import { MAX_LOG_ENTRY_BYTES } from '../../../src/protocol/logEntry';
import {
  downloadRequested,
  selectLogDownload,
} from '../../../src/store/slices/logDownloadSlice';
import {
  DOWNLOAD_MS,
  SHORT_ENTRY,
  buildLogScenario,
  listSessionNumbers,
  listStoredSessions,
} from '../../support/historySupport';
import { advanceTimers, launchStore } from '../../support/launchStore';

async function runDownload(store, durationMs = DOWNLOAD_MS) {
  store.dispatch(downloadRequested());
  await advanceTimers(durationMs);
  return selectLogDownload(store.getState());
}

function listLogStatuses(store) {
  return listStoredSessions(store).map(session => session.logStatus);
}

test.each([
  ['truncated', 'a power loss', { ...SHORT_ENTRY, isTruncated: true }],
  ['unreadable', 'invalid bytes', { bytesHex: 'ff'.repeat(64) }],
  ['unreadable', 'an empty entry', { bytesHex: '' }],
])(
  'stores logStatus %s for %s, and the next entry',
  async (expectedStatus, description, entry) => {
    const { store } = await launchStore({
      scenario: buildLogScenario([entry, SHORT_ENTRY]),
    });

    expect(listLogStatuses(store)).toEqual(['complete', expectedStatus]);
  },
);

test('marks an oversized entry without reading it, and stores the next', async () => {
  const { store, controls, environment } = await launchStore({
    scenario: paired,
  });
  const { log } = environment.adapter;
  log.addEntry({
    sessionNumber: log.allocateSessionNumber(),
    bytes: new Uint8Array(MAX_LOG_ENTRY_BYTES + 1),
  });
  controls.addLogEntry(SHORT_ENTRY);

  await runDownload(store);

  expect(listLogStatuses(store)).toEqual(['complete', 'oversized']);
  expect(
    controls.getReceivedRequests('readLogEntry')[0].params.sessionNumber,
  ).toBe(2);
});

test('reports entries that were overwritten since the last download', async () => {
  const { store, controls } = await launchStore({
    scenario: buildLogScenario([SHORT_ENTRY]),
  });
  controls.setLogCapacity(1);
  controls.addLogEntry(SHORT_ENTRY);
  controls.addLogEntry(SHORT_ENTRY);

  const download = await runDownload(store);

  expect(download.hasLostEntries).toBe(true);
  expect(listSessionNumbers(store)).toEqual([3, 1]);
});

test('does not report the overwriting of stored entries', async () => {
  const { store, controls } = await launchStore({
    scenario: buildLogScenario([SHORT_ENTRY]),
  });
  controls.setLogCapacity(1);
  controls.addLogEntry(SHORT_ENTRY);

  expect((await runDownload(store)).hasLostEntries).toBe(false);
});

test('continues after an entry that is overwritten during its transfer', async () => {
  const { store, controls } = await launchStore({ scenario: paired });
  controls.addLogEntry();
  controls.addLogEntry(SHORT_ENTRY);
  await runDownload(store, 300);

  controls.setLogCapacity(1);
  await advanceTimers(DOWNLOAD_MS);

  expect(listSessionNumbers(store)).toEqual([2]);
  expect(selectLogDownload(store.getState()).hasLostEntries).toBe(true);
});

describe('when the adapter cannot send an entry', () => {
  async function launchAfterFailedEntry() {
    const { store, controls } = await launchStore({ scenario: paired });
    controls.addLogEntry(SHORT_ENTRY);
    controls.addLogEntry(SHORT_ENTRY);
    controls.setFault('rejectRequest', 'readLogEntry');
    return { store, download: await runDownload(store) };
  }

  test('stores the later ones', async () => {
    const { store, download } = await launchAfterFailedEntry();

    expect(download.status).toBe('entryFailed');
    expect(listSessionNumbers(store)).toEqual([2]);
  });

  test('stores it in the next download', async () => {
    const { store } = await launchAfterFailedEntry();

    await runDownload(store);

    expect(listSessionNumbers(store)).toEqual([2, 1]);
  });
});

describe('with a full disk', () => {
  async function launchAfterFailedWrite() {
    const app = await launchStore({
      scenario: buildLogScenario([SHORT_ENTRY]),
    });
    app.controls.addLogEntry(SHORT_ENTRY);
    app.controls.setDiskFull(true);
    return { ...app, download: await runDownload(app.store) };
  }

  test('reports the failure and keeps the stored sessions', async () => {
    const { download, restartApp } = await launchAfterFailedWrite();

    expect(download.status).toBe('storageFailed');
    expect(listSessionNumbers(await restartApp())).toEqual([1]);
  });

  test('stores the entry once there is space', async () => {
    const { store, controls } = await launchAfterFailedWrite();

    controls.setDiskFull(false);
    await runDownload(store);

    expect(listSessionNumbers(store)).toEqual([2, 1]);
  });
});
