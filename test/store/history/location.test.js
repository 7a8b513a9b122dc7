import { paired } from '../../../dev/scenarios/baseScenarios';
import { createStore } from '../../../src/store/createStore';
import { selectVisitedSites } from '../../../src/store/selectors/historySelectors';
import { selectLocationPermission } from '../../../src/store/slices/locationSlice';
import { requestLocationPermission } from '../../../src/store/thunks/locationThunks';
import {
  DOWNLOAD_MS,
  HAMBURG,
  LEIPZIG,
  SHORT_ENTRY,
  buildLogScenario,
  listStoredSessions,
} from '../../support/historySupport';
import {
  advanceTimers,
  launchStore,
  prepareEnvironment,
} from '../../support/launchStore';
import { buildSessionScenario } from '../../support/sessionSupport';

const CHARGING_MS = 10_000;

async function startSessionAt({ controls }, location, options) {
  controls.setLocation(location);
  controls.plugIn(options);
  await advanceTimers(CHARGING_MS);
}

/** Resolves the location of the stored session. */
async function finishSession({ controls, store }) {
  controls.endSession();
  await advanceTimers(DOWNLOAD_MS);
  return listStoredSessions(store)[0].location;
}

async function chargeAt(app, location, options) {
  await startSessionAt(app, location, options);
  return finishSession(app);
}

function listVisitCounts({ store }) {
  return selectVisitedSites(store.getState()).map(
    ({ visits }) => visits.length,
  );
}

test('keeps the location from the start of the session', async () => {
  const app = await launchStore({ scenario: paired });
  await startSessionAt(app, LEIPZIG);

  app.controls.setLocation(HAMBURG);
  const store = await app.restartApp();

  expect(await finishSession({ ...app, store })).toEqual(LEIPZIG);
});

test('never uses the location of the download', async () => {
  const { store } = await launchStore({
    scenario: buildLogScenario([SHORT_ENTRY]),
  });

  expect(listStoredSessions(store)[0].location).toBeNull();
});

test('rejects a cached fix that is 20 minutes old', async () => {
  const app = await launchStore({ scenario: paired });

  expect(await chargeAt(app, { ...LEIPZIG, ageMs: 20 * 60_000 })).toBeNull();
});

test('discards a fix that arrives after the session has ended', async () => {
  const environment = await prepareEnvironment({
    scenario: buildSessionScenario(),
  });
  const Geolocation = {
    setRNConfiguration() {},
    getCurrentPosition: jest.fn(),
  };
  const store = createStore(environment.launchServices({ Geolocation }));
  await advanceTimers(CHARGING_MS);
  const [[deliverFix]] = Geolocation.getCurrentPosition.mock.calls;

  environment.controls.endSession();
  await advanceTimers(60);
  deliverFix({
    coords: { latitude: 51, longitude: 12 },
    timestamp: Date.now(),
  });
  await advanceTimers(DOWNLOAD_MS);

  expect(listStoredSessions(store)[0].location).toBeNull();
});

test('takes the location when the app next comes to the foreground', async () => {
  const app = await launchStore({ scenario: paired });
  app.controls.setForeground(false);
  await startSessionAt(app, LEIPZIG);

  app.controls.setForeground(true);
  await advanceTimers(100);

  expect(await finishSession(app)).toEqual(LEIPZIG);
});

test('tries again when the first attempt yields no fix', async () => {
  const app = await launchStore({ scenario: paired });
  await startSessionAt(app, null);

  app.controls.setLocation(LEIPZIG);
  await advanceTimers(30_000);

  expect(await finishSession(app)).toEqual(LEIPZIG);
});

test('stores a session without a location and without a prompt when permission is missing', async () => {
  const app = await launchStore({ scenario: paired });
  app.controls.setPermission('location', 'requestable');

  expect(await chargeAt(app, LEIPZIG)).toBeNull();
  expect(app.environment.phone.calls.permissionRequests).not.toContain(
    'location',
  );
});

test('takes the location when permission is granted during the session', async () => {
  const app = await launchStore({ scenario: paired });
  app.controls.setPermission('location', 'requestable');
  await startSessionAt(app, LEIPZIG);

  await app.store.dispatch(requestLocationPermission());
  await advanceTimers(100);

  expect(await finishSession(app)).toEqual(LEIPZIG);
});

test('remembers a blocked permission that an Android check cannot report', async () => {
  const { store, controls } = await launchStore({ platform: 'android' });
  controls.setPermissionAnswer('location', 'blocked');
  await store.dispatch(requestLocationPermission());

  controls.setForeground(false);
  controls.setForeground(true);
  await advanceTimers(100);

  expect(selectLocationPermission(store.getState())).toBe('blocked');
});

test('puts two fixes 60 m apart at one site', async () => {
  const app = await launchStore({ scenario: paired });

  await chargeAt(app, LEIPZIG);
  await chargeAt(app, { ...LEIPZIG, lat: LEIPZIG.lat + 0.00054 });

  expect(listVisitCounts(app)).toEqual([2]);
});

test('puts two chargers 300 km apart that both send id 00 at two sites', async () => {
  const app = await launchStore({ scenario: paired });

  await chargeAt(app, LEIPZIG, { chargerId: '00' });
  await chargeAt(app, HAMBURG, { chargerId: '00' });

  expect(listVisitCounts(app)).toEqual([1, 1]);
});

test('does not count a failed attempt as a visit', async () => {
  const app = await launchStore({ scenario: paired });

  await chargeAt(app, LEIPZIG, { holdAt: 'precharge' });
  await chargeAt(app, LEIPZIG);

  expect(listVisitCounts(app)).toEqual([1]);
});
