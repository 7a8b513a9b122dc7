import { signedIn } from '../../../dev/scenarios/accountScenarios';
import { autoCharge } from '../../../dev/scenarios/autoChargeScenarios';
import { paired } from '../../../dev/scenarios/baseScenarios';
import { selectAttempt } from '../../../src/store/selectors/autoChargeSelectors';
import { selectPhase } from '../../../src/store/selectors/sessionSelectors';
import { selectAccountId } from '../../../src/store/slices/accountSlice';
import { unpairAdapter } from '../../../src/store/thunks/adapterThunks';
import { chooseEvse } from '../../../src/store/thunks/autoChargeThunks';
import { setLinkEnabled } from '../../../src/store/thunks/networkLinkThunks';
import { startCharging } from '../../../src/store/thunks/sessionThunks';
import { startSimulation } from '../../../src/store/thunks/simulationThunks';
import { settleRequest } from '../../support/accountSupport';
import {
  CHARGING_MS,
  listStartedLabels,
  REQUEST_MS,
} from '../../support/autoChargeSupport';
import { advanceTimers, launchStore } from '../../support/launchStore';

const LEIPZIG = { lat: 51.3969, lon: 12.4012 };

async function listRequestsDuring(controls, runAction) {
  const previousCount = controls.getBackendRequests().length;
  runAction();
  await advanceTimers(CHARGING_MS);
  return controls.getBackendRequests().slice(previousCount);
}

async function plugInWithoutChargerId() {
  const app = await launchStore({ scenario: autoCharge });
  app.controls.plugInAtOutlet({ label: 'A2', hasChargerId: false });
  await advanceTimers(CHARGING_MS);
  const { sessionKey, candidates } = selectAttempt(app.store.getState());
  return { ...app, choice: { sessionKey, evse: candidates[1] } };
}

test.each([true, false])(
  'starts the outlet that the charger id names (foreground: %s)',
  async isForeground => {
    const { store, controls } = await launchStore({ scenario: autoCharge });
    controls.setForeground(isForeground);

    controls.plugInAtOutlet({ label: 'B1' });
    await advanceTimers(CHARGING_MS);

    expect(listStartedLabels(controls)).toEqual(['B1']);
    expect(selectPhase(store.getState())).toBe('charging');
  },
);

test('starts nothing for charger id 00', async () => {
  const { store, controls } = await plugInWithoutChargerId();

  expect(selectAttempt(store.getState()).status).toBe('needsChoice');
  expect(listStartedLabels(controls)).toEqual([]);
});

test('starts nothing when the location disagrees with the charger id', async () => {
  const { store, controls } = await launchStore({ scenario: autoCharge });
  controls.setLocation(LEIPZIG);

  controls.plugInAtOutlet();
  await advanceTimers(CHARGING_MS);

  expect(selectAttempt(store.getState()).status).toBe('needsChoice');
  expect(listStartedLabels(controls)).toEqual([]);
});

test('does not send an old location', async () => {
  const { controls } = await launchStore({ scenario: autoCharge });
  controls.setLocation({ ...LEIPZIG, ageMs: 20 * 60_000 });

  controls.plugInAtOutlet();
  await advanceTimers(REQUEST_MS);

  const [{ body }] = controls.getBackendRequests('searchEvses');
  expect(body.location).toBeNull();
});

test('sends one request for a choice that is made twice', async () => {
  const { store, controls, choice } = await plugInWithoutChargerId();

  store.dispatch(chooseEvse(choice));
  await settleRequest(store.dispatch(chooseEvse(choice)));

  expect(controls.getBackendRequests('requestStart')).toHaveLength(1);
});

test('ignores a choice that was made for the previous plug-in', async () => {
  const { store, controls, choice } = await plugInWithoutChargerId();
  controls.unplug();
  controls.plugInAtOutlet({ label: 'B2', hasChargerId: false });
  await advanceTimers(CHARGING_MS);

  await settleRequest(store.dispatch(chooseEvse(choice)));

  expect(listStartedLabels(controls)).toEqual([]);
});

