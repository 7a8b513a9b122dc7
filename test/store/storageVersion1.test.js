import { readFileSync } from 'node:fs';
import { selectAccountLinkStatus } from '../../src/store/selectors/accountSelectors';
import { selectSetupStatus } from '../../src/store/selectors/autoChargeSelectors';
import { selectFirmwareStatus } from '../../src/store/selectors/firmwareSelectors';
import { selectVisitedSites } from '../../src/store/selectors/historySelectors';
import { selectSessionSummary } from '../../src/store/selectors/sessionSelectors';
import { selectAccount } from '../../src/store/slices/accountSlice';
import { selectPairedAdapter } from '../../src/store/slices/adapterSlice';
import { selectIsConnected } from '../../src/store/slices/connectionSlice';
import { selectIsImageCached } from '../../src/store/slices/firmwareSlice';
import { selectPinChangeStatus } from '../../src/store/slices/pinChangeSlice';
import { selectPreferences } from '../../src/store/slices/preferencesSlice';
import { prepareReport } from '../../src/store/thunks/reportThunks';
import { readSessionLog } from '../../src/store/thunks/sessionLogThunks';
import fixture from '../fixtures/storageVersion1.json';
import { settleRequest } from '../support/accountSupport';
import { listStoredSessions } from '../support/historySupport';
import { advanceTimers } from '../support/launchStore';
import { RECONNECTION_MS } from '../support/sessionSupport';
import { launchWithStorage } from '../support/storageFixture';
import { listRequestBodies } from '../support/uploadSupport';

// Release 1.0.0 wrote the fixture. Never edit it: every later release must pass
// these tests with it.

const SITE_LOCATION = { lat: 51.3966, lon: 12.4028 };

test('the fixture has every record, file and secret of docs/storage.md', () => {
  const documentText = readFileSync('docs/storage.md', 'utf8');
  const documentedKinds = documentText.match(/(?<=^\| `)\w+/gm);

  const fixtureKinds = [
    ...Object.keys(fixture.records).map(key => key.split('/')[0]),
    ...Object.keys(fixture.files).map(path => path.split('/')[2]),
    ...Object.values(fixture.secrets).map(({ username }) => username),
  ];

  expect(new Set(fixtureKinds)).toEqual(new Set(documentedKinds));
});

test('completes an interrupted account deletion', async () => {
  const { store, environment } = await launchWithStorage(fixture);

  expect(selectPreferences(store.getState()).diagnosticsOptIn).toBe(false);
  expect(environment.phone.state.records.deletedAccountId).toBeUndefined();
});

describe('without the account deletion', () => {
  let store;
  let controls;

  beforeEach(async () => {
    const records = { ...fixture.records };
    delete records.deletedAccountId;
    ({ store, controls } = await launchWithStorage({ ...fixture, records }));
  });

  async function connectAdapter() {
    controls.setInRange(true);
    await advanceTimers(RECONNECTION_MS);
  }

  test.each([
    [
      'preferences',
      selectPreferences,
      { autoConnect: false, diagnosticsOptIn: true, locationAsked: true },
    ],
    [
      'pairedAdapter',
      selectPairedAdapter,
      { serial: 'VS26-004F2A', firmwareVersion: '1.4.2', maxPowerKw: 200 },
    ],
    [
      'lastSession',
      selectSessionSummary,
      { sessionNumber: 2, faultCode: 'insulation', durationMs: 3000 },
    ],
    ['account', selectAccount, { email: 'driver@voltspan.test' }],
    [
      'site',
      selectVisitedSites,
      [{ site: { ...SITE_LOCATION, label: 'Leipzig Nord' } }],
    ],
  ])('restores %s', (name, selectValue, expectedValue) => {
    expect(selectValue(store.getState())).toMatchObject(expectedValue);
  });

  test.each([
    ['previousPinRevision', selectPinChangeStatus, 'unconfirmed'],
    ['linkedAdapters', selectAccountLinkStatus, 'linked'],
    ['chargingNetworks', selectSetupStatus, 'on'],
    ['firmware', selectFirmwareStatus, 'reverted'],
    ['firmware/image.bin', selectIsImageCached, true],
  ])('derives the status from %s', (name, selectStatus, expectedStatus) => {
    expect(selectStatus(store.getState())).toBe(expectedStatus);
  });

  test('lists the sessions from their records', () => {
    expect(listStoredSessions(store)).toMatchObject([
      {
        hasCharged: false,
        lastStep: 'cableCheck',
        downloadedAt: 1799312442530,
      },
      {
        energyKwh: expect.closeTo(0.5),
        endReason: 'car',
        downloadedAt: 1799312412675,
      },
    ]);
  });

  test('decodes a log', async () => {
    const [, { logBlobRef }] = listStoredSessions(store);

    const log = await settleRequest(
      store.dispatch(readSessionLog({ logBlobRef })),
    );

    expect(log.totals.energyKwh).toBeCloseTo(0.5);
  });

  test('fills a report from its draft and the location record', async () => {
    const session = { serial: 'VS26-004F2A', sessionNumber: 1 };

    expect(await store.dispatch(prepareReport(session))).toMatchObject({
      draft: { description: 'The cable stayed locked', contactBack: true },
      sessionSnapshot: { location: SITE_LOCATION },
    });
  });

  test('connects with the stored credentials', async () => {
    await connectAdapter();

    expect(selectIsConnected(store.getState())).toBe(true);
  });

  test('lists the log after lastLogOffset', async () => {
    await connectAdapter();

    expect(controls.getReceivedRequests('listLogEntries')).toMatchObject([
      { params: { afterSessionNumber: 2 } },
    ]);
  });

  test.each(['sendReport', 'sendDiagnostics'])(
    'sends only the queued upload to %s',
    async operationId => {
      controls.setOnline(true);
      await advanceTimers(1000);

      expect(listRequestBodies(controls, operationId)).toMatchObject([
        {
          session: { sessionNumber: 2 },
          log: fixture.files['/Documents/logs/VS26-004F2A_2.cbor'],
        },
      ]);
    },
  );
});
