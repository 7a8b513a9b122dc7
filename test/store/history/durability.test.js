import { bytesToHex } from '@noble/hashes/utils.js';
import { buildSessionKey } from '../../../src/domain/session/sessionKey';
import { selectVisitedSites } from '../../../src/store/selectors/historySelectors';
import { selectUnreadableCount } from '../../../src/store/slices/historySlice';
import {
  LEIPZIG,
  SHORT_ENTRY,
  buildHistoryScenario,
  buildLogScenario,
  listSessionNumbers,
  listStoredSessions,
} from '../../support/historySupport';
import { launchStore } from '../../support/launchStore';

/** Downloads three sessions at one site, and ends the process before write `fatalWriteIndex`. */
async function launchDownload(fatalWriteIndex) {
  let writeCount = 0;
  const app = await launchStore({
    async scenario(environment) {
      const { adapter, phone } = environment;
      await buildLogScenario([SHORT_ENTRY, SHORT_ENTRY, SHORT_ENTRY])(
        environment,
      );
      const { sessionRepository } = environment.launchServices();
      for (const sessionNumber of [1, 2, 3]) {
        const key = buildSessionKey({ ...adapter.getInfo(), sessionNumber });
        await sessionRepository.writeLocation(key, LEIPZIG);
      }
      phone.events.on('storageWrite', () => {
        if (writeCount++ === fatalWriteIndex) {
          phone.appProcess.terminate();
        }
      });
    },
  });
  return { ...app, writeCount };
}

test('stores each session exactly once when the app ends at any storage write', async () => {
  const { writeCount } = await launchDownload(null);
  expect(writeCount).toBeGreaterThan(8);

  for (let writeIndex = 0; writeIndex < writeCount; writeIndex++) {
    const { controls, environment, restartApp } =
      await launchDownload(writeIndex);

    const store = await restartApp();

    expect(listSessionNumbers(store)).toEqual([3, 2, 1]);
    expect(selectVisitedSites(store.getState())[0].visits).toHaveLength(3);
    const { sessionRepository } = environment.launchServices();
    for (const { logBlobRef, sessionNumber } of listStoredSessions(store)) {
      expect(bytesToHex(await sessionRepository.readLog(logBlobRef))).toBe(
        controls.getLogEntryHex(sessionNumber),
      );
    }
  }
});

test('loads the history on connection when that failed at launch', async () => {
  const { store } = await launchStore({
    async scenario(environment) {
      await buildHistoryScenario([SHORT_ENTRY])(environment);
      const launchedAt = Date.now();
      environment.phone.events.on('storageRead', ({ key }) => {
        if (key === null && Date.now() === launchedAt) {
          throw new Error('getAllKeys failed');
        }
      });
    },
  });

  expect(listSessionNumbers(store)).toEqual([1]);
});

describe('with a corrupt record', () => {
  function launchWithCorruptRecord(keyPrefix, text = '{') {
    const entry = { ...SHORT_ENTRY, site: LEIPZIG };
    return launchStore({
      async scenario(environment) {
        await buildHistoryScenario([entry, entry])(environment);
        const { records } = environment.phone.state;
        records[Object.keys(records).find(key => key.startsWith(keyPrefix))] =
          text;
      },
    });
  }

  test.each([
    ['invalid JSON', '{"version":1,"val'],
    ['an unknown version', '{"version":2,"value":{}}'],
    ['missing fields', '{"version":1,"value":{}}'],
  ])(
    'rebuilds a session that has %s from its log',
    async (description, text) => {
      const { store } = await launchWithCorruptRecord('session/', text);

      const [intactSession, rebuiltSession] = listStoredSessions(store);
      expect(rebuiltSession).toMatchObject({
        serial: intactSession.serial,
        sessionNumber: 1,
        energyKwh: intactSession.energyKwh,
        siteId: intactSession.siteId,
      });
      expect(selectUnreadableCount(store.getState())).toBe(0);
    },
  );

  test('loads the other sessions when the log is missing too', async () => {
    const {
      store: firstStore,
      environment: { phone },
      restartApp,
    } = await launchStore({
      scenario: buildHistoryScenario([SHORT_ENTRY, SHORT_ENTRY]),
    });
    const [, { key }] = listStoredSessions(firstStore);
    phone.state.records[`session/${key}`] = '{';
    phone.updateState({ files: {} });

    const store = await restartApp();

    expect(listSessionNumbers(store)).toEqual([2]);
    expect(selectUnreadableCount(store.getState())).toBe(1);
  });

  test('rebuilds a site from the location of its visits', async () => {
    const { store } = await launchWithCorruptRecord('site/');

    expect(selectVisitedSites(store.getState())).toMatchObject([
      { site: LEIPZIG, visits: [{}, {}] },
    ]);
  });

  test('downloads nothing again without lastLogOffset', async () => {
    const { store, controls } = await launchWithCorruptRecord('lastLogOffset/');

    expect(listSessionNumbers(store)).toEqual([2, 1]);
    expect(controls.getReceivedRequests('readLogEntry')).toEqual([]);
  });
});