test('waits for Start in manual mode', async () => {
  const { store, controls } = await launchStore({ scenario: autoCharge });
  controls.setAdapterSettings({ chargingMode: 'manual' });
  const sessionNumber = controls.plugInAtOutlet();
  await advanceTimers(CHARGING_MS);
  expect(listStartedLabels(controls)).toEqual([]);

  store.dispatch(startCharging({ sessionNumber }));
  await advanceTimers(REQUEST_MS);

  expect(listStartedLabels(controls)).toEqual(['A1']);
});

test.each([
  ['unplugs', controls => controls.unplug()],
  ['pays at the charger', controls => controls.releaseHold()],
  ['leaves Bluetooth range', controls => controls.setInRange(false)],
])('starts nothing if the driver %s during the search', async (name, act) => {
  const { controls } = await launchStore({ scenario: autoCharge });
  controls.setBackendFault('searchEvses', { delayMs: 5000 });
  controls.plugInAtOutlet();
  await advanceTimers(REQUEST_MS);

  act(controls);
  await advanceTimers(CHARGING_MS);

  expect(listStartedLabels(controls)).toEqual([]);
});

test('starts nothing from a search that a suspension interrupted', async () => {
  const { controls } = await launchStore({ scenario: autoCharge });
  controls.setBackendFault('searchEvses', { delayMs: 5000 });
  controls.plugInAtOutlet();
  await advanceTimers(REQUEST_MS);

  jest.setSystemTime(Date.now() + 60_000);
  await advanceTimers(CHARGING_MS);

  expect(listStartedLabels(controls)).toEqual([]);
});

test.each([
  ['a reconnection', ({ controls }) => controls.dropConnection()],
  ['a restart', ({ restartApp }) => restartApp()],
])('does not request a second start after %s', async (name, interrupt) => {
  const app = await launchStore({ scenario: autoCharge });
  app.controls.updateTestNetwork({ behaviorName: 'occupied' });
  app.controls.plugInAtOutlet();
  await advanceTimers(REQUEST_MS);

  const store = (await interrupt(app)) ?? app.store;
  await advanceTimers(CHARGING_MS);

  expect(app.controls.getBackendRequests('requestStart')).toHaveLength(1);
  expect(selectAttempt(store.getState()).status).toBe('occupied');
});

describe('sends no request', () => {
  test.each([
    ['signed out', paired],
    ['without a link', signedIn],
  ])('%s', async (name, scenario) => {
    const { controls } = await launchStore({ scenario });

    const requests = await listRequestsDuring(
      controls,
      controls.plugInAtOutlet,
    );

    expect(requests).toEqual([]);
  });

  test('with a disabled link', async () => {
    const { store, controls } = await launchStore({ scenario: autoCharge });
    await settleRequest(store.dispatch(setLinkEnabled('test-network', false)));

    const requests = await listRequestsDuring(
      controls,
      controls.plugInAtOutlet,
    );

    expect(requests).toEqual([]);
  });

  test('for the simulation', async () => {
    const { store, controls } = await launchStore({ scenario: autoCharge });
    await settleRequest(store.dispatch(unpairAdapter()));

    const requests = await listRequestsDuring(controls, () =>
      store.dispatch(startSimulation()),
    );

    expect(requests).toEqual([]);
  });
});

test('does not search for a session that is already charging', async () => {
  const { controls, restartApp } = await launchStore({ scenario: autoCharge });
  controls.terminateApp();
  controls.plugIn();
  controls.fastForward(60);

  const store = await restartApp();

  expect(selectPhase(store.getState())).toBe('charging');
  expect(controls.getBackendRequests('searchEvses')).toEqual([]);
});

test('sends no location once another phone has disabled the link', async () => {
  const { store, controls } = await launchStore({ scenario: autoCharge });
  const accountId = selectAccountId(store.getState());
  controls.setNetworkLink(accountId, { enabled: false });

  controls.plugInAtOutlet();
  await advanceTimers(CHARGING_MS);

  expect(controls.getBackendRequests('searchEvses')).toEqual([]);
  expect(selectAttempt(store.getState())).toBeNull();
});

test('starts after a launch in the background, from the stored link', async () => {
  const { controls, restartApp } = await launchStore({ scenario: autoCharge });
  controls.terminateApp();
  controls.setForeground(false);
  controls.plugInAtOutlet();

  await restartApp();
  await advanceTimers(REQUEST_MS);

  expect(listStartedLabels(controls)).toEqual(['A1']);
});
